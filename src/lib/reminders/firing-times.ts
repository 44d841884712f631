import { addCalendarDays, type CalendarDate, HOUR_MS, MINUTE_MS } from "../date/calendar-date";
import { type Instant, toInstant, toWallClock, type WallClock } from "../date/time-zone";
import type { EventSpan } from "../events/event";
import type { EventSchedule } from "../events/occurrences";
import { getSpanStart, moveSpanToDate } from "../events/span";
import { iterateOccurrences } from "../repeat/occurrences";
import type { RepeatRule } from "../repeat/rule";
import type { TaskDue } from "../tasks/task";

import { MINUTES_PER_DAY, type ReminderTiming } from "./reminder";

/** A relative reminder on an all-day item counts from this time. */
export const ALL_DAY_REMINDER_TIME = "09:00";

/** What a relative reminder counts from: an event's schedule, or a task's due date as one. */
export type ReminderAnchor = EventSchedule;

export type FiringTime = {
  fireAt: Instant;
  /** The occurrence that the firing belongs to. */
  date: CalendarDate;
};

export function getTaskAnchor(
  { dueAt, dueDate }: TaskDue,
  timeZone: string,
): ReminderAnchor | null {
  const schedule = { rule: null, excludedDates: [] };
  if (dueAt !== null)
    return { ...schedule, span: { allDay: false, startAt: dueAt, endAt: dueAt, timeZone } };
  return dueDate === null
    ? null
    : { ...schedule, span: { allDay: true, startDate: dueDate, endDate: dueDate } };
}

/** Whole days of the offset are calendar days, so "1 day before" keeps the time of day. */
function applyOffset(span: EventSpan, offsetMinutes: number, deviceTimeZone: string): Instant {
  const date = addCalendarDays(
    getSpanStart(span).date,
    -Math.trunc(offsetMinutes / MINUTES_PER_DAY),
  );
  const movedSpan = moveSpanToDate(span, date);
  const startAt = movedSpan.allDay
    ? toInstant({ date, time: ALL_DAY_REMINDER_TIME }, deviceTimeZone)
    : movedSpan.startAt;
  return startAt - (offsetMinutes % MINUTES_PER_DAY) * MINUTE_MS;
}

/** A moved firing replaces those on its old date, its new date and any that it was postponed past. */
function isReplacedByMove({ movedFiring }: RepeatRule, date: CalendarDate): boolean {
  if (!movedFiring) return false;
  const { originalDate, date: newDate } = movedFiring;
  return date === originalDate || date === newDate || (date > originalDate && date < newDate);
}

function* iterateRuleFirings(rule: RepeatRule, firstDate: CalendarDate): Generator<WallClock> {
  const { movedFiring, time } = rule;
  // The date after an "after completion" occurrence is unknown until the task is completed.
  const knownRule = rule.afterCompletion ? { ...rule, count: 1 } : rule;
  let pendingFiring = movedFiring;
  for (const date of iterateOccurrences(knownRule, firstDate)) {
    if (pendingFiring && pendingFiring.date <= date) {
      yield pendingFiring;
      pendingFiring = undefined;
    }
    if (!isReplacedByMove(rule, date)) yield { date, time };
  }
  if (pendingFiring) yield pendingFiring;
}

/** Yields every firing from `firstDate` on, and possibly a few earlier ones. */
function* iterateCandidates(
  { fireAt, offsetMinutes, rule }: ReminderTiming,
  anchor: ReminderAnchor | null,
  firstDate: CalendarDate,
  timeZone: string,
): Generator<FiringTime> {
  if (fireAt !== null) {
    yield { fireAt, date: toWallClock(fireAt, timeZone).date };
  } else if (rule) {
    for (const wallClock of iterateRuleFirings(rule, firstDate)) {
      yield { fireAt: toInstant(wallClock, timeZone), date: wallClock.date };
    }
  } else if (offsetMinutes !== null && anchor) {
    // The margin covers the anchor's zone being up to two dates behind the device's.
    const firstAnchorDate = addCalendarDays(
      firstDate,
      Math.floor(offsetMinutes / MINUTES_PER_DAY) - 2,
    );
    const dates = anchor.rule
      ? iterateOccurrences(anchor.rule, firstAnchorDate)
      : [getSpanStart(anchor.span).date];
    for (const date of dates) {
      if (anchor.rule && anchor.excludedDates.includes(date)) continue;
      yield {
        fireAt: applyOffset(moveSpanToDate(anchor.span, date), offsetMinutes, timeZone),
        date,
      };
    }
  }
}

/** Yields the firings later than `after`, in ascending order. `timeZone` is the device's. */
export function* iterateFiringTimes(
  timing: ReminderTiming,
  anchor: ReminderAnchor | null,
  after: Instant,
  timeZone: string,
): Generator<FiringTime, undefined> {
  // A skipped time late on the previous date fires after midnight.
  const firstDate = toWallClock(after - HOUR_MS, timeZone).date;
  for (const candidate of iterateCandidates(timing, anchor, firstDate, timeZone)) {
    if (candidate.fireAt > after) yield candidate;
  }
}
