import { takeItems } from "../collections/take-items";
import { getEarlierDate } from "../date/calendar-date";
import { getNextFullHour, type TimeContext } from "../date/time-context";
import { type Instant, toInstant, toWallClock, type WallClock } from "../date/time-zone";
import { followHabitWeekdays } from "../habits/schedule";
import { buildRule, createEndlessSeries } from "../repeat/build-rule";
import { startRuleOn } from "../repeat/occurrences";
import type { RepeatRule } from "../repeat/rule";

import type { ReminderSubject } from "./describe-reminder";
import { ALL_DAY_REMINDER_TIME, iterateFiringTimes } from "./firing-times";
import {
  createReminderDraft,
  MINUTES_PER_DAY,
  type ReminderDraft,
  type ReminderTiming,
} from "./reminder";

/** Holds a value for each kind of reminder, so that switching kinds loses nothing. */
export type ReminderForm = {
  kind: "once" | "repeat";
  /** Null selects `wallClock`. */
  offsetMinutes: number | null;
  wallClock: WallClock;
  rule: RepeatRule;
  enabled: boolean;
};

export function listOffsetPresets({ anchor }: ReminderSubject): number[] {
  if (!anchor) return [];
  return anchor.span.allDay
    ? [0, MINUTES_PER_DAY, 7 * MINUTES_PER_DAY]
    : [0, 10, 60, MINUTES_PER_DAY];
}

export function listNextFiringInstants(
  timing: ReminderTiming,
  { anchor = null }: ReminderSubject,
  limit: number,
  { now, timeZone }: TimeContext,
): Instant[] {
  const firingTimes = takeItems(iterateFiringTimes(timing, anchor, now, timeZone), limit);
  return firingTimes.map(({ fireAt }) => fireAt);
}

function getDefaultRuleStart(
  { anchor }: ReminderSubject,
  { today, timeZone }: TimeContext,
): WallClock {
  if (!anchor) return { date: today, time: ALL_DAY_REMINDER_TIME };
  const { span } = anchor;
  return span.allDay
    ? { date: span.startDate, time: ALL_DAY_REMINDER_TIME }
    : toWallClock(span.startAt, timeZone);
}

/** An edited pattern counts from the start date, so that must be the task's current occurrence. */
function getEditableRule(rule: RepeatRule, subject: ReminderSubject, timeContext: TimeContext) {
  if (!subject.continuesSeries) return rule;
  const dueDate = getDefaultRuleStart(subject, timeContext).date;
  const date = getEarlierDate(dueDate, rule.movedFiring?.originalDate ?? dueDate);
  return startRuleOn(rule, date) ?? rule;
}

export function createReminderForm(
  reminder: ReminderDraft | undefined,
  subject: ReminderSubject,
  canRepeat: boolean,
  timeContext: TimeContext,
): ReminderForm {
  const wallClock = getNextFullHour(timeContext);
  const rule = buildRule("daily", createEndlessSeries(getDefaultRuleStart(subject, timeContext)));
  if (reminder) {
    return {
      kind: reminder.rule ? "repeat" : "once",
      offsetMinutes: reminder.offsetMinutes,
      wallClock:
        reminder.fireAt === null ? wallClock : toWallClock(reminder.fireAt, timeContext.timeZone),
      rule: reminder.rule ? getEditableRule(reminder.rule, subject, timeContext) : rule,
      enabled: reminder.enabled,
    };
  }

  const isAnchorAhead =
    listNextFiringInstants({ fireAt: null, offsetMinutes: 0, rule: null }, subject, 1, timeContext)
      .length > 0;
  const kind = subject.type === "habit" && canRepeat ? "repeat" : "once";
  return { kind, offsetMinutes: isAnchorAhead ? 0 : null, wallClock, rule, enabled: true };
}

function getFormTiming({ kind, offsetMinutes, wallClock, rule }: ReminderForm, timeZone: string) {
  if (kind === "repeat") return { rule };
  return offsetMinutes === null ? { fireAt: toInstant(wallClock, timeZone) } : { offsetMinutes };
}

export function toReminderDraft(
  id: string,
  form: ReminderForm,
  { habitWeekdays }: ReminderSubject,
  timeZone: string,
): ReminderDraft {
  const draft = {
    ...createReminderDraft(id, getFormTiming(form, timeZone)),
    enabled: form.enabled,
  };
  return habitWeekdays?.length ? followHabitWeekdays(draft, habitWeekdays) : draft;
}
