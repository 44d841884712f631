import { meanBy, partition } from "es-toolkit";

import type { CalendarDate } from "../date/calendar-date";

import type { MoodDay } from "./mood";

export const MIN_DAYS_PER_SIDE = 10;

type HabitHistory = { startDate: CalendarDate; checkedDates: Set<CalendarDate> };

function summarizeDays(days: MoodDay[]) {
  return { dayCount: days.length, meanMood: meanBy(days, (day) => day.mood) };
}

/** Mean moods with and without the habit since it began, or null with too few days on a side. */
export function compareHabitMood({ startDate, checkedDates }: HabitHistory, moodDays: MoodDay[]) {
  const [checkedDays, otherDays] = partition(
    moodDays.filter(({ date }) => date >= startDate),
    ({ date }) => checkedDates.has(date),
  );
  if (Math.min(checkedDays.length, otherDays.length) < MIN_DAYS_PER_SIDE) return null;
  return { checked: summarizeDays(checkedDays), other: summarizeDays(otherDays) };
}
