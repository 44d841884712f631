import { differenceBy, isEqual } from "es-toolkit";

import { addCalendarDays, type CalendarDate } from "../date/calendar-date";
import type { ReminderDraft } from "../reminders/reminder";
import { endRuleOn } from "../repeat/build-rule";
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

export function copyReminders(reminders: ReminderDraft[], createId: () => string): ReminderDraft[] {
  return reminders.map((reminder) => ({ ...reminder, id: createId() }));
}

/** Passes on only the relative reminders that the edit adds, removes, enables or disables. */
export function applyRelativeReminderEdit(
  reminders: ReminderDraft[],
  { before, after }: Record<"before" | "after", { reminders: ReminderDraft[] }>,
  createId: () => string,
) {
  const getKey = ({ offsetMinutes, enabled }: ReminderDraft) => `${offsetMinutes} ${enabled}`;
  const added = differenceBy(after.reminders, before.reminders, getKey).filter(isRelativeReminder);
  const removed = differenceBy(before.reminders, after.reminders, getKey).filter(
    isRelativeReminder,
  );
  const kept = differenceBy(
    reminders,
    [...added, ...removed],
    ({ offsetMinutes }) => offsetMinutes,
  );
  return [...kept, ...copyReminders(added, createId)];
}

/** A repeating reminder keeps only its firings before `date`. */
export function endReminderBefore(reminder: ReminderDraft, date: CalendarDate): ReminderDraft {
  const { rule } = reminder;
  if (!rule || !findOccurrenceOnOrAfter(rule, date)) return reminder;
  return { ...reminder, rule: endRuleOn(rule, addCalendarDays(date, -1)) };
}

/** A repeating reminder keeps only its firings from `date` on. Without any, it is dropped. */
export function startReminderOn(reminder: ReminderDraft, date: CalendarDate): ReminderDraft[] {
  if (!reminder.rule) return [reminder];
  const rule = startRuleOn(reminder.rule, date);
  return rule ? [{ ...reminder, rule }] : [];
}
