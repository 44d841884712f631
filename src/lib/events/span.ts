import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
} from "../date/calendar-date";
import { type Instant, toInstant, toWallClock, type WallClock } from "../date/time-zone";

import type { EventSpan } from "./event";

/** The start in the span's own zone. An all-day span starts at 00:00. */
export function getSpanStart(span: EventSpan): WallClock {
  return span.allDay
    ? { date: span.startDate, time: "00:00" }
    : toWallClock(span.startAt, span.timeZone);
}

/** The days that the span shows on in `timeZone`. An end at midnight adds no day. */
export function getSpanDates(span: EventSpan, timeZone: string): DateRange {
  if (span.allDay) return { firstDate: span.startDate, lastDate: span.endDate };
  return {
    firstDate: toWallClock(span.startAt, timeZone).date,
    lastDate: toWallClock(Math.max(span.startAt, span.endAt - 1), timeZone).date,
  };
}

/** Moves the span by whole calendar days, keeping its wall-clock times in its own zone. */
export function moveSpanToDate(span: EventSpan, startDate: CalendarDate): EventSpan {
  const dayCount = countDaysBetween(getSpanStart(span).date, startDate);
  if (dayCount === 0) return span;
  if (span.allDay) return { ...span, startDate, endDate: addCalendarDays(span.endDate, dayCount) };

  const moveInstant = (instant: Instant) => {
    const { date, time } = toWallClock(instant, span.timeZone);
    return toInstant({ date: addCalendarDays(date, dayCount), time }, span.timeZone);
  };
  const startAt = moveInstant(span.startAt);
  const endAt = moveInstant(span.endAt);
  // A start inside a skipped hour moves forward, possibly past the end.
  return { ...span, startAt, endAt: endAt > startAt ? endAt : startAt + span.endAt - span.startAt };
}
