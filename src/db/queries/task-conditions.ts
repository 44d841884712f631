import { and, eq, gte, isNull, lt, or, sql } from "drizzle-orm";

import type { DateRange } from "@/lib/date/calendar-date";
import { getDayEnd, getDayStart, type Instant } from "@/lib/date/time-zone";
import type { TaskFilters } from "@/lib/tasks/task-filters";

import { subtasks, taskLabels, tasks } from "../schema/tasks";

// These repeat the conditions of the partial indexes, which lets SQLite use those indexes.
export const IS_OPEN_TASK = sql`${tasks.completedAt} is null and ${tasks.deletedAt} is null`;
export const IS_COMPLETED_TASK = sql`${tasks.completedAt} is not null and ${tasks.deletedAt} is null`;

export const OPEN_SUBTASK_COUNT = sql<number>`(
  select count(*) from ${subtasks} where ${and(eq(subtasks.taskId, tasks.id), eq(subtasks.done, false))}
)`;

/** Timed tasks due before `end` and, if given, at or after `start`. */
export function isTimedBefore(end: Instant, start?: Instant) {
  // `dueDate` precedes `dueAt` in the indexes, so it has to be constrained too.
  return and(
    isNull(tasks.dueDate),
    lt(tasks.dueAt, end),
    start === undefined ? undefined : gte(tasks.dueAt, start),
  );
}

export function isCompletedWithin({ firstDate, lastDate }: DateRange, timeZone: string) {
  return and(
    IS_COMPLETED_TASK,
    gte(tasks.completedAt, getDayStart(firstDate, timeZone)),
    lt(tasks.completedAt, getDayEnd(lastDate, timeZone)),
  );
}

function hasLabel(labelId: string) {
  return sql`exists (select 1 from ${taskLabels} where ${taskLabels.taskId} = ${tasks.id} and ${taskLabels.labelId} = ${labelId})`;
}

/** Matches the task's assignee and its items' assignees. The unary plus selects `subtasks_by_task`. */
function isAssignedTo(memberId: string) {
  return or(
    eq(tasks.assigneeId, memberId),
    sql`exists (select 1 from ${subtasks} where ${subtasks.taskId} = ${tasks.id} and +${subtasks.assigneeId} = ${memberId})`,
  );
}

export function matchesTaskFilters({ labelId, priority, memberId, completed }: TaskFilters) {
  return and(
    completed ? IS_COMPLETED_TASK : IS_OPEN_TASK,
    labelId ? hasLabel(labelId) : undefined,
    priority ? eq(tasks.priority, priority) : undefined,
    memberId ? isAssignedTo(memberId) : undefined,
  );
}
