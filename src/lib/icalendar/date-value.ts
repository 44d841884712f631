import { attempt } from "es-toolkit";
import ICAL from "ical.js";

import { type CalendarDate, DAY_MS, fromEpochDay, HOUR_MS, MINUTE_MS } from "../date/calendar-date";
import type { Instant, TimeOfDay } from "../date/time-zone";
import { ALL_DAY_REMINDER_TIME } from "../reminders/firing-times";
import { calendarDateSchema } from "../validation/fields";

const DATE_VALUE = /^(\d{4})(\d\d)(\d\d)(?:T|T([01]\d|2[0-3])([0-5]\d)(?:\d\d)?(Z)?)?$/;
/** Local midnight is at most this far ahead of UTC's, and less than 11 hours behind it. */
const MAX_ZONE_LEAD_MS = 13 * HOUR_MS;
const MAX_DURATION_MINUTES = (100 * 366 * DAY_MS) / MINUTE_MS;

export function toMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** iCalendar counts an all-day item's alarms from midnight, and the app from this much later. */
export const ALL_DAY_ANCHOR_MINUTES = toMinuteOfDay(ALL_DAY_REMINDER_TIME);

/** A DATE or DATE-TIME, to the minute. `utcInstant` is set if the value ends in "Z". */
export type DateValue = { date: CalendarDate; time: TimeOfDay | null; utcInstant: Instant | null };

/** Accepts the spellings of iCalendar and of jCal, which adds "T::" to a DATE that lacks its type. */
export function parseDateValue(text: string): DateValue | null {
  const [, year, month, day, hour, minute, utcMark] =
    DATE_VALUE.exec(text.replace(/[-:\s]/g, "")) ?? [];
  const date = calendarDateSchema.safeParse(`${year}-${month}-${day}`).data;
  if (!date) return null;
  const time = hour ? `${hour}:${minute}` : null;
  return { date, time, utcInstant: utcMark ? Date.parse(`${date}T${time}:00Z`) : null };
}

/**
 * The day of an all-day series that `value` refers to. Some calendars write the day's first or
 * last minute in UTC, without naming the local zone.
 */
export function getAllDayDate({ date, time, utcInstant }: DateValue): CalendarDate {
  if (utcInstant === null) return date;
  const isDayEnd = time?.endsWith("9");
  const dayStart = isDayEnd ? utcInstant + MINUTE_MS - DAY_MS : utcInstant;
  return fromEpochDay(Math.floor((dayStart + MAX_ZONE_LEAD_MS) / DAY_MS));
}

/** In jCal's spelling, which is ISO 8601 without milliseconds. */
export function formatUtcValue(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}

/** Returns null if `text` is not a duration such as "-PT15M", or exceeds a century. */
export function parseDurationMinutes(text: string): number | null {
  const [, duration] = attempt(() => ICAL.Duration.fromString(text.toUpperCase()));
  const minutes = duration ? Math.round(duration.toSeconds() / 60) : NaN;
  return Math.abs(minutes) <= MAX_DURATION_MINUTES ? minutes : null;
}
