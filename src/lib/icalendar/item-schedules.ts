import { compact } from "es-toolkit";

import { addCalendarDays } from "../date/calendar-date";
import type { CalendarEvent } from "../events/event";
import { alignRuleToSpan, type EventSchedule } from "../events/occurrences";
import { getSpanStart, moveSpanToDate } from "../events/span";
import { getTaskAnchor } from "../reminders/firing-times";
import { findRepeatRule, type Reminder } from "../reminders/reminder";
import {
  countOccurrencesBefore,
  findOccurrenceOnOrAfter,
  listOccurrences,
} from "../repeat/occurrences";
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
export type Schedule = EventSchedule & { overrides?: Schedule };

/** iCalendar counts DTSTART as an occurrence, so the span moves to the rule's first date. */
function getEventSchedule({ span, rule, excludedDates }: ExportedEvent): Schedule | null {
  if (!rule) return { span, rule, excludedDates: [] };
  const firstDate = findOccurrenceOnOrAfter(rule, rule.startDate);
  return firstDate ? { span: moveSpanToDate(span, firstDate), rule, excludedDates } : null;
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
  const anchor = getTaskAnchor(due, timeZone);
  if (!anchor || !rule) return anchor;

  const { date } = getSpanStart(anchor.span);
  const count = rule.count && Math.max(1, rule.count - countOccurrencesBefore(rule, date));
  const postponedDays = {
    firstDate: addCalendarDays(date, 1),
    lastDate: rule.movedFiring?.date ?? date,
  };
  return {
    span: anchor.span,
    rule: { ...alignRuleToSpan(rule, anchor.span), count },
    excludedDates: listOccurrences(rule, postponedDays),
  };
}

/** A repeating task that was moved has two: its series, and the override of its current occurrence. */
export function listSchedules(
  item: ExportedItem,
  reminders: ExportedReminder[],
  timeZone: string,
): Schedule[] {
  if ("span" in item) return compact([getEventSchedule(item)]);
  const schedule = getTaskSchedule(item, reminders, timeZone);
  const moved = schedule?.rule?.movedFiring && getTaskAnchor(item, timeZone);
  return compact([schedule, moved && { ...moved, overrides: schedule }]);
}
