import { isEqual, minBy } from "es-toolkit";

import { MINUTE_MS } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import {
  createReminderDraft,
  type ReminderDraft,
  type ReminderTiming,
} from "../reminders/reminder";
import { listNextFiringInstants } from "../reminders/reminder-form";
import { removeRuleEnd } from "../repeat/build-rule";
import type { RepeatRule } from "../repeat/rule";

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
  timeContext: TimeContext,
): ReminderDraft {
  if (!rule || !reminder.rule) return reminder;

  function listInstants(timing: Partial<ReminderTiming>, eventRule: RepeatRule) {
    return listNextFiringInstants(
      createReminderDraft(reminder.id, timing),
      { type: "event", anchor: { span, rule: eventRule, excludedDates: [] } },
      COMPARED_FIRING_COUNT,
      timeContext,
    );
  }

  const endlessRule = removeRuleEnd(rule);
  const firings = listInstants({ rule: removeRuleEnd(reminder.rule) }, endlessRule);
  const [firstFiring = Infinity] = firings;
  const nearestStart = minBy(listInstants({ offsetMinutes: 0 }, endlessRule), (startAt) =>
    Math.abs(startAt - firstFiring),
  );
  if (firings.length === 0 || nearestStart === undefined) return reminder;

  const offsetMinutes = (nearestStart - firstFiring) / MINUTE_MS;
  const isInStep = isEqual(firings, listInstants({ offsetMinutes }, endlessRule));
  const endsEarlier =
    listInstants({ rule: reminder.rule }, rule).length <
    listInstants({ offsetMinutes }, rule).length;
  return isInStep && !endsEarlier ? { ...reminder, rule: null, offsetMinutes } : reminder;
}
