import * as z from "zod";

import { reminderListSchema } from "../reminders/reminder";
import {
  calendarDateSchema,
  createNameSchema,
  idSchema,
  instantSchema,
  weekdayListSchema,
} from "../validation/fields";

export const MAX_HABIT_NAME_LENGTH = 60;

const habitFieldsSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_HABIT_NAME_LENGTH),
  weekdays: weekdayListSchema,
});

export const habitSchema = habitFieldsSchema.extend({
  /** Earlier weekday sets, oldest first. Each applied up to and including its `untilDate`. */
  pastSchedules: z
    .array(z.object({ untilDate: calendarDateSchema, weekdays: weekdayListSchema }))
    .default([]),
  archived: z.boolean(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
});

export const habitDraftSchema = habitFieldsSchema.extend({ reminders: reminderListSchema });

export const habitCheckSchema = z.object({
  habitId: idSchema,
  date: calendarDateSchema,
  skipped: z.boolean().default(false),
});

export type Habit = z.output<typeof habitSchema>;
export type HabitDraft = z.output<typeof habitDraftSchema>;
export type HabitCheck = z.output<typeof habitCheckSchema>;
export type HabitMark = "checked" | "skipped";

export type HabitSummary = Omit<Habit, "deletedAt"> & {
  /** By date, for the range that was queried. */
  marks: Record<string, HabitMark>;
  reminderTime: string | null;
  streak: number;
};
