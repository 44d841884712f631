import { isEqual, range } from "es-toolkit";

import { addCalendarDays, type CalendarDate, splitDate } from "../date/calendar-date";
import { toWallClock, type WallClock } from "../date/time-zone";
import { buildRule, changeInterval, createEndlessSeries } from "../repeat/build-rule";
import { type RepeatRule, repeatRuleSchema, type Series } from "../repeat/rule";

import { getAllDayDate, parseDateValue } from "./date-value";

export const WEEKDAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
export const SHORTEST_MONTH_LENGTH = 28;

const SERIES_PARTS = ["FREQ", "INTERVAL", "COUNT", "UNTIL", "WKST"];

/** `timeZone` is null for an all-day series. */
export type RuleStart = WallClock & { timeZone: string | null };

export type ParsedRule = {
  rule: RepeatRule;
  /** The RRULE skips a month that lacks its day, where `rule` uses the month's last day. */
  isClamped: boolean;
};

type Parts = Map<string, string>;

function hasOnlyParts(parts: Parts, names: string[]): boolean {
  return [...parts.keys()].every((name) => SERIES_PARTS.includes(name) || names.includes(name));
}

function readUntilDate(text: string, start: RuleStart): CalendarDate | null {
  const until = parseDateValue(text);
  if (!until) return null;
  if (start.timeZone === null) return getAllDayDate(until);
  const { date, time } =
    until.utcInstant === null ? until : toWallClock(until.utcInstant, start.timeZone);
  return time !== null && time < start.time ? addCalendarDays(date, -1) : date;
}

function readWeeklyPattern(parts: Parts, series: Series, intervalWeeks: number) {
  if (!hasOnlyParts(parts, ["BYDAY"])) return null;
  const weekStart = WEEKDAY_CODES.indexOf(parts.get("WKST") ?? "MO");
  const weekdays = parts
    .get("BYDAY")
    ?.split(",")
    .map((code) => WEEKDAY_CODES.indexOf(code));
  return {
    ...buildRule("weekly", series, weekStart),
    intervalWeeks,
    ...(weekdays && { weekdays }),
  };
}

/** Returns NaN unless the parts select one day of the month. */
function readMonthDay(parts: Parts, series: Series): number {
  const text = parts.get("BYMONTHDAY") ?? String(splitDate(series.startDate).day);
  if (!parts.has("BYSETPOS")) return text === "-1" ? 31 : Number(text);
  // "The last of the 28th, 29th and 30th" is how an RRULE clamps the 30th.
  const days = text.split(",").map(Number);
  const isClamp = isEqual(days, range(SHORTEST_MONTH_LENGTH, SHORTEST_MONTH_LENGTH + days.length));
  return isClamp && parts.get("BYSETPOS") === "-1" ? Number(days.at(-1)) : NaN;
}

function readOrdinalPattern(parts: Parts, intervalMonths: number) {
  const [, ordinal, code = ""] = /^([+-]?\d)?([A-Z]{2})$/.exec(parts.get("BYDAY") ?? "") ?? [];
  if (parts.has("BYMONTHDAY") || (ordinal && parts.has("BYSETPOS"))) return null;
  return {
    freq: "monthlyWeekday",
    ordinal: Number(ordinal ?? parts.get("BYSETPOS")),
    weekday: WEEKDAY_CODES.indexOf(code),
    intervalMonths,
  };
}

function readYearlyPattern(parts: Parts, series: Series, intervalYears: number) {
  // Without BYMONTH, the day parts select from the whole year.
  const dayParts = parts.has("BYMONTH") ? ["BYMONTH", "BYDAY", "BYMONTHDAY", "BYSETPOS"] : [];
  if (!hasOnlyParts(parts, dayParts)) return null;
  const startMonth = splitDate(series.startDate).month;
  const month = Number(parts.get("BYMONTH") ?? startMonth);
  if (!parts.has("BYDAY")) {
    return { freq: "yearly", month, monthDay: readMonthDay(parts, series), intervalYears };
  }
  return month === startMonth ? readOrdinalPattern(parts, intervalYears * 12) : null;
}

/** The result is not validated: an unsupported value is left for `repeatRuleSchema` to reject. */
function readPattern(parts: Parts, series: Series): object | null {
  const interval = Number(parts.get("INTERVAL") ?? 1);
  switch (parts.get("FREQ")) {
    case "DAILY":
      if (hasOnlyParts(parts, [])) return changeInterval(buildRule("daily", series), interval);
      return interval === 1 ? readWeeklyPattern(parts, series, 1) : null;
    case "WEEKLY":
      return readWeeklyPattern(parts, series, interval);
    case "MONTHLY":
      if (!hasOnlyParts(parts, ["BYDAY", "BYMONTHDAY", "BYSETPOS"])) return null;
      if (parts.has("BYDAY")) return readOrdinalPattern(parts, interval);
      return { freq: "monthly", monthDay: readMonthDay(parts, series), intervalMonths: interval };
    case "YEARLY":
      return readYearlyPattern(parts, series, interval);
    default:
      return null;
  }
}

/** Returns null if `text` is malformed or no `RepeatRule` has its occurrences. */
export function parseRrule(text: string, start: RuleStart): ParsedRule | null {
  // ical.js drops parts that it does not know, such as RSCALE, although they change the dates.
  const parts: Parts = new Map();
  for (const part of text
    .toUpperCase()
    .replace(/^RRULE:|\s/g, "")
    .split(";")) {
    const [name = "", value = ""] = part.split("=");
    if (parts.has(name)) return null;
    if (name) parts.set(name, value);
  }

  const untilText = parts.get("UNTIL");
  // Some calendars write a year such as 9999 for a series without an end.
  const hasEnd = untilText !== undefined && !/^[3-9]\d{7}/.test(untilText);
  const untilDate = hasEnd ? readUntilDate(untilText, start) : null;
  if (hasEnd && untilDate === null) return null;

  const count = parts.has("COUNT") ? Number(parts.get("COUNT")) : null;
  const series = { ...createEndlessSeries(start), untilDate, count };
  const rule = repeatRuleSchema.safeParse({ ...series, ...readPattern(parts, series) }).data;
  if (!rule) return null;

  const clampsItself = parts.has("BYSETPOS") || parts.get("BYMONTHDAY") === "-1";
  const meetsShortMonth = rule.freq === "monthly" || (rule.freq === "yearly" && rule.month === 2);
  return {
    rule,
    isClamped: !clampsItself && meetsShortMonth && rule.monthDay > SHORTEST_MONTH_LENGTH,
  };
}
