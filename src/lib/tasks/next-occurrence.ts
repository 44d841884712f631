import { addCalendarDays, type CalendarDate, getLaterDate } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import { type Instant, type TimeOfDay, toInstant, toWallClock } from "../date/time-zone";
import { omitOccurrenceMove, rebuildRule } from "../repeat/build-rule";
import { findOccurrenceOnOrAfter, iterateOccurrences } from "../repeat/occurrences";
import type { RepeatRule } from "../repeat/rule";

import { createDue, getDeadline, getDueDate } from "./due";
import type { TaskDue } from "./task";

type RepeatingTask = TaskDue & { rule: RepeatRule; previousDueAt?: Instant | null };
type NextOccurrence = {
  date: CalendarDate;
  due: TaskDue;
  rule: RepeatRule;
  silentThrough: CalendarDate;
};

/** The wall-clock time of the next occurrence, or null if it is all-day. */
export function getSeriesTime(task: RepeatingTask, timeZone: string): TimeOfDay | null {
  if (task.rule.resumeTime !== undefined) return task.rule.resumeTime;
  if (task.dueDate !== null) return null;
  if (task.dueAt === null) return task.rule.time;

  // A 02:30 task is due at 03:30 on the day the clocks go forward, and returns to 02:30 after it.
  const { date, time } = toWallClock(task.dueAt, timeZone);
  const earlierTime = task.previousDueAt
    ? toWallClock(task.previousDueAt, timeZone).time
    : task.rule.time;
  return toInstant({ date, time: earlierTime }, timeZone) === task.dueAt ? earlierTime : time;
}

/** The next occurrence is after this date. A task that was moved earlier uses up its original date. */
export function getSeriesDate(task: RepeatingTask, { today, timeZone }: TimeContext): CalendarDate {
  const { rule } = task;
  const dueDate = getDueDate(task, timeZone) ?? today;
  if (!rule.movedFiring || findOccurrenceOnOrAfter(rule, dueDate) === dueDate) return dueDate;
  return getLaterDate(dueDate, rule.movedFiring.originalDate);
}

/** Returns the occurrence that follows the completed `task`, or null if the series is over. */
export function findNextOccurrence(
  task: RepeatingTask,
  timeContext: TimeContext,
): NextOccurrence | null {
  const { now, today, timeZone } = timeContext;
  const seriesRule = omitOccurrenceMove(task.rule);
  const { afterCompletion, count } = seriesRule;
  const rule = afterCompletion
    ? rebuildRule(seriesRule.freq, { ...seriesRule, startDate: today })
    : seriesRule;
  const currentDate = afterCompletion ? today : getSeriesDate(task, timeContext);
  const time = getSeriesTime(task, timeZone);

  for (const date of iterateOccurrences(
    rule,
    getLaterDate(addCalendarDays(currentDate, 1), today),
  )) {
    const due = createDue(date, time, timeZone);
    if (getDeadline(due, timeZone) <= now) continue;
    const nextRule = afterCompletion
      ? { ...rule, startDate: date, count: count && count - 1 }
      : rule;
    return { date, due, rule: nextRule, silentThrough: currentDate };
  }
  return null;
}
