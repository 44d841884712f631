import { addCalendarDays, type CalendarDate, getWeekday } from "../date/calendar-date";

import type { Habit, HabitCheck } from "./habit";

export type HabitSchedule = Pick<Habit, "weekdays" | "pastSchedules">;

/** A check with the length of the streak as of its date. */
type StreakPoint = { date: CalendarDate; streak: number };

export function isScheduledOn(habit: HabitSchedule, date: CalendarDate): boolean {
  const { weekdays } = habit.pastSchedules.find(({ untilDate }) => date <= untilDate) ?? habit;
  return weekdays.includes(getWeekday(date));
}

/** The streak on `date`, given the latest check up to it. An unchecked `date` is still open. */
export function getStreakOn(
  habit: HabitSchedule,
  latestCheck: StreakPoint | null | undefined,
  date: CalendarDate,
): number {
  if (!latestCheck) return 0;
  for (let day = addCalendarDays(latestCheck.date, 1); day < date; day = addCalendarDays(day, 1)) {
    if (isScheduledOn(habit, day)) return 0;
  }
  return latestCheck.streak;
}

/** `checks` are in date order and follow `previousCheck`. */
export function computeRunningStreaks(
  habit: HabitSchedule,
  checks: HabitCheck[],
  previousCheck?: StreakPoint,
): (HabitCheck & StreakPoint)[] {
  let latestCheck = previousCheck;
  return checks.map((check) => {
    const isCounted = !check.skipped && isScheduledOn(habit, check.date);
    const streak = getStreakOn(habit, latestCheck, check.date) + Number(isCounted);
    latestCheck = { date: check.date, streak };
    return { ...check, streak };
  });
}
