import { and, asc, desc, eq, inArray, isNotNull, isNull, lt, type SQL, sql } from "drizzle-orm";

import type { TimeContext } from "@/lib/date/time-context";
import { getDayEnd } from "@/lib/date/time-zone";
import { getDueSortKey, getTodaySortKey, sortTasks, type TaskSortKey } from "@/lib/tasks/order";
import { PRIORITIES } from "@/lib/tasks/priority";
import type { TaskSummary } from "@/lib/tasks/task";
import type { TaskFilters } from "@/lib/tasks/task-filters";

import { type Page, PAGE_SIZE } from "../page";
import { reminders } from "../schema/reminders";
import { labels, members } from "../schema/tags";
import { subtasks, taskLabels, tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import {
  IS_OPEN_TASK,
  isCompletedWithin,
  isTimedBefore,
  matchesTaskFilters,
} from "./task-conditions";

/** The number of rows already taken from each index range. */
export type TaskCursor = number[];

type IndexRange = { where: SQL | undefined; orderBy: SQL[] };
type TaskList = { ranges: IndexRange[]; getSortKey: TaskSortKey };

const SUMMARY_COLUMNS = {
  id: tasks.id,
  title: tasks.title,
  priority: tasks.priority,
  dueAt: tasks.dueAt,
  dueDate: tasks.dueDate,
  completedAt: tasks.completedAt,
  sortOrder: tasks.sortOrder,
  assignee: { name: members.name, colour: members.colour },
  subtaskCount: sql<number>`(select count(*) from ${subtasks} where ${subtasks.taskId} = ${tasks.id})`,
  doneSubtaskCount: sql<number>`(
    select count(*) from ${subtasks} where ${subtasks.taskId} = ${tasks.id} and ${subtasks.done}
  )`,
  labelNames: sql<string | null>`(
    select group_concat(${labels.name}, ', ' order by ${labels.nameKey})
    from ${taskLabels} join ${labels} on ${labels.id} = ${taskLabels.labelId}
    where ${taskLabels.taskId} = ${tasks.id}
  )`,
  rule: reminders.rule,
};

const BY_DUE = [asc(tasks.dueDate), asc(tasks.dueAt), desc(tasks.priority), desc(tasks.sortOrder)];
const BY_PRIORITY = [
  desc(tasks.priority),
  asc(tasks.dueDate),
  asc(tasks.dueAt),
  desc(tasks.sortOrder),
];
const BY_COMPLETION = [desc(tasks.completedAt), desc(tasks.sortOrder)];

export function selectTaskSummaries(reader: Reader, where: SQL | undefined) {
  return reader
    .select(SUMMARY_COLUMNS)
    .from(tasks)
    .leftJoin(members, eq(members.id, tasks.assigneeId))
    .leftJoin(reminders, and(eq(reminders.targetId, tasks.id), isNotNull(reminders.rule)))
    .where(where);
}

/**
 * All-day and timed tasks interleave differently in each time zone, so no single index orders a
 * list. This reads a page from each index range and merges them.
 */
async function selectMergedPage(
  reader: Reader,
  { ranges, getSortKey }: TaskList,
  cursor: TaskCursor,
  timeContext: TimeContext,
): Promise<Page<TaskSummary, TaskCursor>> {
  const rowsByRange = await Promise.all(
    ranges.map(({ where, orderBy }, index) =>
      selectTaskSummaries(reader, where)
        .orderBy(...orderBy)
        .limit(PAGE_SIZE)
        .offset(cursor[index] ?? 0),
    ),
  );
  const items = sortTasks(rowsByRange.flat(), getSortKey, timeContext).slice(0, PAGE_SIZE);
  if (items.length < PAGE_SIZE) return { items, nextCursor: null };

  const nextCursor = rowsByRange.map(
    (rows, index) => (cursor[index] ?? 0) + rows.filter((row) => items.includes(row)).length,
  );
  return { items, nextCursor };
}

export function selectTodayTaskPage(reader: Reader, cursor: TaskCursor, timeContext: TimeContext) {
  const { now, today, timeZone } = timeContext;
  const dayEnd = getDayEnd(today, timeZone);
  const openRanges = [
    lt(tasks.dueDate, today),
    isTimedBefore(now),
    isTimedBefore(dayEnd, now),
    eq(tasks.dueDate, today),
  ].map((isDue) => ({
    // Listing every priority turns the index scan into one seek per priority.
    where: and(IS_OPEN_TASK, inArray(tasks.priority, PRIORITIES), isDue),
    orderBy: BY_PRIORITY,
  }));
  const completedRange = {
    where: isCompletedWithin({ firstDate: today, lastDate: today }, timeZone),
    orderBy: BY_COMPLETION,
  };
  const list = { ranges: [...openRanges, completedRange], getSortKey: getTodaySortKey };
  return selectMergedPage(reader, list, cursor, timeContext);
}

export function selectTaskPage(
  reader: Reader,
  filters: TaskFilters,
  cursor: TaskCursor,
  timeContext: TimeContext,
) {
  const where = matchesTaskFilters(filters);
  const dueKinds = [
    isNotNull(tasks.dueDate),
    and(isNull(tasks.dueDate), isNotNull(tasks.dueAt)),
    and(isNull(tasks.dueDate), isNull(tasks.dueAt)),
  ];
  const ranges = filters.completed
    ? [{ where, orderBy: BY_COMPLETION }]
    : dueKinds.map((dueKind) => ({ where: and(where, dueKind), orderBy: BY_DUE }));
  return selectMergedPage(reader, { ranges, getSortKey: getDueSortKey }, cursor, timeContext);
}
