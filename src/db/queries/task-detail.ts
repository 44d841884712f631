import { and, eq, isNotNull, isNull } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Instant } from "@/lib/date/time-zone";
import type { TaskDraft } from "@/lib/tasks/task";

import { pickColumns } from "../columns";
import { reminders } from "../schema/reminders";
import { subtasks, taskLabels, tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import { selectReminderDrafts } from "./reminder-drafts";

export type TaskRecord = typeof tasks.$inferSelect;

export type TaskDetail = {
  draft: TaskDraft;
  completedAt: Instant | null;
  /** The task follows an occurrence that was completed or skipped. */
  continuesSeries: boolean;
};

export function selectLiveTask(reader: Reader, id: string) {
  return reader
    .select()
    .from(tasks)
    .where(and(eq(tasks.id, id), isNull(tasks.deletedAt)))
    .get();
}

export async function selectTaskDraft(reader: Reader, task: TaskRecord): Promise<TaskDraft> {
  const { id } = task;
  const [labelRows, subtaskRows, reminderDrafts] = await Promise.all([
    reader.select().from(taskLabels).where(eq(taskLabels.taskId, id)).orderBy(taskLabels.labelId),
    reader
      .select(pickColumns(subtasks, ["id", "title", "done", "assigneeId"]))
      .from(subtasks)
      .where(eq(subtasks.taskId, id))
      .orderBy(subtasks.sortOrder),
    selectReminderDrafts(reader, id),
  ]);
  return {
    ...pick(task, [
      "id",
      "title",
      "notes",
      "priority",
      "dueAt",
      "dueDate",
      "isChecklist",
      "assigneeId",
      "goalId",
    ]),
    labelIds: labelRows.map((row) => row.labelId),
    subtasks: subtaskRows,
    reminders: reminderDrafts,
  };
}

async function hasSilencedReminder(reader: Reader, taskId: string): Promise<boolean> {
  const reminder = await reader
    .select({ id: reminders.id })
    .from(reminders)
    .where(and(eq(reminders.targetId, taskId), isNotNull(reminders.silentThrough)))
    .get();
  return reminder !== undefined;
}

export async function selectTaskDetail(reader: Reader, id: string): Promise<TaskDetail | null> {
  const task = await selectLiveTask(reader, id);
  if (!task) return null;
  const [draft, continuesSeries] = await Promise.all([
    selectTaskDraft(reader, task),
    task.previousTaskId !== null || hasSilencedReminder(reader, id),
  ]);
  return { draft, completedAt: task.completedAt, continuesSeries };
}
