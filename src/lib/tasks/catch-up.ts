import type { CalendarDate } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import type { TimeOfDay } from "../date/time-zone";

import { createDue, getDeadline, getDueTime } from "./due";
import type { TaskDue } from "./task";

/** `droppedTime` is the task's time of day when the move made the task all-day. */
type MovedDue = { due: TaskDue; droppedTime: TimeOfDay | null };

/** Moves `task` to `date` at the same wall-clock time, or all-day if that time has passed. */
export function moveDue(
  task: TaskDue,
  date: CalendarDate,
  { now, timeZone }: TimeContext,
): MovedDue {
  const allDayDue = createDue(date, null, timeZone);
  const time = getDueTime(task, timeZone);
  if (time === null) return { due: allDayDue, droppedTime: null };
  const due = createDue(date, time, timeZone);
  return getDeadline(due, timeZone) > now
    ? { due, droppedTime: null }
    : { due: allDayDue, droppedTime: time };
}
