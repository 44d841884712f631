import { and, between, eq, isNull, sql } from "drizzle-orm";

import type { DateRange } from "@/lib/date/calendar-date";
import type { TimeContext } from "@/lib/date/time-context";
import { compareHabitMood } from "@/lib/diary/habit-mood";
import { listMoodDays } from "@/lib/diary/mood";
import { getHabitStartDate } from "@/lib/habits/completion";

import { pickColumns } from "../columns";
import { habitChecks, habits } from "../schema/habits";

import type { DiaryReader } from "./diary-reader";
import { selectDiaryDays } from "./entries";

export async function selectHabitMoods(
  reader: DiaryReader,
  range: DateRange,
  { timeZone }: TimeContext,
) {
  const moodDays = listMoodDays(await selectDiaryDays(reader, range));
  const isOfHabit = eq(habitChecks.habitId, habits.id);
  const isCheckedInRange = and(
    isOfHabit,
    between(habitChecks.date, range.firstDate, range.lastDate),
    eq(habitChecks.skipped, false),
  );
  const rows = await reader
    .select({
      ...pickColumns(habits, ["id", "name", "createdAt"]),
      firstCheckDate: sql<
        string | null
      >`(select min(${habitChecks.date}) from ${habitChecks} where ${isOfHabit})`,
      checkedDates: sql<
        string | null
      >`(select group_concat(${habitChecks.date}) from ${habitChecks} where ${isCheckedInRange})`,
    })
    .from(habits)
    .where(and(isNull(habits.deletedAt), eq(habits.archived, false)))
    .orderBy(habits.createdAt);

  return rows.flatMap((habit) => {
    const history = {
      startDate: getHabitStartDate(habit, timeZone),
      checkedDates: new Set(habit.checkedDates?.split(",")),
    };
    const comparison = compareHabitMood(history, moodDays);
    return comparison ? { id: habit.id, name: habit.name, ...comparison } : [];
  });
}
