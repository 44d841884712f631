import { and, eq, or, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { CollectionName } from "@/lib/dataset/dataset";
import { DIARY_PROMPT_ID } from "@/lib/reminders/reminder";
import { REMINDER_TARGET_TYPES } from "@/ports/reminder-scheduler";

import { COLLECTION_TABLES, type Row, scanTable, type TableScan } from "../data-tables";
import { getItemTable } from "../item-tables";
import { diaryEntries } from "../schema/diary";
import { images } from "../schema/images";
import { notes } from "../schema/notes";
import { reminders } from "../schema/reminders";
import { taskLabels, tasks } from "../schema/tasks";

import type { DiaryReader } from "./diary-reader";

function selectIdList(idColumn: SQLiteColumn, where: SQL, order: SQL | SQLiteColumn): SQL {
  return sql`(select json_group_array(${idColumn} order by ${order}) from ${idColumn.table} where ${where})`.mapWith(
    JSON.parse,
  );
}

/** No foreign key guards `targetId`, and an import refuses a reminder without a target. */
function hasTarget() {
  const conditions = REMINDER_TARGET_TYPES.map((type) => {
    const table = getItemTable(type);
    const targetExists = sql`exists (select 1 from ${table} where ${eq(table.id, reminders.targetId)})`;
    return and(eq(reminders.targetType, type), targetExists);
  });
  return or(eq(reminders.targetId, DIARY_PROMPT_ID), ...conditions);
}

function createImageOwnerScan(isOwnImage: SQL): TableScan {
  return { extraFields: { imageIds: selectIdList(images.id, isOwnImage, images.sortOrder) } };
}

const SCANS: Partial<Record<CollectionName, TableScan>> = {
  tasks: {
    extraFields: {
      labelIds: selectIdList(
        taskLabels.labelId,
        eq(taskLabels.taskId, tasks.id),
        sql`${taskLabels}.rowid`,
      ),
    },
  },
  notes: createImageOwnerScan(eq(images.noteId, notes.id)),
  diaryEntries: createImageOwnerScan(eq(images.entryId, diaryEntries.id)),
  reminders: { where: hasTarget() },
};

/** Passes every row of a collection to `onBatch`, deleted ones included, with its id lists. */
export function scanCollection(
  reader: DiaryReader,
  name: CollectionName,
  onBatch: (rows: Row[]) => Promise<void>,
): Promise<void> {
  return scanTable(reader, COLLECTION_TABLES[name], onBatch, SCANS[name]);
}
