import { isEqual } from "es-toolkit";

import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  HOUR_MS,
  listDates,
} from "../date/calendar-date";
import { type Instant, toInstant, toWallClock, type WallClock } from "../date/time-zone";
import { shiftRule } from "../repeat/build-rule";
import type { RepeatRule } from "../repeat/rule";

import type { EventDraft, EventSpan } from "./event";
import { alignRuleToSpan } from "./occurrences";
import { getSpanDates, getSpanStart, moveSpanToDate } from "./span";

const DEFAULT_EVENT_DURATION_MS = HOUR_MS;

export function createTimedSpan(startAt: Instant, timeZone: string): EventSpan {
  return { allDay: false, startAt, endAt: startAt + DEFAULT_EVENT_DURATION_MS, timeZone };
}

export function getSpanEnd(span: EventSpan): WallClock {
  return span.allDay
    ? { date: span.endDate, time: "00:00" }
    : toWallClock(span.endAt, span.timeZone);
}

/** The end follows the start, so that the event keeps its length. */
export function changeSpanStart(span: EventSpan, start: WallClock): EventSpan {
  const movedSpan = moveSpanToDate(span, start.date);
  if (movedSpan.allDay) return movedSpan;
  const startAt = toInstant(start, movedSpan.timeZone);
  return { ...movedSpan, startAt, endAt: movedSpan.endAt + startAt - movedSpan.startAt };
}

export function changeSpanEnd(span: EventSpan, end: WallClock): EventSpan {
  return span.allDay
    ? { ...span, endDate: end.date }
    : { ...span, endAt: toInstant(end, span.timeZone) };
}

export function toggleAllDay(span: EventSpan, timeZone: string): EventSpan {
  if (span.allDay) {
    const startAt = toInstant({ date: span.startDate, time: "09:00" }, timeZone);
    return changeSpanEnd(createTimedSpan(startAt, timeZone), { date: span.endDate, time: "10:00" });
  }
  const { firstDate, lastDate } = getSpanDates(span, span.timeZone);
  return { allDay: true, startDate: firstDate, endDate: lastDate };
}

/** Keeps a moved day in the week of the other days, which matters when weeks are skipped. */
function followWeekStart(weekStart: number, fromDate: CalendarDate, toDate: CalendarDate): number {
  if (getWeekStart(fromDate, weekStart) === getWeekStart(toDate, weekStart)) return weekStart;
  return getWeekday(toDate < fromDate ? toDate : addCalendarDays(toDate, 1));
}

/** Of several weekdays, only that of the moved occurrence changes, and only to one not in use. */
function moveRuleDay(rule: RepeatRule, fromDate: CalendarDate, toDate: CalendarDate): RepeatRule {
  if (rule.freq !== "weekly" || rule.weekdays.length === 1)
    return shiftRule(rule, fromDate, toDate);
  const toWeekday = getWeekday(toDate);
  if (rule.weekdays.includes(toWeekday)) return rule;
  const weekdays = rule.weekdays.map((weekday) =>
    weekday === getWeekday(fromDate) ? toWeekday : weekday,
  );
  return {
    ...rule,
    weekdays: weekdays.sort(),
    weekStart: followWeekStart(rule.weekStart, fromDate, toDate),
  };
}

/**
 * False if no rule can describe the series after the move: `toDate` is on another of its weekdays,
 * or it skips weeks and its days would no longer fit in one.
 */
export function canSeriesFollowMove(
  rule: RepeatRule | null,
  fromDate: CalendarDate,
  toDate: CalendarDate,
): boolean {
  const toWeekday = getWeekday(toDate);
  if (rule?.freq !== "weekly" || toWeekday === getWeekday(fromDate)) return true;
  if (rule.weekdays.includes(toWeekday)) return false;
  if (rule.intervalWeeks === 1) return true;

  const firstDate = getWeekStart(fromDate, rule.weekStart);
  return listDates({ firstDate, lastDate: addCalendarDays(firstDate, 6) })
    .filter((date) => date !== fromDate && rule.weekdays.includes(getWeekday(date)))
    .every((date) => Math.abs(countDaysBetween(date, toDate)) < 7);
}

/** The rule follows the span: moving a Monday class to Tuesday makes it repeat on Tuesdays. */
export function rescheduleDraft(
  { span: previousSpan, rule }: EventDraft,
  span: EventSpan,
): Pick<EventDraft, "span" | "rule"> {
  const shiftedRule =
    rule && moveRuleDay(rule, getSpanStart(previousSpan).date, getSpanStart(span).date);
  return { span, rule: shiftedRule && alignRuleToSpan(shiftedRule, span) };
}

/** Whether the rule of `draft` differs from that of `saved` by more than following the span. */
export function isRuleEdited(saved: EventDraft, draft: EventDraft): boolean {
  return !isEqual(draft.rule, rescheduleDraft(saved, draft.span).rule);
}
