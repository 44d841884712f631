import { minBy } from "es-toolkit";

import { takeItems } from "../collections/take-items";
import type { CalendarDate } from "../date/calendar-date";
import { getDayEnd, type Instant } from "../date/time-zone";
import { getSpanStart } from "../events/span";

import { type FiringTime, iterateFiringTimes, type ReminderAnchor } from "./firing-times";
import type { Reminder } from "./reminder";

/** An enabled reminder whose target is not completed, archived or deleted. */
export type ActiveReminder = Omit<Reminder, "enabled"> & {
  /** Null for a diary reminder. */
  targetTitle: string | null;
  anchor: ReminderAnchor | null;
  hasOpenSubtasks: boolean;
  /** Recent days on which a habit is checked or skipped. */
  checkedDates: CalendarDate[];
  snooze: FiringTime | null;
};

export type Firing = FiringTime & { reminder: ActiveReminder };

/** Whether the occurrence on `date` is a habit day that is checked, or a cancelled event. */
export function isOccurrenceClosed(
  { checkedDates, anchor, offsetMinutes }: ActiveReminder,
  date: CalendarDate,
) {
  return (
    checkedDates.includes(date) ||
    (offsetMinutes !== null && anchor !== null && anchor.excludedDates.includes(date))
  );
}

/** Whether the task has moved past its silenced occurrence on `date`. */
export function isOccurrenceSkipped(
  { targetType, silentThrough, anchor }: ActiveReminder,
  date: CalendarDate,
): boolean {
  if (targetType !== "task" || !silentThrough || !anchor) return false;
  return date <= silentThrough && date < getSpanStart(anchor.span).date;
}

/** The reminder's first firing later than `after`, leaving out its snooze. */
export function findRegularFiring(
  reminder: ActiveReminder,
  after: Instant,
  timeZone: string,
): Firing | null {
  const silentUntil = reminder.silentThrough
    ? getDayEnd(reminder.silentThrough, timeZone) - 1
    : after;
  for (const firingTime of iterateFiringTimes(
    reminder,
    reminder.anchor,
    Math.max(after, silentUntil),
    timeZone,
  )) {
    if (!isOccurrenceClosed(reminder, firingTime.date)) return { ...firingTime, reminder };
  }
  return null;
}

function findNextFiring(reminder: ActiveReminder, after: Instant, timeZone: string): Firing | null {
  const { snooze } = reminder;
  const firing = findRegularFiring(reminder, after, timeZone);
  const isSnoozeNext =
    snooze && snooze.fireAt > after && snooze.fireAt < (firing?.fireAt ?? Infinity);
  return isSnoozeNext ? { ...snooze, reminder } : firing;
}

/** Yields the firings later than `after` in ascending order. A target fires at most once per instant. */
export function* iterateFirings(
  reminders: ActiveReminder[],
  after: Instant,
  timeZone: string,
): Generator<Firing, undefined> {
  const candidates = reminders.flatMap(
    (reminder) => findNextFiring(reminder, after, timeZone) ?? [],
  );
  const yieldedKeys = new Set<string>();

  while (true) {
    const firing = minBy(candidates, (candidate) => candidate.fireAt);
    if (!firing) return;

    const key = `${firing.reminder.targetId} ${firing.fireAt}`;
    if (!yieldedKeys.has(key)) yield firing;
    yieldedKeys.add(key);

    const nextFiring = findNextFiring(firing.reminder, firing.fireAt, timeZone);
    candidates.splice(candidates.indexOf(firing), 1, ...(nextFiring ? [nextFiring] : []));
  }
}

export function listEarliestFirings(
  reminders: ActiveReminder[],
  after: Instant,
  timeZone: string,
  limit: number,
): Firing[] {
  return takeItems(iterateFirings(reminders, after, timeZone), limit);
}
