import { t } from "@lingui/core/macro";
import * as z from "zod";

import { REMINDER_TARGET_TYPES } from "@/ports/reminder-scheduler";

import { type RepeatRule, repeatRuleSchema } from "../repeat/rule";
import { calendarDateSchema, idSchema, instantSchema, timeOfDaySchema } from "../validation/fields";

/** The target of the evening reminder, which is the diary as a whole and not one entry. */
export const DIARY_PROMPT_ID = "00000000-0000-0000-0000-000000000000";

export const MINUTES_PER_DAY = 24 * 60;
const MAX_OFFSET_MINUTES = 366 * MINUTES_PER_DAY;

/** Exactly one of `fireAt`, `offsetMinutes` and `rule` is set. */
export const reminderDraftSchema = z
  .object({
    id: idSchema,
    fireAt: instantSchema.nullable().default(null),
    /** Minutes before the target's due or start time. Negative values are after it. */
    offsetMinutes: z
      .int()
      .min(-MAX_OFFSET_MINUTES)
      .max(MAX_OFFSET_MINUTES)
      .nullable()
      .default(null),
    rule: repeatRuleSchema.nullable().default(null),
    enabled: z.boolean(),
  })
  .refine(
    ({ fireAt, offsetMinutes, rule }) =>
      [fireAt, offsetMinutes, rule].filter((value) => value !== null).length === 1,
    { error: () => t`A reminder needs one time or one repeat rule.` },
  );

export const reminderSchema = reminderDraftSchema.safeExtend({
  targetType: z.enum(REMINDER_TARGET_TYPES),
  targetId: idSchema,
  /** Firings for this date and earlier ones are suppressed. */
  silentThrough: calendarDateSchema.nullable().default(null),
});

export const reminderListSchema = z
  .array(reminderDraftSchema)
  .refine((reminders) => reminders.filter((reminder) => reminder.rule).length <= 1, {
    error: () => t`Only one reminder can repeat.`,
  });

/** A reminder's values from before it moved to its task's next occurrence. */
export const undoStateSchema = z.object({
  rule: repeatRuleSchema.nullable(),
  silentThrough: calendarDateSchema.nullable(),
  /** The wall-clock due time of the completed task, if it has one. */
  due: z.object({ date: calendarDateSchema, time: timeOfDaySchema }).nullable(),
});

export type ReminderUndoState = z.output<typeof undoStateSchema>;
export type ReminderDraft = z.output<typeof reminderDraftSchema>;
export type Reminder = z.output<typeof reminderSchema>;
export type ReminderTarget = Pick<Reminder, "targetType" | "targetId">;
export type ReminderTiming = Pick<ReminderDraft, "fireAt" | "offsetMinutes" | "rule">;

/** A target has at most one repeating reminder. */
export function findRepeatRule(reminders: Pick<Reminder, "rule">[]): RepeatRule | null {
  return reminders.find(({ rule }) => rule)?.rule ?? null;
}

export function createReminderDraft(id: string, timing: Partial<ReminderTiming>): ReminderDraft {
  return { id, fireAt: null, offsetMinutes: null, rule: null, enabled: true, ...timing };
}
