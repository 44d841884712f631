import { mapValues } from "es-toolkit";
import type * as z from "zod";

import { diaryEntrySchema } from "../diary/entry";
import { eventSchema } from "../events/event";
import { goalSchema } from "../goals/goal";
import { habitCheckSchema, habitSchema } from "../habits/habit";
import { imageSchema } from "../images/image";
import { noteSchema } from "../notes/note";
import { reminderSchema } from "../reminders/reminder";
import { categorySchema, labelSchema, memberSchema } from "../tags/tag";
import { subtaskSchema, taskSchema } from "../tasks/task";

export const RECORD_SCHEMAS = {
  labels: labelSchema,
  members: memberSchema,
  categories: categorySchema,
  goals: goalSchema,
  tasks: taskSchema,
  subtasks: subtaskSchema,
  events: eventSchema,
  habits: habitSchema,
  habitChecks: habitCheckSchema,
  diaryEntries: diaryEntrySchema,
  notes: noteSchema,
  reminders: reminderSchema,
  images: imageSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

/** Validated records of every kind, without the columns that are derived from them. */
export type Dataset = { [Name in CollectionName]: z.output<(typeof RECORD_SCHEMAS)[Name]>[] };

export function createEmptyDataset(): Dataset {
  return mapValues(RECORD_SCHEMAS, () => []);
}
