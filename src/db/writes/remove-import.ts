import { and, isNotNull, notInArray } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import { ITEM_TYPES } from "@/lib/items/item";

import { isInList } from "../bulk";
import { getItemTable } from "../item-tables";
import { notes } from "../schema/notes";
import { reminders } from "../schema/reminders";
import { categories, labels, members } from "../schema/tags";
import { subtasks, taskLabels, tasks } from "../schema/tasks";
import type { Transaction } from "../transaction";

const TAG_REFERENCES = [
  { table: labels, references: [taskLabels.labelId] },
  { table: members, references: [tasks.assigneeId, subtasks.assigneeId] },
  { table: categories, references: [notes.categoryId] },
];

/** Deletes the items permanently. Maintenance removes their images once no snapshot needs them. */
export async function deleteItems(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.delete(reminders).where(isInList(reminders.targetId, ids));
  for (const table of ITEM_TYPES.map(getItemTable)) {
    await transaction.delete(table).where(isInList(table.id, ids));
  }
}

export async function deleteUnusedTags(transaction: Transaction, tagIds: string[]): Promise<void> {
  const selectUsedIds = (column: SQLiteColumn) =>
    transaction.select({ id: column }).from(column.table).where(isNotNull(column));
  for (const { table, references } of TAG_REFERENCES) {
    const isUnused = references.map((column) => notInArray(table.id, selectUsedIds(column)));
    await transaction.delete(table).where(and(isInList(table.id, tagIds), ...isUnused));
  }
}
