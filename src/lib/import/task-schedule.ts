import { t } from "@lingui/core/macro";

import type { TimeContext } from "../date/time-context";
import { toWallClock } from "../date/time-zone";
import { parseRrule } from "../icalendar/parse-rrule";
import { ALL_DAY_REMINDER_TIME } from "../reminders/firing-times";
import { shiftRule } from "../repeat/build-rule";
import type { TaskDue } from "../tasks/task";

import { formatDetail } from "./details";
import { listWarnings } from "./warnings";

export const NO_DUE: TaskDue = { dueAt: null, dueDate: null };

/** `rruleText` is in `sourceZone`, whereas a repeating task follows the device's wall clock. */
export function readTaskRule(
  rruleText: string,
  { dueAt, dueDate }: TaskDue,
  sourceZone: string,
  { today, timeZone }: TimeContext,
) {
  if (!rruleText) return { rule: null, detail: "", warnings: [] };

  const getStart = (zone: string) =>
    dueAt === null
      ? { date: dueDate ?? today, time: ALL_DAY_REMINDER_TIME }
      : toWallClock(dueAt, zone);
  const sourceStart = getStart(sourceZone);
  const { date, time } = getStart(timeZone);
  const parsed = parseRrule(rruleText, {
    ...sourceStart,
    timeZone: dueAt === null ? null : sourceZone,
  });
  return {
    rule: parsed && { ...shiftRule(parsed.rule, sourceStart.date, date), time },
    detail: parsed ? "" : formatDetail(t`Repeat`, rruleText),
    warnings: listWarnings({ unsupportedRule: !parsed, clampedRule: parsed?.isClamped }),
  };
}
