import { and, eq, isNull } from "drizzle-orm";
import { range } from "es-toolkit";

import { getPeriodRange } from "@/lib/calendar/period";
import { addCalendarDays, type CalendarDate } from "@/lib/date/calendar-date";
import type { TimeContext } from "@/lib/date/time-context";

import { pickColumns } from "../columns";
import { habitChecks, habits } from "../schema/habits";
import { tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import { selectEventItems } from "./events";
import { isCompletedWithin } from "./task-conditions";
import { countTasksByCondition } from "./task-counts";

/** What happened on `date`, apart from the diary. */
export async function selectDayActivity(
  reader: Reader,
  date: CalendarDate,
  timeContext: TimeContext,
) {
  const day = { firstDate: date, lastDate: date };
  const [events, completedTasks, checkedHabits] = await Promise.all([
    selectEventItems(reader, day, timeContext),
    reader
      .select(pickColumns(tasks, ["id", "title", "completedAt"]))
      .from(tasks)
      .where(isCompletedWithin(day, timeContext.timeZone)),
    reader
      .select(pickColumns(habits, ["id", "name"]))
      .from(habits)
      .innerJoin(
        habitChecks,
        and(
          eq(habitChecks.habitId, habits.id),
          eq(habitChecks.date, date),
          eq(habitChecks.skipped, false),
        ),
      )
      .where(isNull(habits.deletedAt))
      .orderBy(habits.createdAt),
  ]);
  return { events, completedTasks, checkedHabits };
}

/** Tasks completed in each of the last `weekCount` weeks, oldest first. */
export async function selectWeeklyCompletions(
  reader: Reader,
  weekCount: number,
  { today, firstWeekday, timeZone }: TimeContext,
) {
  const weeks = range(1 - weekCount, 1).map((offset) =>
    getPeriodRange("week", addCalendarDays(today, 7 * offset), firstWeekday),
  );
  const counts = await countTasksByCondition(
    reader,
    weeks.map((week) => isCompletedWithin(week, timeZone)),
  );
  return weeks.map((week, index) => ({ date: week.firstDate, count: counts[index] ?? 0 }));
}
