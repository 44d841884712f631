import type { CalendarDate } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import { type TimeOfDay, toWallClock } from "../date/time-zone";

import { createDue, getDeadline } from "./due";
import type { TaskDue } from "./task";

/** `droppedTime` is the task's time of day when the move made the task all-day. */
type MovedDue = { due: TaskDue; droppedTime: TimeOfDay | null };

/** Moves `due` to `date` at the same wall-clock time, or all-day if that time has passed. */
export function moveDue(
  { dueAt }: TaskDue,
  date: CalendarDate,
  { now, timeZone }: TimeContext,
): MovedDue {
  const allDayDue = createDue(date, null, timeZone);
  if (dueAt === null) return { due: allDayDue, droppedTime: null };

  const { time } = toWallClock(dueAt, timeZone);
  const due = createDue(date, time, timeZone);
  return getDeadline(due, timeZone) > now
    ? { due, droppedTime: null }
    : { due: allDayDue, droppedTime: time };
}
