import type { TimeOfDay } from "../date/time-zone";
import { omitOccurrenceMove } from "../repeat/build-rule";
import { findOccurrenceOnOrAfter } from "../repeat/occurrences";
import type { RepeatRule } from "../repeat/rule";

import { createDue, getDueDate, getDueTime } from "./due";
import { getSeriesTime } from "./next-occurrence";
import type { TaskDue } from "./task";

/** A firing at the due time follows it. An earlier one stays, unless it would now be late. */
function followDueTime(time: TimeOfDay, fromTime: TimeOfDay | null, toTime: TimeOfDay | null) {
  if (fromTime === null || toTime === null || time > fromTime) return time;
  return time === fromTime || time > toTime ? toTime : time;
}

/** Moves the firing of a repeating task's current occurrence along with the task. */
export function moveCurrentFiring(
  rule: RepeatRule,
  from: TaskDue,
  to: TaskDue,
  timeZone: string,
): RepeatRule {
  const fromDate = getDueDate(from, timeZone);
  const date = getDueDate(to, timeZone);
  if (fromDate === null || date === null || (from.dueAt === to.dueAt && fromDate === date))
    return rule;

  const firing = rule.movedFiring ?? { originalDate: fromDate, time: rule.time };
  const fromTime = getDueTime(from, timeZone) ?? rule.resumeTime ?? null;
  const time = followDueTime(firing.time, fromTime, getDueTime(to, timeZone));
  return { ...rule, movedFiring: { ...firing, date, time } };
}

/** Like `moveCurrentFiring`, but later occurrences also keep their due time. */
export function moveCurrentOccurrence(
  rule: RepeatRule,
  from: TaskDue,
  to: TaskDue,
  timeZone: string,
): RepeatRule {
  const resumeTime = getSeriesTime({ ...from, rule }, timeZone);
  return { ...moveCurrentFiring(rule, from, to, timeZone), resumeTime };
}

/** A moved occurrence stays moved when its rule is edited, and takes an edited time. */
export function applyRuleEdit(rule: RepeatRule, editedRule: RepeatRule): RepeatRule {
  const { resumeTime, movedFiring } = rule;
  const { time } = editedRule;
  return {
    ...editedRule,
    resumeTime,
    movedFiring: movedFiring && time !== rule.time ? { ...movedFiring, time } : movedFiring,
  };
}

/** The new due of a task whose date is in `rule` but not in `editedRule`, or null if it stays. */
export function followRuleEdit(
  due: TaskDue,
  rule: RepeatRule,
  editedRule: RepeatRule,
  timeZone: string,
): TaskDue | null {
  const dueDate = getDueDate(due, timeZone);
  if (dueDate === null || findOccurrenceOnOrAfter(rule, dueDate) !== dueDate) return null;
  const nextDate = findOccurrenceOnOrAfter(editedRule, dueDate);
  if (nextDate === null || nextDate === dueDate || rule.movedFiring) return null;
  return createDue(nextDate, getDueTime(due, timeZone), timeZone);
}

/** An edited date applies to the current occurrence, and an edited time to the whole series. */
export function applyDueEdit(
  rule: RepeatRule,
  from: TaskDue,
  to: TaskDue,
  timeZone: string,
): RepeatRule {
  if (getDueDate(to, timeZone) === null) return omitOccurrenceMove(rule);

  const movedRule = moveCurrentFiring(rule, from, to, timeZone);
  const fromTime = getDueTime(from, timeZone);
  const toTime = getDueTime(to, timeZone);
  if (fromTime === toTime) return movedRule;

  const { resumeTime: seriesTime = fromTime, ...editedRule } = movedRule;
  return { ...editedRule, time: followDueTime(rule.time, seriesTime, toTime) };
}
