import type { TimeContext } from "../date/time-context";

import { getDeadline, isPastDue } from "./due";
import { PRIORITIES } from "./priority";
import type { TaskSummary } from "./task";

/** Tasks sort ascending by each number in turn. The task list queries use the same orders. */
export type TaskSortKey = (task: TaskSummary, timeContext: TimeContext) => number[];

/** Overdue, then due today, each by priority then time. Completed tasks follow, latest first. */
export const getTodaySortKey: TaskSortKey = (task, timeContext) => {
  if (task.completedAt !== null) return [2, -task.completedAt, -task.sortOrder];
  return [
    isPastDue(task, timeContext) ? 0 : 1,
    -PRIORITIES.indexOf(task.priority),
    getDeadline(task, timeContext.timeZone),
    -task.sortOrder,
  ];
};

/** Earliest deadline first, then by priority. Completed tasks follow, latest first. */
export const getDueSortKey: TaskSortKey = (task, { timeZone }) => {
  if (task.completedAt !== null) return [1, -task.completedAt, -task.sortOrder];
  return [0, getDeadline(task, timeZone), -PRIORITIES.indexOf(task.priority), -task.sortOrder];
};

function compareSortKeys(first: number[], second: number[]): number {
  return first.map((value, index) => value - (second[index] ?? 0)).find(Boolean) ?? 0;
}

export function sortTasks(
  tasks: TaskSummary[],
  getSortKey: TaskSortKey,
  timeContext: TimeContext,
): TaskSummary[] {
  return tasks
    .map((task) => ({ task, sortKey: getSortKey(task, timeContext) }))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({ task }) => task);
}
