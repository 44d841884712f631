import { and, between, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm";

import {
  type CalendarItem,
  type CalendarTask,
  sortByImportance,
} from "@/lib/calendar/calendar-item";
import { addCalendarDays, type DateRange, getLaterDate } from "@/lib/date/calendar-date";
import type { TimeContext } from "@/lib/date/time-context";
import { getDayEnd, getDayStart } from "@/lib/date/time-zone";
import { getTaskAnchor } from "@/lib/reminders/firing-times";
import { listOccurrences } from "@/lib/repeat/occurrences";
import { createDue } from "@/lib/tasks/due";
import { getSeriesDate, getSeriesTime } from "@/lib/tasks/next-occurrence";

import { pickColumns } from "../columns";
import { goals } from "../schema/goals";
import { reminders } from "../schema/reminders";
import { tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import { selectEventItems } from "./events";
import {
  IS_COMPLETED_TASK,
  IS_OPEN_TASK,
  isTimedBefore,
  OPEN_SUBTASK_COUNT,
} from "./task-conditions";

async function selectTaskItems(
  reader: Reader,
  status: "open" | "completed",
  { firstDate, lastDate }: DateRange,
  timeZone: string,
): Promise<CalendarTask[]> {
  const selectTasks = (isDue: SQL | undefined) =>
    reader
      .select({
        ...pickColumns(tasks, ["id", "title", "dueAt", "dueDate"]),
        openSubtaskCount: OPEN_SUBTASK_COUNT,
      })
      .from(tasks)
      .where(and(status === "open" ? IS_OPEN_TASK : IS_COMPLETED_TASK, isDue));
  const rows = await selectTasks(between(tasks.dueDate, firstDate, lastDate)).unionAll(
    selectTasks(isTimedBefore(getDayEnd(lastDate, timeZone), getDayStart(firstDate, timeZone))),
  );
  return rows.flatMap(({ id, title, openSubtaskCount, ...due }) => {
    const span = getTaskAnchor(due, timeZone)?.span;
    return span ? { type: "task", key: id, id, title, span, status, openSubtaskCount } : [];
  });
}

async function selectProjectedTaskItems(
  reader: Reader,
  range: DateRange,
  timeContext: TimeContext,
): Promise<CalendarTask[]> {
  const { today, timeZone } = timeContext;
  if (range.lastDate < today) return [];
  const rows = await reader
    .select({ ...pickColumns(tasks, ["id", "title", "dueAt", "dueDate"]), rule: reminders.rule })
    .from(reminders)
    .crossJoin(tasks)
    .where(and(isNotNull(reminders.rule), eq(tasks.id, reminders.targetId), IS_OPEN_TASK));

  return rows.flatMap(({ id, title, rule, ...due }) => {
    if (!rule || rule.afterCompletion) return [];
    const seriesDate = getSeriesDate({ ...due, rule }, timeContext);
    const time = getSeriesTime({ ...due, rule }, timeZone);

    const firstDate = [range.firstDate, today, addCalendarDays(seriesDate, 1)].reduce(getLaterDate);
    return listOccurrences(rule, { ...range, firstDate }).flatMap((date): CalendarTask | [] => {
      const span = getTaskAnchor(createDue(date, time, timeZone), timeZone)?.span;
      const key = `${id} ${date}`;
      return span
        ? { type: "task", key, id, title, span, status: "projected", openSubtaskCount: 0 }
        : [];
    });
  });
}

async function selectGoalItems(
  reader: Reader,
  { firstDate, lastDate }: DateRange,
): Promise<CalendarItem[]> {
  const rows = await reader
    .select({ id: goals.id, title: goals.title, date: sql<string>`${goals.targetDate}` })
    .from(goals)
    .where(and(isNull(goals.deletedAt), between(goals.targetDate, firstDate, lastDate)));
  return rows.map(({ id, title, date }) => ({
    type: "goal",
    key: id,
    id,
    title,
    span: { allDay: true, startDate: date, endDate: date },
  }));
}

export type CalendarRequest = { range: DateRange; includesCompleted: boolean };

export async function selectCalendarItems(
  reader: Reader,
  { range, includesCompleted }: CalendarRequest,
  timeContext: TimeContext,
): Promise<CalendarItem[]> {
  const itemLists = await Promise.all([
    selectGoalItems(reader, range),
    selectEventItems(reader, range, timeContext),
    selectTaskItems(reader, "open", range, timeContext.timeZone),
    selectProjectedTaskItems(reader, range, timeContext),
    includesCompleted ? selectTaskItems(reader, "completed", range, timeContext.timeZone) : [],
  ]);
  return sortByImportance(itemLists.flat());
}
