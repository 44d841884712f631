import { range } from "es-toolkit";

import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  getLaterDate,
  getMonthRange,
  getWeekday,
  getWeekStart,
  MAX_DATE,
  MINUTE_MS,
  splitDate,
} from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import { type Instant, toWallClock } from "../date/time-zone";

import { padField, parseStatedFields } from "./chrono";
import { appendSuffixes, createMatcher, type Matcher } from "./grammar";
import { DAY_PART, type DayPartValue, matchDayPartSuffix, parseDayPart } from "./time-phrase";
import { COUNT, DAY_AND_MONTH, ORDINAL_DAY, parseCount, parseWeekday, WEEKDAY } from "./vocabulary";

const MONDAY = 1;
const SATURDAY = 6;
/** The longest gap between two leap days. */
const MAX_MONTHS_AHEAD = 8 * 12;
const PREPOSITION = /^(?:(?:due|starting)\s+)?(?:(?:on|by)\s+)?/i;
const WEEKDAY_PREFIX = new RegExp(`^${WEEKDAY},?\\s+(?=(?:[a-z]{3,}\\s+)?\\d)`, "i");

/** `instant` is set by a phrase such as "in 2 hours". */
export type DateValue = DayPartValue & { date: CalendarDate; instant?: Instant };

function findWeekdayOnOrAfter(weekday: number, date: CalendarDate): CalendarDate {
  return getWeekStart(addCalendarDays(date, 6), weekday);
}

function findInNextWeek(weekday: number, today: CalendarDate): DateValue {
  const nextMonday = findWeekdayOnOrAfter(MONDAY, addCalendarDays(today, 1));
  return { date: findWeekdayOnOrAfter(weekday, nextMonday) };
}

/** The first date from `today` on with this `day`, and with this `month` unless it is null. */
function findMonthDay(month: number | null, day: number, today: CalendarDate): DateValue | null {
  const { firstDate } = getMonthRange(today);
  const offsets =
    month === null ? range(3) : range(month - splitDate(today).month, MAX_MONTHS_AHEAD + 1, 12);
  for (const offset of offsets) {
    const date = addCalendarDays(addCalendarMonths(firstDate, offset), day - 1);
    if (date >= today && splitDate(date).day === day) return { date };
  }
  return null;
}

function parseWrittenDate(text: string, today: CalendarDate): DateValue | null {
  const fields = parseStatedFields(text);
  if (!fields?.month || !fields.day) return null;
  const { year, month, day } = fields;
  return year === null
    ? findMonthDay(month, day, today)
    : { date: `${year}-${padField(month)}-${padField(day)}` };
}

function addMinutes(minuteCount: number, { now, timeZone }: TimeContext): DateValue {
  const instant = (Math.floor(now / MINUTE_MS) + minuteCount) * MINUTE_MS;
  const { date, time } = toWallClock(instant, timeZone);
  return { date, impliedTime: time, instant };
}

function addDays(dayCount: number, { today }: TimeContext): DateValue {
  return { date: addCalendarDays(today, dayCount) };
}

const matchDay = createMatcher<DateValue>([
  ["today", (_, context) => addDays(0, context)],
  ["tomorrow|tmrw?", (_, context) => addDays(1, context)],
  ["yesterday", (_, context) => addDays(-1, context)],
  ["(?:the )?day after tomorrow", (_, context) => addDays(2, context)],
  [
    `tonight|this (${DAY_PART})`,
    ([dayPart = "night"], { today }) => ({ date: today, ...parseDayPart(dayPart) }),
  ],
  [
    `next (${WEEKDAY})|(${WEEKDAY}) next week`,
    (names, { today }) => findInNextWeek(parseWeekday(names.join("")), today),
  ],
  [
    `(this )?(${WEEKDAY})`,
    ([includesToday, name = ""], { today }) => ({
      date: findWeekdayOnOrAfter(parseWeekday(name), addCalendarDays(today, includesToday ? 0 : 1)),
    }),
  ],
  ["next week", (_, { today }) => findInNextWeek(MONDAY, today)],
  ["next weekend", (_, { today }) => findInNextWeek(SATURDAY, today)],
  [
    "(?:this|at the) weekend",
    (_, { today }) => ({
      date: getLaterDate(today, findWeekdayOnOrAfter(SATURDAY, getWeekStart(today, MONDAY))),
    }),
  ],
  ["next month", (_, { today }) => ({ date: addCalendarDays(getMonthRange(today).lastDate, 1) })],
  [
    "(?:at )?(?:the )?end of (?:the |this )?month",
    (_, { today }) => ({ date: getMonthRange(today).lastDate }),
  ],
  ["in half an hour", (_, context) => addMinutes(30, context)],
  [
    `in (${COUNT}|an?)\\s*(?:min(?:ute)?|(hour|hr))s?`,
    ([count = "", hours], context) => addMinutes(parseCount(count) * (hours ? 60 : 1), context),
  ],
  [
    `in (${COUNT}|a) (?:day|(week))s?`,
    ([count = "", weeks], context) => addDays(parseCount(count) * (weeks ? 7 : 1), context),
  ],
  [
    `in (${COUNT}|a) (?:month|(year))s?`,
    ([count = "", years], { today }) => ({
      date: addCalendarMonths(today, parseCount(count) * (years ? 12 : 1)),
    }),
  ],
  [
    `(?:the )?(${DAY_AND_MONTH}(?:,? 2\\d{3})?|2\\d{3}[-/]\\d\\d[-/]\\d\\d)`,
    ([text = ""], { today }) => parseWrittenDate(text, today),
  ],
  [
    "((\\d\\d?)(?:/|[.-](?=\\d+[.-]2))(\\d\\d?)(?:[/.-]2\\d{3})?)",
    ([text = "", ...fields], { today }) => {
      const [first = 0, second = 0] = fields.map(Number);
      const isOrderAmbiguous = first !== second && Math.max(first, second) <= 12;
      return isOrderAmbiguous ? null : parseWrittenDate(text, today);
    },
  ],
  [
    `(?:the )?(${ORDINAL_DAY})`,
    ([day = ""], { today }) => findMonthDay(null, parseInt(day, 10), today),
  ],
]);

/** Reads "Friday 19 March" as one date, if that date is a Friday. */
const matchDayWithWeekday: Matcher<DateValue> = (text, timeContext) => {
  const prefix = WEEKDAY_PREFIX.exec(text)?.[0].toLowerCase();
  const match = prefix && matchDay(text.slice(prefix.length), timeContext);
  return match && getWeekday(match.value.date) === parseWeekday(prefix)
    ? { ...match, length: prefix.length + match.length }
    : matchDay(text, timeContext);
};

/** Matches a date without a preposition. */
export const matchBareDate = appendSuffixes(matchDayWithWeekday, [matchDayPartSuffix]);

export const matchDate: Matcher<DateValue> = (text, timeContext) => {
  const prefixLength = PREPOSITION.exec(text)?.[0].length ?? 0;
  const match = matchBareDate(text.slice(prefixLength), timeContext);
  if (!match || match.value.date >= MAX_DATE) return null;
  return { ...match, length: prefixLength + match.length };
};
