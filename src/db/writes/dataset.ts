import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { chunk, groupBy, identity, keyBy, sortBy } from "es-toolkit";

import type { Dataset } from "@/lib/dataset/dataset";
import { computeRunningStreaks } from "@/lib/habits/streak";
import { getNameKey } from "@/lib/tags/tag";

import { deferForeignKeys, INSERT_BATCH_SIZE, insertRows } from "../bulk";
import { diaryEntries } from "../schema/diary";
import { events } from "../schema/events";
import { goals } from "../schema/goals";
import { habitChecks, habits } from "../schema/habits";
import { images } from "../schema/images";
import { notes } from "../schema/notes";
import { reminders } from "../schema/reminders";
import { categories, labels, members } from "../schema/tags";
import { subtasks, taskLabels, tasks } from "../schema/tasks";
import type { Transaction } from "../transaction";

import {
  addEntryColumns,
  addEventColumns,
  addHabitColumns,
  addNoteColumns,
  addTitleColumns,
} from "./derived-columns";

function addNameKey<Tag extends { name: string }>(tag: Tag) {
  return { ...tag, nameKey: getNameKey(tag.name) };
}

function listTaskLabelRows(dataset: Dataset) {
  return dataset.tasks.flatMap((task) =>
    task.labelIds.map((labelId) => ({ taskId: task.id, labelId })),
  );
}

function listImageRows(dataset: Dataset) {
  const imageById = keyBy(dataset.images, (image) => image.id);
  const owners = [
    ...dataset.notes.map(({ id, imageIds }) => ({ noteId: id, imageIds })),
    ...dataset.diaryEntries.map(({ id, imageIds }) => ({ entryId: id, imageIds })),
  ];
  return owners.flatMap(({ imageIds, ...owner }) =>
    imageIds.map((imageId, sortOrder) => {
      const image = imageById[imageId];
      if (!image) throw new Error(`dataset.images has no image with id "${imageId}".`);
      return { ...image, ...owner, sortOrder };
    }),
  );
}

/**
 * Inserts new records with their derived columns. A habit check's habit and an image's owner must
 * be in the same dataset. `onBatch` receives each batch's row count, and may throw to abort.
 */
export async function insertDataset(
  transaction: Transaction,
  dataset: Dataset,
  onBatch?: (recordCount: number) => void,
): Promise<void> {
  // Deriving columns batch by batch bounds the memory and keeps the JS thread responsive.
  async function insertRecords<Table extends SQLiteTable, Source>(
    table: Table,
    records: Source[],
    toRow: (record: Source) => Table["$inferInsert"],
  ) {
    for (const batch of chunk(records, INSERT_BATCH_SIZE)) {
      await insertRows(transaction, table, batch.map(toRow));
      onBatch?.(batch.length);
    }
  }

  await deferForeignKeys(transaction);
  await insertRecords(labels, dataset.labels, addNameKey);
  await insertRecords(members, dataset.members, identity);
  await insertRecords(categories, dataset.categories, addNameKey);
  await insertRecords(goals, dataset.goals, addTitleColumns);
  await insertRecords(tasks, dataset.tasks, addTitleColumns);
  await insertRows(transaction, taskLabels, listTaskLabelRows(dataset));
  await insertRecords(subtasks, dataset.subtasks, addTitleColumns);
  await insertRecords(events, dataset.events, addEventColumns);
  await insertRecords(habits, dataset.habits, addHabitColumns);
  const checksByHabitId = groupBy(dataset.habitChecks, (check) => check.habitId);
  for (const habit of dataset.habits) {
    const checks = sortBy(checksByHabitId[habit.id] ?? [], ["date"]);
    await insertRecords(habitChecks, computeRunningStreaks(habit, checks), identity);
  }
  await insertRecords(diaryEntries, dataset.diaryEntries, addEntryColumns);
  await insertRecords(notes, dataset.notes, addNoteColumns);
  await insertRecords(images, listImageRows(dataset), identity);
  await insertRecords(reminders, dataset.reminders, identity);
}
