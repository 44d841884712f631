import { max, type SQL, sql } from "drizzle-orm";

import { hashToId } from "@/lib/import/item-id";
import type { ItemRevision } from "@/lib/import/receipt";
import { ITEM_TYPES, type ItemType } from "@/lib/items/item";

import { isInList } from "../bulk";
import { getItemTable } from "../item-tables";
import { diaryEntries } from "../schema/diary";
import { events } from "../schema/events";
import { habitChecks, habits } from "../schema/habits";
import { notes } from "../schema/notes";
import { reminders } from "../schema/reminders";
import { tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

// Events and habits have no `updatedAt`, so their revision is a hash of their content.
const REVISION_SOURCES: { type: ItemType; state: SQL; isHashed?: boolean }[] = [
  { type: "task", state: sql`json_array(${tasks.updatedAt}, ${tasks.completedAt})` },
  { type: "note", state: sql`${notes.updatedAt}` },
  { type: "diary", state: sql`${diaryEntries.updatedAt}` },
  {
    type: "event",
    state: sql`json_array(${events.title}, ${events.notes}, ${events.colour}, ${events.span}, ${events.rule}, ${events.excludedDates})`,
    isHashed: true,
  },
  {
    type: "habit",
    state: sql`json_array(${habits.name}, ${habits.weekdays}, ${habits.archived}, (
      select group_concat(${habitChecks.date} || ${habitChecks.skipped} order by ${habitChecks.date})
      from ${habitChecks} where ${habitChecks.habitId} = ${habits.id}
    ))`,
    isHashed: true,
  },
];

/** Returns those of `ids` that an item has, in Recently deleted or not. */
export async function selectExistingItemIds(reader: Reader, ids: string[]): Promise<string[]> {
  const existingIds: string[][] = [];
  for (const table of ITEM_TYPES.map(getItemTable)) {
    const rows = await reader.select({ id: table.id }).from(table).where(isInList(table.id, ids));
    existingIds.push(rows.map(({ id }) => id));
  }
  return existingIds.flat();
}

export async function selectItemRevisions(reader: Reader, ids: string[]): Promise<ItemRevision[]> {
  const revisions: ItemRevision[][] = [];
  for (const { type, state, isHashed } of REVISION_SOURCES) {
    const table = getItemTable(type);
    const reminderState = sql`(
      select json_group_array(json_array(${reminders.fireAt}, ${reminders.offsetMinutes}, ${reminders.rule}, ${reminders.enabled}))
      from ${reminders} where ${reminders.targetId} = ${table.id}
    )`;
    const rows = await reader
      .select({ id: table.id, text: sql<string>`${state} || ${reminderState}` })
      .from(table)
      .where(isInList(table.id, ids));
    revisions.push(
      rows.map(({ id, text }) => ({ type, id, revision: isHashed ? hashToId(text) : text })),
    );
  }
  return revisions.flat();
}

export async function selectLastSortOrder(reader: Reader): Promise<number> {
  const row = await reader
    .select({ sortOrder: max(tasks.sortOrder) })
    .from(tasks)
    .get();
  return row?.sortOrder ?? 0;
}
