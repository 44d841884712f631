import { range } from "es-toolkit";

import { toInstant } from "../date/time-zone";
import { getInterval } from "../repeat/build-rule";
import { findLastOccurrence } from "../repeat/occurrences";
import type { RepeatRule } from "../repeat/rule";

import { formatUtcValue } from "./date-value";
import { SHORTEST_MONTH_LENGTH, WEEKDAY_CODES } from "./parse-rrule";

/** A plain BYMONTHDAY=30 would skip February, where the app's rule uses its last day. */
function formatClampedDay(monthDay: number): string {
  if (monthDay <= SHORTEST_MONTH_LENGTH) return `BYMONTHDAY=${monthDay}`;
  if (monthDay === 31) return "BYMONTHDAY=-1";
  return `BYMONTHDAY=${range(SHORTEST_MONTH_LENGTH, monthDay + 1).join(",")};BYSETPOS=-1`;
}

function formatPattern(rule: RepeatRule): string {
  switch (rule.freq) {
    case "daily":
    case "interval":
      return "FREQ=DAILY";
    case "weekly": {
      const codes = rule.weekdays.map((weekday) => WEEKDAY_CODES[weekday]);
      return `FREQ=WEEKLY;BYDAY=${codes.join(",")};WKST=${WEEKDAY_CODES[rule.weekStart]}`;
    }
    case "monthly":
      return `FREQ=MONTHLY;${formatClampedDay(rule.monthDay)}`;
    case "monthlyWeekday":
      return `FREQ=MONTHLY;BYDAY=${rule.ordinal}${WEEKDAY_CODES[rule.weekday]}`;
    case "yearly": {
      const canLackDay = rule.month === 2 || rule.monthDay === 31;
      const day = canLackDay ? formatClampedDay(rule.monthDay) : `BYMONTHDAY=${rule.monthDay}`;
      return `FREQ=YEARLY;BYMONTH=${rule.month};${day}`;
    }
  }
}

/** An RRULE cannot have both COUNT and UNTIL, so a rule with both ends at its last occurrence. */
function formatEnd(rule: RepeatRule, timeZone: string | null): string {
  if (rule.untilDate === null) return rule.count === null ? "" : `;COUNT=${rule.count}`;
  const date = (rule.count === null ? null : findLastOccurrence(rule)) ?? rule.untilDate;
  const until = timeZone ? formatUtcValue(toInstant({ date, time: rule.time }, timeZone)) : date;
  return `;UNTIL=${until.replace(/[-:]/g, "")}`;
}

/** `timeZone` is null for an all-day series. */
export function formatRrule(rule: RepeatRule, timeZone: string | null): string {
  return `${formatPattern(rule)};INTERVAL=${getInterval(rule)}${formatEnd(rule, timeZone)}`;
}
