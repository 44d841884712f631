import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

// UTC mode gives zone-free arithmetic: a calendar date is never converted to a local instant.
dayjs.extend(utc);

/** A day without a time zone, as `YYYY-MM-DD`. Compares correctly as a string. */
export type CalendarDate = string;
/** Both ends are inclusive. */
export type DateRange = { firstDate: CalendarDate; lastDate: CalendarDate };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MIN_DATE = "1000-01-01";
export const MAX_DATE = "2999-12-31";

export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** `month` counts from 1. */
export function splitDate(date: CalendarDate) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs.utc(date).add(monthCount, "month").format("YYYY-MM-DD");
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: CalendarDate, firstWeekday: number): CalendarDate {
  return addCalendarDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getMonthRange(date: CalendarDate): DateRange {
  return {
    firstDate: dayjs.utc(date).startOf("month").format("YYYY-MM-DD"),
    lastDate: dayjs.utc(date).endOf("month").format("YYYY-MM-DD"),
  };
}

/** The `dayCount` days that end on `lastDate`. */
export function getTrailingRange(lastDate: CalendarDate, dayCount: number): DateRange {
  return { firstDate: addCalendarDays(lastDate, 1 - dayCount), lastDate };
}

export function listDates({ firstDate, lastDate }: DateRange): CalendarDate[] {
  const firstDay = toEpochDay(firstDate);
  const length = toEpochDay(lastDate) - firstDay + 1;
  return Array.from({ length }, (_, index) => fromEpochDay(firstDay + index));
}

/** The seven weekday numbers in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}
