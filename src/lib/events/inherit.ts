import { isEqual } from "es-toolkit";

import { addCalendarDays, type CalendarDate } from "../date/calendar-date";
import type { ReminderDraft } from "../reminders/reminder";
import { findOccurrenceOnOrAfter, startRuleOn } from "../repeat/occurrences";

import type { CalendarEvent } from "./event";
import { getSpanStart, moveSpanToDate } from "./span";

/** A detached occurrence's position in its series. One that an import added replaces no date. */
export function getOriginalDate({ originalDate, span }: CalendarEvent): CalendarDate {
  return originalDate ?? getSpanStart(span).date;
}

/** A detached occurrence follows its series in each field that it has not changed itself. */
export function inheritSeriesEdit(
  detached: CalendarEvent,
  before: CalendarEvent,
  after: CalendarEvent,
): CalendarEvent {
  const inheritField = (field: "title" | "notes" | "colour") =>
    detached[field] === before[field] ? after[field] : detached[field];
  const date = getOriginalDate(detached);
  // An edit keeps the order of `excludedDates`, which hold the detached occurrences' dates.
  const nextDate = after.excludedDates[before.excludedDates.indexOf(date)];
  const followsSpan = nextDate && isEqual(detached.span, moveSpanToDate(before.span, date));
  return {
    ...detached,
    title: inheritField("title"),
    notes: inheritField("notes"),
    colour: inheritField("colour"),
    originalDate: nextDate ?? null,
    span: followsSpan ? moveSpanToDate(after.span, nextDate) : detached.span,
  };
}

export function isRelativeReminder({ offsetMinutes }: ReminderDraft): boolean {
  return offsetMinutes !== null;
}

export function haveSameRelativeReminders(
  first: ReminderDraft[],
  second: ReminderDraft[],
): boolean {
  const listKeys = (reminders: ReminderDraft[]) =>
    reminders
      .filter(isRelativeReminder)
      .map(({ offsetMinutes, enabled }) => `${offsetMinutes} ${enabled}`)
      .sort();
  return isEqual(listKeys(first), listKeys(second));
}

export function copyReminders(reminders: ReminderDraft[], createId: () => string): ReminderDraft[] {
  return reminders.map((reminder) => ({ ...reminder, id: createId() }));
}

/** Returns `reminders` with copies of the relative ones of `source` in place of its own. */
export function replaceRelativeReminders(
  reminders: ReminderDraft[],
  source: ReminderDraft[],
  createId: () => string,
): ReminderDraft[] {
  return [
    ...reminders.filter((reminder) => !isRelativeReminder(reminder)),
    ...copyReminders(source.filter(isRelativeReminder), createId),
  ];
}

/** A repeating reminder keeps only its firings before `date`. */
export function endReminderBefore(reminder: ReminderDraft, date: CalendarDate): ReminderDraft {
  const { rule } = reminder;
  if (!rule || !findOccurrenceOnOrAfter(rule, date)) return reminder;
  return { ...reminder, rule: { ...rule, count: null, untilDate: addCalendarDays(date, -1) } };
}

/** A repeating reminder keeps only its firings from `date` on. Without any, it is dropped. */
export function startReminderOn(reminder: ReminderDraft, date: CalendarDate): ReminderDraft[] {
  if (!reminder.rule) return [reminder];
  const rule = startRuleOn(reminder.rule, date);
  return rule ? [{ ...reminder, rule }] : [];
}
