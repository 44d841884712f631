import { t } from "@lingui/core/macro";

import type { Region } from "@/ports/clock";

import { addCalendarDays, type CalendarDate, countDaysBetween, splitDate } from "./calendar-date";
import type { TimeContext } from "./time-context";
import { type Instant, type TimeOfDay, toWallClock } from "./time-zone";

const FORMATS = {
  weekdayNarrow: { weekday: "narrow" },
  weekdayShort: { weekday: "short" },
  weekdayLong: { weekday: "long" },
  monthShort: { month: "short" },
  monthLong: { month: "long" },
  monthYear: { month: "long", year: "numeric" },
  monthYearShort: { month: "short", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  short: { weekday: "short", day: "numeric", month: "short" },
  long: { weekday: "long", day: "numeric", month: "long" },
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  hour12: { hour: "numeric", hourCycle: "h12" },
  time12: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMATS;

// Constructing an Intl formatter costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatUtc(isoText: string, formatName: FormatName, locale: string): string {
  const cacheKey = `${locale} ${formatName}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, {
      ...FORMATS[formatName],
      calendar: "gregory",
      timeZone: "UTC",
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(Date.parse(isoText));
}

export function formatDate(date: CalendarDate, formatName: FormatName, region: Region): string {
  return formatUtc(date, formatName, region.locale);
}

export function formatTime(time: TimeOfDay, region: Region): string {
  return region.uses24HourClock
    ? time
    : formatUtc(`2000-01-01T${time}:00Z`, "time12", region.locale);
}

/** Like `formatTime`, without the minutes on a 12-hour clock. */
export function formatHour(time: TimeOfDay, region: Region): string {
  return region.uses24HourClock
    ? time
    : formatUtc(`2000-01-01T${time}:00Z`, "hour12", region.locale);
}

const REFERENCE_SUNDAY = "2000-01-02";

export function formatWeekday(weekday: number, formatName: FormatName, region: Region): string {
  return formatDate(addCalendarDays(REFERENCE_SUNDAY, weekday), formatName, region);
}

function isInCurrentYear(date: CalendarDate, { today }: TimeContext): boolean {
  return splitDate(date).year === splitDate(today).year;
}

/** "Thursday 7 January", with the year when it is not the current one. */
export function formatDayHeading(date: CalendarDate, timeContext: TimeContext): string {
  return formatDate(date, isInCurrentYear(date, timeContext) ? "long" : "full", timeContext);
}

export function formatRelativeDate(date: CalendarDate, timeContext: TimeContext): string {
  switch (countDaysBetween(timeContext.today, date)) {
    case -1:
      return t`Yesterday`;
    case 0:
      return t`Today`;
    case 1:
      return t`Tomorrow`;
    default:
      return formatDate(
        date,
        isInCurrentYear(date, timeContext) ? "short" : "dayMonthYear",
        timeContext,
      );
  }
}

export function formatInstantTime(instant: Instant, region: Region): string {
  return formatTime(toWallClock(instant, region.timeZone).time, region);
}

export function formatInstantDate(instant: Instant, timeContext: TimeContext): string {
  return formatRelativeDate(toWallClock(instant, timeContext.timeZone).date, timeContext);
}

export function formatInstant(instant: Instant, timeContext: TimeContext): string {
  return `${formatInstantDate(instant, timeContext)} ${formatInstantTime(instant, timeContext)}`;
}
