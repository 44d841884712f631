import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  type DateRange,
  getMonthRange,
  getWeekStart,
  splitDate,
} from "../date/calendar-date";
import { formatDate, formatDayHeading } from "../date/format";
import type { TimeContext } from "../date/time-context";

export type CalendarMode = "day" | "week" | "month";

/** A null `date` follows today. */
export type CalendarView = { mode: CalendarMode; date: CalendarDate | null };

export const DEFAULT_CALENDAR_VIEW: CalendarView = { mode: "week", date: null };

export function getPeriodRange(
  mode: CalendarMode,
  date: CalendarDate,
  firstWeekday: number,
): DateRange {
  if (mode === "month") return getMonthRange(date);
  if (mode === "day") return { firstDate: date, lastDate: date };
  const firstDate = getWeekStart(date, firstWeekday);
  return { firstDate, lastDate: addCalendarDays(firstDate, 6) };
}

export function stepPeriod(
  mode: CalendarMode,
  date: CalendarDate,
  direction: number,
): CalendarDate {
  if (mode === "month") return addCalendarMonths(date, direction);
  return addCalendarDays(date, mode === "week" ? 7 * direction : direction);
}

export function describePeriod(
  mode: CalendarMode,
  { firstDate, lastDate }: DateRange,
  timeContext: TimeContext,
): string {
  if (mode === "month") return formatDate(firstDate, "monthYear", timeContext);
  if (mode === "day") return formatDayHeading(firstDate, timeContext);
  const isThisYear = splitDate(lastDate).year === splitDate(timeContext.today).year;
  return `${formatDate(firstDate, "dayMonth", timeContext)} – ${formatDate(lastDate, isThisYear ? "dayMonth" : "dayMonthYear", timeContext)}`;
}
