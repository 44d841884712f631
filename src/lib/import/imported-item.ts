import type { TimeContext } from "../date/time-context";
import type { Instant } from "../date/time-zone";
import type { DiaryEntry } from "../diary/entry";
import type { CalendarEvent } from "../events/event";
import type { HabitCheck } from "../habits/habit";
import type { Note } from "../notes/note";
import type { RepeatRule } from "../repeat/rule";
import type { Block } from "../rich-text/document";
import type { Task } from "../tasks/task";

import type { SourceFile } from "./files/source-file";
import type { WarningCode } from "./warnings";

// What readers produce. These items are not yet validated or fitted to the app's limits.

type ItemFields = { id: string; title: string; warnings: WarningCode[] };
type Timestamps = { createdAt: Instant | null; updatedAt: Instant | null };

/** `minutesBefore` counts from the start or due time, which is midnight on an all-day item. */
export type ImportedAlarm = { minutesBefore: number } | { fireAt: Instant };

export type ImportedTask = ItemFields &
  Pick<Task, "notes" | "priority" | "dueAt" | "dueDate" | "isChecklist" | "completedAt"> & {
    type: "task";
    labelNames: string[];
    assigneeName: string;
    rule: RepeatRule | null;
    alarms: ImportedAlarm[];
    checklistItems: { title: string; done: boolean }[];
    /** Nested to any depth. */
    children: ImportedTask[];
    createdAt: Instant | null;
  };

export type ImportedEvent = ItemFields &
  Pick<CalendarEvent, "notes" | "span" | "rule" | "excludedDates" | "seriesId" | "originalDate"> & {
    type: "event";
    alarms: ImportedAlarm[];
  };

export type ImportedNote = ItemFields &
  Timestamps &
  Pick<Note, "colour" | "pinned"> & {
    type: "note";
    body: Block[];
    categoryName: string;
    images: SourceFile[];
  };

/** `title` is the date, so that a warning never quotes the diary. */
export type ImportedEntry = ItemFields &
  Timestamps &
  Pick<DiaryEntry, "date" | "mood"> & {
    type: "diary";
    body: Block[];
    /** A mood that the user has to place on the scale. */
    customMood: string | null;
    images: SourceFile[];
  };

export type ImportedHabit = ItemFields & {
  type: "habit";
  notes: string;
  archived: boolean;
  checks: Omit<HabitCheck, "habitId">[];
};

export type SkippedItem = Omit<ItemFields, "id"> & { type: "skipped" };
export type ImportedItem =
  ImportedTask | ImportedEvent | ImportedNote | ImportedEntry | ImportedHabit;
export type ReadItem = ImportedItem | SkippedItem;

export type ReaderContext = {
  /** The path of the file being read. */
  path: string;
  /** Every file of the zip by path, or the picked file alone. */
  filesByPath: Map<string, SourceFile>;
  timeContext: TimeContext;
  /** The nth call with equal `keyParts` returns the same id in every import. */
  createItemId(...keyParts: unknown[]): string;
  /** Like `records.map`, with pauses for progress and cancellation. */
  mapRecords<Source, Result>(
    records: Source[],
    read: (record: Source) => Result | Promise<Result>,
  ): Promise<Result[]>;
};

export function createImportedTask(id: string, fields: Partial<ImportedTask>): ImportedTask {
  return {
    type: "task",
    id,
    title: "",
    notes: "",
    priority: "none",
    dueAt: null,
    dueDate: null,
    isChecklist: false,
    completedAt: null,
    createdAt: null,
    labelNames: [],
    assigneeName: "",
    rule: null,
    alarms: [],
    checklistItems: [],
    children: [],
    warnings: [],
    ...fields,
  };
}

export function createImportedNote(id: string, fields: Partial<ImportedNote>): ImportedNote {
  return {
    type: "note",
    id,
    title: "",
    body: [],
    colour: "plain",
    pinned: false,
    categoryName: "",
    images: [],
    createdAt: null,
    updatedAt: null,
    warnings: [],
    ...fields,
  };
}

export function createSkippedItem(title: string, reason: WarningCode): SkippedItem {
  return { type: "skipped", title, warnings: [reason] };
}
