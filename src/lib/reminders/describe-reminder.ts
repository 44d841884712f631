import { plural, t } from "@lingui/core/macro";

import { formatInstant, formatTime } from "../date/format";
import type { TimeContext } from "../date/time-context";
import { followHabitWeekdays } from "../habits/schedule";
import { describeRuleWithTime } from "../repeat/describe-rule";

import { ALL_DAY_REMINDER_TIME, type ReminderAnchor } from "./firing-times";
import { MINUTES_PER_DAY, type ReminderDraft, type ReminderTarget } from "./reminder";

/** What a reminder editor needs to know about the reminder's target. */
export type ReminderSubject = {
  type: ReminderTarget["targetType"];
  anchor?: ReminderAnchor | null;
  habitWeekdays?: number[];
  /** The target is a task that follows a completed or skipped occurrence. */
  continuesSeries?: boolean;
};

function describeDuration(minutes: number): string {
  const days = minutes / MINUTES_PER_DAY;
  const hours = minutes / 60;
  if (Number.isInteger(days)) return plural(days, { one: "# day", other: "# days" });
  if (Number.isInteger(hours)) return plural(hours, { one: "# hour", other: "# hours" });
  return plural(minutes, { one: "# minute", other: "# minutes" });
}

export function describeOffset(
  offsetMinutes: number,
  { type, anchor }: ReminderSubject,
  timeContext: TimeContext,
): string {
  if (offsetMinutes !== 0) {
    const duration = describeDuration(Math.abs(offsetMinutes));
    return offsetMinutes > 0 ? t`${duration} before` : t`${duration} after`;
  }
  const time = formatTime(ALL_DAY_REMINDER_TIME, timeContext);
  if (anchor?.span.allDay) return t`On the day at ${time}`;
  return type === "task" ? t`At due time` : t`At start time`;
}

export function describeReminder(
  reminder: ReminderDraft,
  subject: ReminderSubject,
  timeContext: TimeContext,
): string {
  const { fireAt, offsetMinutes, rule } = subject.habitWeekdays?.length
    ? followHabitWeekdays(reminder, subject.habitWeekdays)
    : reminder;
  if (rule) return describeRuleWithTime(rule, timeContext);
  return fireAt === null
    ? describeOffset(offsetMinutes ?? 0, subject, timeContext)
    : formatInstant(fireAt, timeContext);
}
