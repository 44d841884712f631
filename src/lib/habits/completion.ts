import {
  type CalendarDate,
  type DateRange,
  getEarlierDate,
  listDates,
} from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import { toWallClock } from "../date/time-zone";

import type { HabitSummary } from "./habit";
import { isScheduledOn } from "./streak";

export function listHabitsDueOn(habits: HabitSummary[], date: CalendarDate): HabitSummary[] {
  return habits.filter(
    (habit) => !habit.archived && isScheduledOn(habit, date) && habit.marks[date] !== "skipped",
  );
}

type HabitOrigin = { createdAt: number; firstCheckDate: CalendarDate | null };

/** A habit can be checked on days before it was created. */
export function getHabitStartDate(
  { createdAt, firstCheckDate }: HabitOrigin,
  timeZone: string,
): CalendarDate {
  const creationDate = toWallClock(createdAt, timeZone).date;
  return getEarlierDate(creationDate, firstCheckDate ?? creationDate);
}

/** Counts scheduled days since the habit began. Skipped days and an open today are left out. */
export function countHabitCompletion(
  habit: HabitSummary & HabitOrigin,
  range: DateRange,
  { today, timeZone }: TimeContext,
) {
  const startDate = getHabitStartDate(habit, timeZone);
  const dueDates = listDates(range).filter((date) => {
    const mark = habit.marks[date];
    const isDecided = date < today || mark === "checked";
    return date >= startDate && isDecided && mark !== "skipped" && isScheduledOn(habit, date);
  });
  return {
    dueCount: dueDates.length,
    checkedCount: dueDates.filter((date) => habit.marks[date]).length,
  };
}
