import { identity } from "es-toolkit";

import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  getWeekday,
  listDates,
  splitDate,
} from "../date/calendar-date";
import {
  findLastOccurrence,
  findOccurrenceOnOrAfter,
  listOccurrences,
} from "../repeat/occurrences";
import type { RepeatRule, RuleOf } from "../repeat/rule";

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

type SeriesMove = {
  startDate: CalendarDate;
  /** Dates that the new start brings into the series, although no occurrence moved there. */
  surplusDates: CalendarDate[];
  shiftDate(date: CalendarDate): CalendarDate;
  shiftUntilDate(untilDate: CalendarDate): CalendarDate;
};

/** Moves the occurrences on the weekday of `fromDate`, and leaves the rule's other days alone. */
function resolveWeekdayMove(
  rule: RuleOf<"weekly">,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): SeriesMove {
  const shiftUntilDate = (untilDate: CalendarDate) => getLaterDate(untilDate, toDate);
  if (rule.weekdays.includes(getWeekday(toDate))) {
    const startDate = fromDate === rule.startDate ? toDate : rule.startDate;
    return { startDate, surplusDates: [], shiftDate: identity, shiftUntilDate };
  }

  const dayCount = countDaysBetween(fromDate, toDate);
  const isMoved = (date: CalendarDate) => getWeekday(date) === getWeekday(fromDate);
  const shiftDate = (date: CalendarDate) =>
    isMoved(date) ? addCalendarDays(date, dayCount) : date;
  // The moved weekday can overtake the others, in either direction.
  const firstWeek = { firstDate: rule.startDate, lastDate: addCalendarDays(rule.startDate, 6) };
  const startDate = listOccurrences(rule, firstWeek).map(shiftDate).reduce(getEarlierDate, toDate);
  const surplusDates = listDates({
    firstDate: startDate,
    lastDate: addCalendarDays(rule.startDate, -1),
  }).filter((date) => rule.weekdays.includes(getWeekday(date)) && !isMoved(date));
  return { startDate, surplusDates, shiftDate, shiftUntilDate };
}

/** How a series changes when its occurrence on `fromDate` moves to `toDate`. */
export function resolveSeriesMove(
  rule: RepeatRule,
  newRule: RepeatRule,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): SeriesMove {
  if (
    rule.freq === "weekly" &&
    rule.weekdays.length > 1 &&
    getWeekday(fromDate) !== getWeekday(toDate)
  )
    return resolveWeekdayMove(rule, fromDate, toDate);

  const shiftDate = createOccurrenceShift(newRule, fromDate, toDate);
  const shiftUntilDate = (untilDate: CalendarDate) =>
    getLaterDate(
      addCalendarDays(untilDate, countDaysBetween(fromDate, toDate)),
      shiftDate(findLastOccurrence(rule) ?? fromDate),
    );
  return { startDate: shiftDate(rule.startDate), surplusDates: [], shiftDate, shiftUntilDate };
}
