import { uniqBy } from "es-toolkit";

import { addCalendarDays, type CalendarDate } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import type { WallClock } from "../date/time-zone";
import { ALL_DAY_REMINDER_TIME } from "../reminders/firing-times";
import { buildRule, changeInterval, createEndlessSeries } from "../repeat/build-rule";
import { findOccurrenceOnOrAfter } from "../repeat/occurrences";
import { type RepeatRule, repeatRuleSchema } from "../repeat/rule";
import { createDue, isPastDue } from "../tasks/due";
import type { TaskDue } from "../tasks/task";

import { isSchedulePhrase, listValues, type Phrase, removePhrases, scanPhrases } from "./phrases";
import type { RepeatValue } from "./repeat-phrase";
import { resolveTime } from "./time-phrase";

/** With a `rule`, `due` is its first occurrence. `due` is all-day unless a time was given. */
export type Schedule = { due: TaskDue; rule: RepeatRule | null };

/**
 * Builds the rule that starts on its first occurrence from `earliestDate` on. `anchor` supplies the
 * fields that `repeat` leaves open. Returns null if the rule ends before it starts.
 */
function resolveRule(
  repeat: RepeatValue,
  anchor: WallClock,
  earliestDate: CalendarDate,
  weekStart: number,
): RepeatRule | null {
  const defaults = buildRule(repeat.freq, createEndlessSeries(anchor), weekStart);
  const rule = repeatRuleSchema.parse({ ...defaults, ...repeat });
  const startDate = findOccurrenceOnOrAfter(rule, earliestDate);
  return startDate ? changeInterval({ ...rule, startDate }, repeat.interval ?? 1) : null;
}

/** Combines `phrases`, at most one of each kind. Returns null if they give no due date. */
export function resolveSchedule(phrases: Phrase[], timeContext: TimeContext): Schedule | null {
  const { today, timeZone, firstWeekday } = timeContext;
  const [day] = listValues(phrases, "date");
  const [clockTime] = listValues(phrases, "time");
  const [repeat] = listValues(phrases, "repeat");
  const [repeatEnd] = listValues(phrases, "repeatEnd");
  if (!day && !clockTime && !repeat) return null;

  const impliedTime = day?.impliedTime ?? repeat?.impliedTime;
  const time = clockTime ? resolveTime(clockTime, impliedTime) : (impliedTime ?? null);
  const anchorDate = day?.date ?? today;
  const hasPassed = isPastDue(createDue(anchorDate, time, timeZone), timeContext);
  const date = hasPassed && !day ? addCalendarDays(today, 1) : anchorDate;

  if (repeat) {
    const anchor = { date: anchorDate, time: time ?? ALL_DAY_REMINDER_TIME };
    const rule = resolveRule({ ...repeat, ...repeatEnd }, anchor, date, firstWeekday);
    return rule && { due: createDue(rule.startDate, time, timeZone), rule };
  }
  if (day?.instant && !clockTime) return { due: { dueAt: day.instant, dueDate: null }, rule: null };
  // "Tonight" typed late in the evening is due today, not overdue.
  return { due: createDue(date, hasPassed && !clockTime ? null : time, timeZone), rule: null };
}

/** Parses text that is only a date, a time, a repeat or a mix. Returns null if any of it is not. */
export function parseSchedulePhrase(text: string, timeContext: TimeContext): Schedule | null {
  const candidates = scanPhrases(text, { timeContext, labels: [], members: [] });
  const phrases = uniqBy(candidates.filter(isSchedulePhrase), ({ kind }) => kind);
  if (removePhrases(text, phrases) !== "") return null;

  const schedule = resolveSchedule(phrases, timeContext);
  const hasUnusedEnd = !schedule?.rule && phrases.some(({ kind }) => kind === "repeatEnd");
  return hasUnusedEnd ? null : schedule;
}
