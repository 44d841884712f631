import { t } from "@lingui/core/macro";
import * as z from "zod";

import { reminderListSchema } from "../reminders/reminder";
import type { RepeatRule } from "../repeat/rule";
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  titleSchema,
} from "../validation/fields";

import { PRIORITIES } from "./priority";

export const MAX_NOTES_LENGTH = 100_000;

const taskFieldsSchema = z
  .object({
    id: idSchema,
    title: titleSchema,
    notes: createTextSchema(MAX_NOTES_LENGTH),
    priority: z.enum(PRIORITIES),
    /** Set on a timed task. */
    dueAt: instantSchema.nullable(),
    /** Set on an all-day task. */
    dueDate: calendarDateSchema.nullable(),
    isChecklist: z.boolean(),
    labelIds: z.array(idSchema).overwrite((ids) => [...new Set(ids)]),
    assigneeId: idSchema.nullable().default(null),
    goalId: idSchema.nullable().default(null),
  })
  .refine(({ dueAt, dueDate }) => dueAt === null || dueDate === null, {
    error: () => t`A task is either all-day or timed.`,
    path: ["dueAt"],
  });

const subtaskDraftSchema = z.object({
  id: idSchema,
  title: titleSchema,
  done: z.boolean(),
  assigneeId: idSchema.nullable().default(null),
});

export const subtaskSchema = subtaskDraftSchema.extend({ taskId: idSchema, sortOrder: z.int() });

export const taskSchema = taskFieldsSchema.safeExtend({
  completedAt: instantSchema.nullable().default(null),
  sortOrder: z.int(),
  /** The completed task that this one is the next occurrence of. */
  previousTaskId: idSchema.nullable().default(null),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
});

export const taskDraftSchema = taskFieldsSchema.safeExtend({
  subtasks: z.array(subtaskDraftSchema),
  reminders: reminderListSchema,
});

export type Task = z.output<typeof taskSchema>;
export type TaskDraft = z.output<typeof taskDraftSchema>;
export type SubtaskDraft = z.output<typeof subtaskDraftSchema>;
export type TaskDue = Pick<Task, "dueAt" | "dueDate">;

/** What a list row shows. */
export type TaskSummary = Pick<
  Task,
  "id" | "title" | "priority" | "dueAt" | "dueDate" | "completedAt" | "sortOrder"
> & {
  subtaskCount: number;
  doneSubtaskCount: number;
  labelNames: string | null;
  assignee: { name: string; colour: string } | null;
  rule: RepeatRule | null;
};

/** What a task picker shows. */
export type TaskChoice = Pick<Task, "id" | "title" | "dueAt" | "dueDate" | "completedAt"> & {
  goalTitle: string | null;
};

export function createTaskDraft(id: string, fields: Partial<TaskDraft> = {}): TaskDraft {
  return {
    id,
    title: "",
    notes: "",
    priority: "none",
    dueAt: null,
    dueDate: null,
    isChecklist: false,
    labelIds: [],
    assigneeId: null,
    goalId: null,
    subtasks: [],
    reminders: [],
    ...fields,
  };
}
