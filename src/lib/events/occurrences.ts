import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
} from "../date/calendar-date";
import { findLastOccurrence, listOccurrences } from "../repeat/occurrences";
import type { RepeatRule } from "../repeat/rule";

import type { CalendarEvent, EventSpan } from "./event";
import { getSpanDates, getSpanStart, moveSpanToDate } from "./span";

/** Dates in two time zones differ by at most this. */
const ZONE_MARGIN_DAYS = 2;

export type EventSchedule = Pick<CalendarEvent, "span" | "rule" | "excludedDates">;

/** `date` identifies the occurrence: it is the start date in the event's own zone. */
export type EventOccurrence = { date: CalendarDate; span: EventSpan };

/** An event's rule starts when its span does. */
export function alignRuleToSpan(rule: RepeatRule, span: EventSpan): RepeatRule {
  const { date, time } = getSpanStart(span);
  return { ...rule, startDate: date, time };
}

/** A range that holds every day of every occurrence, in any time zone. */
export function getEventBounds({ span, rule }: EventSchedule): DateRange {
  const lastOccurrenceDate = rule && findLastOccurrence(rule);
  const lastSpan = lastOccurrenceDate ? moveSpanToDate(span, lastOccurrenceDate) : span;
  return {
    firstDate: addCalendarDays(getSpanDates(span, "UTC").firstDate, -1),
    lastDate: addCalendarDays(getSpanDates(lastSpan, "UTC").lastDate, 1),
  };
}

/** The occurrences that show on at least one day of `range` in `timeZone`. */
export function listEventOccurrences(
  { span, rule, excludedDates }: EventSchedule,
  range: DateRange,
  timeZone: string,
): EventOccurrence[] {
  const spanDates = getSpanDates(span, timeZone);
  const extraDayCount = countDaysBetween(spanDates.firstDate, spanDates.lastDate);
  const candidateRange = {
    firstDate: addCalendarDays(range.firstDate, -extraDayCount - ZONE_MARGIN_DAYS),
    lastDate: addCalendarDays(range.lastDate, ZONE_MARGIN_DAYS),
  };
  const dates = rule
    ? listOccurrences(rule, candidateRange).filter((date) => !excludedDates.includes(date))
    : [getSpanStart(span).date];

  return dates
    .map((date) => ({ date, span: moveSpanToDate(span, date) }))
    .filter((occurrence) => {
      const { firstDate, lastDate } = getSpanDates(occurrence.span, timeZone);
      return firstDate <= range.lastDate && lastDate >= range.firstDate;
    });
}
