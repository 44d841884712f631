import { DAY_MS, getWeekStart, toEpochDay } from "../date/calendar-date";

import { LAST_ORDINAL } from "./ordinal";
import type { RepeatRule, RuleOf } from "./rule";

/**
 * A rule's pattern as an ascending, randomly accessible sequence of epoch days. It ignores the
 * rule's end, and its first period can hold days before `startDate`.
 */
export type Sequence = {
  getDay(index: number): number;
  /** The first index of the period that contains `epochDay`. */
  getPeriodStartIndex(epochDay: number): number;
};

/** Months since January of year 0. */
function toMonthIndex(epochDay: number): number {
  const date = new Date(epochDay * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

function getMonthFirstDay(monthIndex: number): number {
  return Date.UTC(Math.floor(monthIndex / 12), monthIndex % 12) / DAY_MS;
}

function getClampedMonthDay(monthIndex: number, monthDay: number): number {
  return Math.min(getMonthFirstDay(monthIndex) + monthDay, getMonthFirstDay(monthIndex + 1)) - 1;
}

function getOrdinalWeekday(monthIndex: number, { ordinal, weekday }: RuleOf<"monthlyWeekday">) {
  const earliestDay =
    ordinal === LAST_ORDINAL
      ? getMonthFirstDay(monthIndex + 1) - 7
      : getMonthFirstDay(monthIndex) + (ordinal - 1) * 7;
  return earliestDay + ((weekday - new Date(earliestDay * DAY_MS).getUTCDay() + 7) % 7);
}

function createDaySequence(startDay: number, intervalDays: number): Sequence {
  return {
    getDay: (index) => startDay + index * intervalDays,
    getPeriodStartIndex: (epochDay) => Math.floor((epochDay - startDay) / intervalDays),
  };
}

function createWeekSequence(rule: RuleOf<"weekly">): Sequence {
  const firstWeekStart = toEpochDay(getWeekStart(rule.startDate, rule.weekStart));
  const weeks = createDaySequence(firstWeekStart, rule.intervalWeeks * 7);
  const dayOffsets = rule.weekdays.map((weekday) => (weekday - rule.weekStart + 7) % 7).sort();
  const daysPerWeek = dayOffsets.length;
  return {
    getDay: (index) =>
      weeks.getDay(Math.floor(index / daysPerWeek)) + (dayOffsets[index % daysPerWeek] ?? 0),
    getPeriodStartIndex: (epochDay) => weeks.getPeriodStartIndex(epochDay) * daysPerWeek,
  };
}

function createMonthSequence(
  firstMonthIndex: number,
  intervalMonths: number,
  getDayInMonth: (monthIndex: number) => number,
): Sequence {
  return {
    getDay: (index) => getDayInMonth(firstMonthIndex + index * intervalMonths),
    getPeriodStartIndex: (epochDay) =>
      Math.floor((toMonthIndex(epochDay) - firstMonthIndex) / intervalMonths),
  };
}

export function createSequence(rule: RepeatRule): Sequence {
  const startDay = toEpochDay(rule.startDate);
  const startMonthIndex = toMonthIndex(startDay);
  switch (rule.freq) {
    case "daily":
      return createDaySequence(startDay, 1);
    case "interval":
      return createDaySequence(startDay, rule.intervalDays);
    case "weekly":
      return createWeekSequence(rule);
    case "monthly":
      return createMonthSequence(startMonthIndex, rule.intervalMonths, (monthIndex) =>
        getClampedMonthDay(monthIndex, rule.monthDay),
      );
    case "monthlyWeekday":
      return createMonthSequence(startMonthIndex, rule.intervalMonths, (monthIndex) =>
        getOrdinalWeekday(monthIndex, rule),
      );
    case "yearly": {
      const firstMonthIndex = Math.floor(startMonthIndex / 12) * 12 + rule.month - 1;
      return createMonthSequence(firstMonthIndex, rule.intervalYears * 12, (monthIndex) =>
        getClampedMonthDay(monthIndex, rule.monthDay),
      );
    }
  }
}
