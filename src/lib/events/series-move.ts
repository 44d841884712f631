import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  countDaysBetween,
  getEarlierDate,
  getMonthRange,
  getWeekday,
  splitDate,
} from "../date/calendar-date";
import { findOccurrenceOnOrAfter } from "../repeat/occurrences";
import type { RepeatRule } from "../repeat/rule";

/** Maps each occurrence to its new date, given that the one on `fromDate` has moved to `toDate`. */
function createOccurrenceShift(newRule: RepeatRule, fromDate: CalendarDate, toDate: CalendarDate) {
  const countMonths = (date: CalendarDate) => splitDate(date).year * 12 + splitDate(date).month;
  const hasFixedPeriod = ["daily", "interval", "weekly"].includes(newRule.freq);

  return (date: CalendarDate): CalendarDate => {
    if (hasFixedPeriod || fromDate === toDate)
      return addCalendarDays(date, countDaysBetween(fromDate, toDate));
    const startDate = addCalendarMonths(
      getMonthRange(date).firstDate,
      countMonths(toDate) - countMonths(fromDate),
    );
    return findOccurrenceOnOrAfter({ ...newRule, startDate, untilDate: null }, startDate) ?? date;
  };
}

/** Like `createOccurrenceShift`, for a move that leaves the other days of `weekdays` alone. */
function createWeekdayShift(weekdays: number[], fromDate: CalendarDate, toDate: CalendarDate) {
  const replacesWeekday = !weekdays.includes(getWeekday(toDate));
  return (date: CalendarDate): CalendarDate => {
    const isMoved = replacesWeekday ? getWeekday(date) === getWeekday(fromDate) : date === fromDate;
    return isMoved ? addCalendarDays(date, countDaysBetween(fromDate, toDate)) : date;
  };
}

/** The series' new start, and the function that maps each of its dates. */
export function resolveSeriesMove(
  rule: RepeatRule,
  newRule: RepeatRule,
  fromDate: CalendarDate,
  toDate: CalendarDate,
) {
  if (
    rule.freq !== "weekly" ||
    rule.weekdays.length === 1 ||
    getWeekday(fromDate) === getWeekday(toDate)
  ) {
    const shiftDate = createOccurrenceShift(newRule, fromDate, toDate);
    return { shiftDate, startDate: shiftDate(rule.startDate) };
  }
  const shiftDate = createWeekdayShift(rule.weekdays, fromDate, toDate);
  const startDate = shiftDate(rule.startDate);
  const secondDate = findOccurrenceOnOrAfter(rule, addCalendarDays(rule.startDate, 1));
  // A replaced weekday can overtake another one, which then starts the series.
  if (!secondDate || rule.weekdays.includes(getWeekday(toDate))) return { shiftDate, startDate };
  return { shiftDate, startDate: getEarlierDate(startDate, shiftDate(secondDate)) };
}
