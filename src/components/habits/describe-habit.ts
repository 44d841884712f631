import { plural, t } from "@lingui/core/macro";

import { formatTime } from "@/lib/date/format";
import type { HabitSummary } from "@/lib/habits/habit";
import { describeWeekdays } from "@/lib/repeat/describe-rule";
import type { Region } from "@/ports/clock";

export function describeStreak(days: number): string {
  return plural(days, { one: "# day", other: "# days" });
}

export function describeHabitSchedule(
  { weekdays, reminderTime }: HabitSummary,
  region: Region,
): string {
  const pattern = describeWeekdays(weekdays, region);
  if (reminderTime === null) return pattern;
  const time = formatTime(reminderTime, region);
  return t`${pattern} at ${time}`;
}
