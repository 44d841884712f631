import type { TimeContext } from "../date/time-context";
import { findRepeatRule } from "../reminders/reminder";

import { type DueGroup, getDueGroup } from "./due";
import { sortTasks, type TaskSortKey } from "./order";
import type { TaskDraft, TaskSummary } from "./task";

export type TaskGroup = DueGroup | "completed";

/** A change that is drawn while its write is in progress. `task` fixes the row's position. */
export type PendingTaskChange = {
  task: TaskSummary;
  state: "added" | "checked" | "unchecked" | "removed";
};

export type TaskListRow =
  | { type: "heading"; key: string; group: TaskGroup }
  | { type: "task"; key: string; group: TaskGroup; task: TaskSummary; isChecked: boolean };

export function buildTaskListRows(
  storedTasks: TaskSummary[],
  pendingChanges: PendingTaskChange[],
  getSortKey: TaskSortKey,
  timeContext: TimeContext,
): TaskListRow[] {
  const stateById = new Map(pendingChanges.map(({ task, state }) => [task.id, state]));
  const taskById = new Map(storedTasks.map((task) => [task.id, task]));
  for (const { task, state } of pendingChanges) {
    // The stored row of an added task is complete, with its labels and assignee.
    if (state !== "added" || !taskById.has(task.id)) taskById.set(task.id, task);
  }

  const rows: TaskListRow[] = [];
  for (const task of sortTasks([...taskById.values()], getSortKey, timeContext)) {
    const isCompleted = task.completedAt !== null;
    const state = stateById.get(task.id) ?? (isCompleted ? "checked" : "unchecked");
    if (state === "removed") continue;

    const group = isCompleted ? "completed" : getDueGroup(task, timeContext);
    if (rows.at(-1)?.group !== group) rows.push({ type: "heading", key: group, group });
    rows.push({ type: "task", key: task.id, group, task, isChecked: state === "checked" });
  }
  return rows;
}

/** The row of a task that is being added. `now` sorts it as the newest. */
export function summarizeNewTask(
  { id, title, priority, dueAt, dueDate, subtasks, reminders }: TaskDraft,
  now: number,
): TaskSummary {
  return {
    id,
    title,
    priority,
    dueAt,
    dueDate,
    completedAt: null,
    sortOrder: now,
    subtaskCount: subtasks.length,
    doneSubtaskCount: subtasks.filter((subtask) => subtask.done).length,
    labelNames: null,
    assignee: null,
    rule: findRepeatRule(reminders),
  };
}
