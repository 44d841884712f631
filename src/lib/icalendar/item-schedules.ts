import { compact } from "es-toolkit";

import type { CalendarEvent, EventSpan } from "../events/event";
import { alignRuleToSpan } from "../events/occurrences";
import { getSpanStart, moveSpanToDate } from "../events/span";
import { getTaskAnchor } from "../reminders/firing-times";
import { findRepeatRule, type Reminder } from "../reminders/reminder";
import { countOccurrencesBefore, findOccurrenceOnOrAfter } from "../repeat/occurrences";
import type { RepeatRule } from "../repeat/rule";
import { createDue } from "../tasks/due";
import { getSeriesTime } from "../tasks/next-occurrence";
import type { Task } from "../tasks/task";

export type ExportedReminder = Pick<
  Reminder,
  "targetId" | "fireAt" | "offsetMinutes" | "rule" | "enabled"
>;
export type ExportedEvent = Pick<
  CalendarEvent,
  "id" | "title" | "notes" | "span" | "rule" | "excludedDates"
>;
export type ExportedTask = Pick<Task, "id" | "title" | "notes" | "priority" | "dueAt" | "dueDate">;
export type ExportedItem = ExportedEvent | ExportedTask;

/** `span` is the first occurrence. With `overrides`, it replaces the first one of that series. */
export type Schedule = { span: EventSpan; rule: RepeatRule | null; overrides?: Schedule };

/** iCalendar counts DTSTART as an occurrence, so the span moves to the rule's first date. */
function getEventSchedule({ span, rule }: ExportedEvent): Schedule | null {
  if (!rule) return { span, rule };
  const firstDate = findOccurrenceOnOrAfter(rule, rule.startDate);
  return firstDate ? { span: moveSpanToDate(span, firstDate), rule } : null;
}

/** The series restarts at its current occurrence, as it was before any move. */
function getTaskSchedule(
  task: ExportedTask,
  reminders: ExportedReminder[],
  timeZone: string,
): Schedule | null {
  const rule = findRepeatRule(reminders);
  const due = rule?.movedFiring
    ? createDue(rule.movedFiring.originalDate, getSeriesTime({ ...task, rule }, timeZone), timeZone)
    : task;
  const span = getTaskAnchor(due, timeZone)?.span;
  if (!span) return null;
  if (!rule) return { span, rule: null };
  const count =
    rule.count && Math.max(1, rule.count - countOccurrencesBefore(rule, getSpanStart(span).date));
  return { span, rule: { ...alignRuleToSpan(rule, span), count } };
}

/** A repeating task that was moved has two: its series, and the override of its current occurrence. */
export function listSchedules(
  item: ExportedItem,
  reminders: ExportedReminder[],
  timeZone: string,
): Schedule[] {
  if ("span" in item) return compact([getEventSchedule(item)]);
  const schedule = getTaskSchedule(item, reminders, timeZone);
  const movedSpan = schedule?.rule?.movedFiring && getTaskAnchor(item, timeZone)?.span;
  return compact([schedule, movedSpan && { span: movedSpan, rule: null, overrides: schedule }]);
}
