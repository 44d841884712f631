import { plural, selectOrdinal, t } from "@lingui/core/macro";

import type { Region } from "@/ports/clock";

import { addCalendarMonths, listWeekdays } from "../date/calendar-date";
import { formatDate, formatTime, formatWeekday } from "../date/format";

import { getInterval } from "./build-rule";
import { LAST_ORDINAL } from "./ordinal";
import type { RepeatRule, RuleOf } from "./rule";

export function describeWeekdays(weekdays: number[], region: Region): string {
  if (weekdays.length === 7) return t`Every day`;
  if (weekdays.join() === "1,2,3,4,5") return t`Weekdays`;
  if (weekdays.join() === "0,6") return t`Weekends`;
  if (weekdays.length === 1) {
    const names = [
      t`Sundays`,
      t`Mondays`,
      t`Tuesdays`,
      t`Wednesdays`,
      t`Thursdays`,
      t`Fridays`,
      t`Saturdays`,
    ];
    return weekdays.map((weekday) => names[weekday]).join();
  }
  return listWeekdays(region.firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, "weekdayShort", region))
    .join(", ");
}

export function describeOrdinal(ordinal: RuleOf<"monthlyWeekday">["ordinal"]): string {
  return { 1: t`first`, 2: t`second`, 3: t`third`, 4: t`fourth`, [LAST_ORDINAL]: t`last` }[ordinal];
}

/** A few words for a list row, such as "Fridays" or "Every 3 months". */
export function summarizeRule(rule: RepeatRule, region: Region): string {
  const interval = getInterval(rule);
  switch (rule.freq) {
    case "daily":
    case "interval":
      return plural(interval, { one: "Every day", other: "Every # days" });
    case "weekly":
      return interval === 1 && !rule.afterCompletion
        ? describeWeekdays(rule.weekdays, region)
        : plural(interval, { one: "Weekly", other: "Every # weeks" });
    case "monthly":
    case "monthlyWeekday":
      return plural(interval, { one: "Monthly", other: "Every # months" });
    case "yearly":
      return plural(interval, { one: "Yearly", other: "Every # years" });
  }
}

/** The days within each period, or null when the summary already says them. */
function describeDays(rule: RepeatRule, region: Region): string | null {
  switch (rule.freq) {
    case "daily":
    case "interval":
      return null;
    case "weekly":
      return rule.intervalWeeks === 1 ? null : describeWeekdays(rule.weekdays, region);
    case "monthly": {
      const { monthDay } = rule;
      return selectOrdinal(monthDay, {
        one: "the #st",
        two: "the #nd",
        few: "the #rd",
        other: "the #th",
      });
    }
    case "monthlyWeekday": {
      const ordinal = describeOrdinal(rule.ordinal);
      const weekday = formatWeekday(rule.weekday, "weekdayLong", region);
      return t`the ${ordinal} ${weekday}`;
    }
    case "yearly": {
      // 2000 is a leap year, so 29 February formats as itself.
      const januaryDate = `2000-01-${String(rule.monthDay).padStart(2, "0")}`;
      return formatDate(addCalendarMonths(januaryDate, rule.month - 1), "dayMonth", region);
    }
  }
}

function describePattern(rule: RepeatRule, region: Region): string {
  const summary = summarizeRule(rule, region);
  if (rule.afterCompletion) return t`${summary} after completion`;
  const days = describeDays(rule, region);
  return days ? t`${summary} on ${days}` : summary;
}

function appendEnd(description: string, { untilDate, count }: RepeatRule, region: Region): string {
  if (untilDate) {
    const date = formatDate(untilDate, "dayMonthYear", region);
    return t`${description}, until ${date}`;
  }
  return count
    ? plural(count, { one: `${description}, once`, other: `${description}, # times` })
    : description;
}

export function describeRule(rule: RepeatRule, region: Region): string {
  return appendEnd(describePattern(rule, region), rule, region);
}

export function describeRuleWithTime(rule: RepeatRule, region: Region): string {
  const pattern = describePattern(rule, region);
  const time = formatTime(rule.time, region);
  return appendEnd(t`${pattern} at ${time}`, rule, region);
}
