import { toInstant, toWallClock } from "../date/time-zone";
import type { RepeatRule } from "../repeat/rule";

import { getDueDate } from "./due";
import type { TaskDue } from "./task";

/** Moves the firing of a repeating task's current occurrence along with the task. */
export function moveCurrentFiring(
  rule: RepeatRule,
  from: TaskDue,
  to: TaskDue,
  timeZone: string,
): RepeatRule {
  const fromDate = getDueDate(from, timeZone);
  const toDate = getDueDate(to, timeZone);
  if (fromDate === null || toDate === null || (from.dueAt === to.dueAt && fromDate === toDate))
    return rule;

  const firing = rule.movedFiring ?? { originalDate: fromDate, date: fromDate, time: rule.time };
  const wallClock =
    from.dueAt !== null && to.dueAt !== null
      ? toWallClock(toInstant(firing, timeZone) + to.dueAt - from.dueAt, timeZone)
      : { date: toDate, time: firing.time };
  return { ...rule, movedFiring: { ...firing, ...wallClock } };
}
