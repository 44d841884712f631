import { and, lte, type SQL, sql } from "drizzle-orm";

import { type CalendarDate, getTrailingRange, listDates } from "@/lib/date/calendar-date";
import type { TimeContext } from "@/lib/date/time-context";
import { getDayEnd } from "@/lib/date/time-zone";
import type { TaskFilters } from "@/lib/tasks/task-filters";

import { tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import {
  IS_OPEN_TASK,
  isCompletedWithin,
  isTimedBefore,
  matchesTaskFilters,
} from "./task-conditions";

export type DailyCount = { date: CalendarDate; count: number };

/** Counts the tasks that match each condition, in one statement. */
export async function countTasksByCondition(
  reader: Reader,
  conditions: (SQL | undefined)[],
): Promise<number[]> {
  const subqueries = conditions.map(
    (condition) => sql`(select count(*) from ${tasks} where ${condition})`,
  );
  const [counts = []] = await reader.values<number[]>(sql`select ${sql.join(subqueries, sql`, `)}`);
  return counts;
}

export async function countTasks(reader: Reader, filters: TaskFilters): Promise<number> {
  const [count = 0] = await countTasksByCondition(reader, [matchesTaskFilters(filters)]);
  return count;
}

/** `openCount` includes overdue tasks. `completedByDay` covers the last 7 days, oldest first. */
export async function selectTodayProgress(reader: Reader, { today, timeZone }: TimeContext) {
  const dates = listDates(getTrailingRange(today, 7));
  const [allDayCount = 0, timedCount = 0, ...completedCounts] = await countTasksByCondition(
    reader,
    [
      and(IS_OPEN_TASK, lte(tasks.dueDate, today)),
      and(IS_OPEN_TASK, isTimedBefore(getDayEnd(today, timeZone))),
      ...dates.map((date) => isCompletedWithin({ firstDate: date, lastDate: date }, timeZone)),
    ],
  );
  const completedByDay: DailyCount[] = dates.map((date, index) => ({
    date,
    count: completedCounts[index] ?? 0,
  }));
  return { openCount: allDayCount + timedCount, completedByDay };
}
