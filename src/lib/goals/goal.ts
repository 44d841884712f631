import * as z from "zod";

import type { NewTask } from "../quick-add/new-task";
import type { TaskDue } from "../tasks/task";
import { calendarDateSchema, idSchema, instantSchema, titleSchema } from "../validation/fields";

const goalFieldsSchema = z.object({
  id: idSchema,
  title: titleSchema,
  targetDate: calendarDateSchema.nullable().default(null),
});

export const goalSchema = goalFieldsSchema.extend({
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
});

export const goalDraftSchema = goalFieldsSchema.extend({ taskIds: z.array(idSchema) });

export type GoalDraft = z.output<typeof goalDraftSchema>;
export type LinkedTask = TaskDue & {
  id: string;
  title: string;
  completedAt: number | null;
  openSubtaskCount?: number;
  /** Set on a task that saving the goal will create. */
  newTask?: NewTask;
};
export type GoalDetail = z.output<typeof goalFieldsSchema> & { tasks: LinkedTask[] };
export type GoalSummary = z.output<typeof goalFieldsSchema> & {
  taskCount: number;
  completedTaskCount: number;
};
