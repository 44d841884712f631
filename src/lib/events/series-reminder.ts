import { isEqual, minBy } from "es-toolkit";

import { takeItems } from "../collections/take-items";
import { getLaterDate, MINUTE_MS } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import { getDayEnd, getDayStart, type Instant } from "../date/time-zone";
import { iterateFiringTimes } from "../reminders/firing-times";
import {
  createReminderDraft,
  type ReminderDraft,
  reminderDraftSchema,
  type ReminderTiming,
} from "../reminders/reminder";
import { removeRuleEnd } from "../repeat/build-rule";
import { findLastOccurrence, getEndDate } from "../repeat/occurrences";

import type { EventDraft } from "./event";

/** Enough firings to tell any two patterns apart. */
const COMPARED_FIRING_COUNT = 30;

/**
 * Converts a reminder that repeats in step with its event to a relative one, which follows moved
 * and cancelled occurrences. Any other reminder is returned as it is.
 */
export function attachReminderToSeries(
  reminder: ReminderDraft,
  { span, rule }: Pick<EventDraft, "span" | "rule">,
  { timeZone }: TimeContext,
): ReminderDraft {
  if (!rule || !reminder.rule) return reminder;

  const anchor = { span, rule: removeRuleEnd(rule), excludedDates: [] };
  function listInstants(timing: Partial<ReminderTiming>, after: Instant) {
    const firingTimes = iterateFiringTimes(
      createReminderDraft(reminder.id, timing),
      anchor,
      after,
      timeZone,
    );
    return takeItems(firingTimes, COMPARED_FIRING_COUNT).map(({ fireAt }) => fireAt);
  }

  // Once both rules have begun, the event's second start has a firing on either side.
  const bothBegunAt = getDayStart(getLaterDate(rule.startDate, reminder.rule.startDate), timeZone);
  const firings = listInstants({ rule: removeRuleEnd(reminder.rule) }, bothBegunAt);
  const [, startAt] = listInstants({ offsetMinutes: 0 }, bothBegunAt);
  if (startAt === undefined) return reminder;
  const offsets = firings.map((fireAt) => (startAt - fireAt) / MINUTE_MS);
  const offsetMinutes = minBy(offsets, Math.abs) ?? 0;
  if (!isEqual(firings, listInstants({ offsetMinutes }, bothBegunAt))) return reminder;

  const lastDate = findLastOccurrence(reminder.rule) ?? reminder.rule.startDate;
  const relative = { ...reminder, rule: null, offsetMinutes };
  const [laterFiring] = iterateFiringTimes(
    relative,
    { ...anchor, rule },
    getDayEnd(lastDate, timeZone),
    timeZone,
  );
  const endsEarlier = getEndDate(reminder.rule) !== null && laterFiring !== undefined;
  return endsEarlier ? reminder : (reminderDraftSchema.safeParse(relative).data ?? reminder);
}
