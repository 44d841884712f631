import { type CalendarDate, countDaysBetween } from "../date/calendar-date";
import { formatInstant, formatRelativeDate } from "../date/format";
import type { TimeContext } from "../date/time-context";
import { getDayEnd, type TimeOfDay, toInstant, toWallClock } from "../date/time-zone";

import type { TaskDue } from "./task";

export type DueGroup = "overdue" | "today" | "tomorrow" | "week" | "later" | "undated";

/** A null `time` makes the task all-day. */
export function createDue(date: CalendarDate, time: TimeOfDay | null, timeZone: string): TaskDue {
  return time === null
    ? { dueAt: null, dueDate: date }
    : { dueAt: toInstant({ date, time }, timeZone), dueDate: null };
}

export function getDueDate({ dueAt, dueDate }: TaskDue, timeZone: string): CalendarDate | null {
  return dueAt === null ? dueDate : toWallClock(dueAt, timeZone).date;
}

export function getDueTime({ dueAt }: TaskDue, timeZone: string): TimeOfDay | null {
  return dueAt === null ? null : toWallClock(dueAt, timeZone).time;
}

/** The last instant at which the task is not overdue. */
export function getDeadline({ dueAt, dueDate }: TaskDue, timeZone: string): number {
  if (dueDate !== null) return getDayEnd(dueDate, timeZone) - 1;
  return dueAt ?? Number.MAX_SAFE_INTEGER;
}

export function isPastDue(due: TaskDue, { now, timeZone }: TimeContext): boolean {
  return getDeadline(due, timeZone) < now;
}

export function getDueGroup(due: TaskDue, timeContext: TimeContext): DueGroup {
  const dueDate = getDueDate(due, timeContext.timeZone);
  if (dueDate === null) return "undated";
  if (isPastDue(due, timeContext)) return "overdue";

  const daysLeft = countDaysBetween(timeContext.today, dueDate);
  if (daysLeft === 0) return "today";
  if (daysLeft === 1) return "tomorrow";
  return daysLeft <= 7 ? "week" : "later";
}

export function formatDue({ dueAt, dueDate }: TaskDue, timeContext: TimeContext): string | null {
  if (dueAt !== null) return formatInstant(dueAt, timeContext);
  return dueDate === null ? null : formatRelativeDate(dueDate, timeContext);
}
