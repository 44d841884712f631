import { LAST_ORDINAL } from "../repeat/ordinal";
import type { Frequency, Series } from "../repeat/rule";

import { parseStatedFields } from "./chrono";
import { matchBareDate, matchDate } from "./date-phrase";
import { appendSuffixes, createMatcher, type Matcher } from "./grammar";
import { DAY_PART, type DayPartValue, matchDayPartSuffix, parseDayPart } from "./time-phrase";
import {
  COUNT,
  DAY_AND_MONTH,
  FULL_WEEKDAY,
  ORDINAL_DAY,
  parseCount,
  parseWeekday,
  WEEKDAY,
} from "./vocabulary";

/** The rule fields that the text states. The others follow from the rule's start date. */
export type RepeatValue = DayPartValue &
  Partial<Series> & {
    freq: Frequency;
    interval?: number;
    weekdays?: number[];
    weekday?: number;
    ordinal?: number;
    month?: number;
    monthDay?: number;
  };

const PERIODS: Record<string, { freq: Frequency; interval: number }> = {
  day: { freq: "daily", interval: 1 },
  week: { freq: "weekly", interval: 1 },
  fortnight: { freq: "weekly", interval: 2 },
  month: { freq: "monthly", interval: 1 },
  quarter: { freq: "monthly", interval: 3 },
  year: { freq: "yearly", interval: 1 },
};
const ORDINAL_WORDS = ["first", "second", "third", "fourth"];

const EVERY = "(?:each|ev(?:ery)?!?)";
const PERIOD = `(?:${Object.keys(PERIODS).join("|")})`;
const WEEKDAY_LIST = `${WEEKDAY}s?(?:(?:,? and | & |\\s*[,/]\\s*| )${WEEKDAY}s?){0,6}`;
const NTH_WEEKDAY = `(1st|2nd|3rd|4th|${ORDINAL_WORDS.join("|")}|last) (${WEEKDAY})`;
const OF_MONTH = " of (?:the|each|every) month";
const LIST_SEPARATOR = /^,?\s+(?:(?:and|or|to)\s+)?/i;
/** Todoist's notation for a repeat that counts from completion. */
const AFTER_COMPLETION_PREFIX = /^ev(?:ery)?!/i;

function parseInterval(text = "1"): number {
  return text === "other" ? 2 : parseCount(text);
}

function parsePeriod(name = "", count?: string): RepeatValue | null {
  const period = PERIODS[name];
  return period ? { ...period, interval: period.interval * parseInterval(count) } : null;
}

function parseWeekdayList(text = ""): RepeatValue {
  const names = text.split(/\W+/).filter((word) => word !== "and");
  return { freq: "weekly", weekdays: names.map(parseWeekday) };
}

function parseNthWeekday([position = "", name = ""]: (string | undefined)[]): RepeatValue {
  const ordinal = parseInt(position, 10) || ORDINAL_WORDS.indexOf(position) + 1 || LAST_ORDINAL;
  return { freq: "monthlyWeekday", ordinal, weekday: parseWeekday(name) };
}

/** Without a `day`, it is the 31st, which shorter months clamp to their last day. */
function parseMonthDay([day = "31"]: (string | undefined)[]): RepeatValue {
  return { freq: "monthly", monthDay: parseInt(day, 10) };
}

const matchPattern = createMatcher<RepeatValue>([
  [
    `(?:${EVERY} (?:(other|${COUNT}) )?weeks?|weekly) on (${WEEKDAY_LIST})`,
    ([count, list]) => ({ ...parseWeekdayList(list), interval: parseInterval(count) }),
  ],
  [
    `(?:${EVERY} (?:(other|${COUNT}) )?months?|monthly) on the (?:${NTH_WEEKDAY}|(${ORDINAL_DAY})|last day)`,
    ([count, position, name, day]) => ({
      ...(position ? parseNthWeekday([position, name]) : parseMonthDay([day])),
      interval: parseInterval(count),
    }),
  ],
  [`${EVERY} (?:(other|${COUNT}) )?(${PERIOD})s?`, ([count, name]) => parsePeriod(name, count)],
  [`${EVERY} (${DAY_PART})`, ([name]) => ({ freq: "daily", ...parseDayPart(name) })],
  [
    `${EVERY} (?:weekday|workday|mon(?:day)?(?: to |-)fri(?:day)?)|on weekdays`,
    () => ({ freq: "weekly", weekdays: [1, 2, 3, 4, 5] }),
  ],
  [`${EVERY} weekend|(?:on|at) weekends`, () => ({ freq: "weekly", weekdays: [0, 6] })],
  [`${EVERY} ${NTH_WEEKDAY}(?:${OF_MONTH})?`, parseNthWeekday],
  [`(?:on )?(?:the )?${NTH_WEEKDAY} of ${EVERY} month`, parseNthWeekday],
  [
    `${EVERY} (?:(other) )?(${WEEKDAY_LIST})`,
    ([count, list]) => ({ ...parseWeekdayList(list), interval: parseInterval(count) }),
  ],
  [`on (?=${FULL_WEEKDAY}s)(${WEEKDAY_LIST})`, ([list]) => parseWeekdayList(list)],
  [
    `${EVERY} (${DAY_AND_MONTH})`,
    ([text = ""]) => {
      const { month, day } = parseStatedFields(text) ?? {};
      return month && day ? { freq: "yearly", month, monthDay: day } : null;
    },
  ],
  [`${EVERY} (?:(${ORDINAL_DAY})|last day)(?:${OF_MONTH})?`, parseMonthDay],
  [`(?:on )?(?:the )?(?:(${ORDINAL_DAY})|last day) of ${EVERY} month`, parseMonthDay],
  ["daily|everyday", () => parsePeriod("day")],
  [`annually|(${PERIOD})ly`, ([name = "year"]) => parsePeriod(name)],
]);

const matchAfterCompletion = createMatcher([
  [" after completion", () => ({ afterCompletion: true })],
]);

const matchRepeatPattern = appendSuffixes(matchPattern, [matchDayPartSuffix, matchAfterCompletion]);

export const matchRepeat: Matcher<RepeatValue> = (text, timeContext) => {
  const match = matchRepeatPattern(text, timeContext);
  if (!match) return null;

  // No rule can hold "every 1st and 15th", and half of it would be a wrong rule.
  const rest = text.slice(match.length).replace(LIST_SEPARATOR, "");
  if (matchBareDate(rest, timeContext)) return null;

  const isAfterCompletion = AFTER_COMPLETION_PREFIX.test(text);
  return isAfterCompletion ? { ...match, value: { ...match.value, afterCompletion: true } } : match;
};

export type RepeatEndValue = Partial<Pick<Series, "untilDate" | "count">>;

const matchCount = createMatcher<RepeatEndValue>([
  [`(?:for )?(${COUNT}) times`, ([count = ""]) => ({ count: parseCount(count) })],
]);

export const matchRepeatEnd: Matcher<RepeatEndValue> = (text, timeContext) => {
  const prefix = /^(?:until|till|ending)\s+/i.exec(text)?.[0];
  if (!prefix) return matchCount(text, timeContext);

  const match = matchDate(text.slice(prefix.length), timeContext);
  return match && { length: prefix.length + match.length, value: { untilDate: match.value.date } };
};
