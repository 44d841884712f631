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
  splitDate,
} from "../date/calendar-date";
import { removeRuleEnd } from "../repeat/build-rule";
import {
  findLastOccurrence,
  findOccurrenceOnOrAfter,
  listOccurrences,
} from "../repeat/occurrences";
import type { RepeatRule, RuleOf } from "../repeat/rule";

/** Maps each occurrence to its new date, given that the one on `fromDate` has moved to `toDate`. */
export function createOccurrenceShift(
  newRule: RepeatRule,
  fromDate: CalendarDate,
  toDate: CalendarDate,
) {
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

type OccurrenceMove = { fromDate: CalendarDate; toDate: CalendarDate };

type SeriesMove = {
  startDate: CalendarDate;
  /** Dates that the new start or end brings into the series, although no occurrence moved there. */
  surplusDates: CalendarDate[];
  shiftDate(date: CalendarDate): CalendarDate;
  shiftUntilDate(untilDate: CalendarDate): CalendarDate;
};

/** Moves the occurrences on the weekday of `fromDate`, and leaves the rule's other days alone. */
function resolveWeekdayMove(
  rule: RuleOf<"weekly">,
  newRule: RepeatRule,
  { fromDate, toDate }: OccurrenceMove,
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

  const unshiftDate = (date: CalendarDate) =>
    getWeekday(date) === getWeekday(toDate) ? addCalendarDays(date, -dayCount) : date;
  const listDatesAround = (date: CalendarDate) =>
    listOccurrences(
      { ...removeRuleEnd(newRule), startDate },
      {
        firstDate: addCalendarDays(date, -Math.abs(dayCount)),
        lastDate: addCalendarDays(date, Math.max(0, dayCount)),
      },
    );
  const surplusDates = listDatesAround(rule.startDate).filter(
    (date) => unshiftDate(date) < rule.startDate,
  );
  const { untilDate } = rule;
  if (!untilDate) return { startDate, surplusDates, shiftDate, shiftUntilDate };

  // Occurrences can move across `untilDate`, and the rule must neither lose nor gain one.
  const lastDate = findLastOccurrence(rule) ?? fromDate;
  const lastWeek = { firstDate: addCalendarDays(lastDate, -6), lastDate };
  const movedLastDate = listOccurrences(rule, lastWeek).map(shiftDate).reduce(getLaterDate, toDate);
  const laterDates = listDatesAround(untilDate).filter((date) => unshiftDate(date) > untilDate);
  const keepsUntilDate = movedLastDate <= untilDate && laterDates.every((date) => date > untilDate);
  return {
    startDate,
    surplusDates: [...surplusDates, ...laterDates.filter((date) => date < movedLastDate)],
    shiftDate,
    shiftUntilDate: () => (keepsUntilDate ? untilDate : movedLastDate),
  };
}

/** How a series changes when its occurrence on `fromDate` moves to `toDate`. */
export function resolveSeriesMove(
  rule: RepeatRule,
  newRule: RepeatRule,
  move: OccurrenceMove,
): SeriesMove {
  const { fromDate, toDate } = move;
  if (
    rule.freq === "weekly" &&
    rule.weekdays.length > 1 &&
    getWeekday(fromDate) !== getWeekday(toDate)
  )
    return resolveWeekdayMove(rule, newRule, move);

  const shiftDate = createOccurrenceShift(newRule, fromDate, toDate);

  /** The end stays between the last occurrence and the one that would follow it. */
  function shiftUntilDate(untilDate: CalendarDate): CalendarDate {
    const shiftedDate = getLaterDate(
      addCalendarDays(untilDate, countDaysBetween(fromDate, toDate)),
      shiftDate(findLastOccurrence(rule) ?? fromDate),
    );
    const nextDate = findOccurrenceOnOrAfter(removeRuleEnd(rule), addCalendarDays(untilDate, 1));
    return nextDate
      ? getEarlierDate(shiftedDate, addCalendarDays(shiftDate(nextDate), -1))
      : shiftedDate;
  }

  return { startDate: shiftDate(rule.startDate), surplusDates: [], shiftDate, shiftUntilDate };
}
