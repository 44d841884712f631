import { and, getTableColumns, gt, type SQL, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { CollectionName } from "@/lib/dataset/dataset";

import { INSERT_BATCH_SIZE } from "./bulk";
import { diaryEntries } from "./schema/diary";
import { events } from "./schema/events";
import { goals } from "./schema/goals";
import { habitChecks, habits } from "./schema/habits";
import { images } from "./schema/images";
import { notes } from "./schema/notes";
import { reminders } from "./schema/reminders";
import { categories, labels, members } from "./schema/tags";
import { subtasks, taskLabels, tasks } from "./schema/tasks";
import type { Reader } from "./transaction";

export const COLLECTION_TABLES: Record<CollectionName, SQLiteTable> = {
  labels,
  members,
  categories,
  goals,
  tasks,
  subtasks,
  events,
  habits,
  habitChecks,
  diaryEntries,
  notes,
  reminders,
  images,
};

/** Every table except the settings, each after the tables that it refers to. */
export const DATA_TABLES = [...Object.values(COLLECTION_TABLES), taskLabels];

export type Row = Record<string, unknown>;
export type TableScan = { extraFields?: Record<string, SQL>; where?: SQL };

/** Passes the rows of `table` to `onBatch` in insertion order, holding one batch in memory. */
export async function scanTable(
  reader: Reader,
  table: SQLiteTable,
  onBatch: (rows: Row[]) => Promise<void>,
  { extraFields, where }: TableScan = {},
): Promise<void> {
  const rowId = sql<number>`${table}.rowid`;
  let cursor = 0;
  for (;;) {
    const rows = await reader
      .select({ ...getTableColumns(table), ...extraFields, rowId })
      .from(table)
      .where(and(gt(rowId, cursor), where))
      .orderBy(rowId)
      .limit(INSERT_BATCH_SIZE);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    await onBatch(rows);
    if (rows.length < INSERT_BATCH_SIZE) return;
    cursor = lastRow.rowId;
  }
}
