import * as z from "zod";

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

export const goalDraftSchema = goalFieldsSchema.extend({
  /** Saving creates the tasks whose ids do not exist yet. */
  tasks: z.array(z.object({ id: idSchema, title: titleSchema })),
});

export type GoalDraft = z.output<typeof goalDraftSchema>;
export type LinkedTask = {
  id: string;
  title: string;
  completedAt: number | null;
  openSubtaskCount?: number;
};
export type GoalDetail = z.output<typeof goalFieldsSchema> & { tasks: LinkedTask[] };
export type GoalSummary = z.output<typeof goalFieldsSchema> & {
  taskCount: number;
  completedTaskCount: number;
};
