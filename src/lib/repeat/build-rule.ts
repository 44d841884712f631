import { isEqual, omit } from "es-toolkit";

import { type CalendarDate, getWeekday, splitDate } from "../date/calendar-date";
import type { WallClock } from "../date/time-zone";

import { LAST_ORDINAL } from "./ordinal";
import type { Frequency, RepeatRule, Series } from "./rule";

const ORDINALS = [1, 2, 3, 4] as const;

export function createEndlessSeries({ date, time }: WallClock): Series {
  return { startDate: date, time, untilDate: null, count: null, afterCompletion: false };
}

/** Builds the rule of frequency `freq`, with an interval of 1, that occurs on `series.startDate`. */
export function buildRule(freq: Frequency, series: Series, weekStart = 1): RepeatRule {
  const { startDate, time, untilDate, count, afterCompletion } = series;
  const base = { startDate, time, untilDate, count, afterCompletion };
  const { month, day: monthDay } = splitDate(startDate);
  const weekday = getWeekday(startDate);
  switch (freq) {
    case "daily":
      return { ...base, freq };
    case "interval":
      return { ...base, freq, intervalDays: 1 };
    case "weekly":
      return { ...base, freq, weekdays: [weekday], intervalWeeks: 1, weekStart };
    case "monthly":
      return { ...base, freq, monthDay, intervalMonths: 1 };
    case "monthlyWeekday": {
      const ordinal = ORDINALS[Math.floor((monthDay - 1) / 7)] ?? LAST_ORDINAL;
      return { ...base, freq, ordinal, weekday, intervalMonths: 1 };
    }
    case "yearly":
      return { ...base, freq, month, monthDay, intervalYears: 1 };
  }
}

/** The rule without what it records about a moved occurrence of a task. */
export function omitOccurrenceMove({ resumeTime, movedFiring, ...rule }: RepeatRule): RepeatRule {
  return rule;
}

/** A null `untilDate` makes the rule endless. */
export function endRuleOn(rule: RepeatRule, untilDate: CalendarDate | null): RepeatRule {
  return { ...rule, untilDate, count: null };
}

export function removeRuleEnd(rule: RepeatRule): RepeatRule {
  return endRuleOn(rule, null);
}

/** Whether two rules select the same days, whatever their start, time and end. */
export function haveSamePattern(first: RepeatRule | null, second: RepeatRule | null): boolean {
  const getPattern = (rule: RepeatRule | null) =>
    rule && omit(rule, ["startDate", "time", "untilDate", "count"]);
  return isEqual(getPattern(first), getPattern(second));
}

/** The number of days, weeks, months or years between the rule's periods. */
export function getInterval(rule: RepeatRule): number {
  switch (rule.freq) {
    case "daily":
      return 1;
    case "interval":
      return rule.intervalDays;
    case "weekly":
      return rule.intervalWeeks;
    case "monthly":
    case "monthlyWeekday":
      return rule.intervalMonths;
    case "yearly":
      return rule.intervalYears;
  }
}

export function changeInterval(rule: RepeatRule, interval: number): RepeatRule {
  switch (rule.freq) {
    case "daily":
      return interval === 1 ? rule : { ...rule, freq: "interval", intervalDays: interval };
    case "interval":
      return { ...rule, intervalDays: interval };
    case "weekly":
      return { ...rule, intervalWeeks: interval };
    case "monthly":
    case "monthlyWeekday":
      return { ...rule, intervalMonths: interval };
    case "yearly":
      return { ...rule, intervalYears: interval };
  }
}

/** Like `buildRule`, but keeps the interval of `rule`. */
export function rebuildRule(freq: Frequency, rule: RepeatRule, weekStart?: number): RepeatRule {
  return changeInterval(buildRule(freq, rule, weekStart), getInterval(rule));
}

/** Returns the rule that starts on `toDate`, shifted so that `fromDate`'s occurrence lands there. */
export function shiftRule(
  rule: RepeatRule,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): RepeatRule {
  const restarted = { ...rule, startDate: toDate };
  if (fromDate === toDate) return restarted;
  if (restarted.freq !== "weekly") return rebuildRule(rule.freq, restarted);
  const shiftWeekday = (weekday: number) =>
    (weekday + getWeekday(toDate) - getWeekday(fromDate) + 7) % 7;
  return {
    ...restarted,
    weekdays: restarted.weekdays.map(shiftWeekday).sort(),
    weekStart: shiftWeekday(restarted.weekStart),
  };
}
