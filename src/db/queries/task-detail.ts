import { and, eq, isNotNull, isNull } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Instant } from "@/lib/date/time-zone";
import type { TaskDraft } from "@/lib/tasks/task";

import { pickColumns } from "../columns";
import { reminders } from "../schema/reminders";
import { subtasks, taskLabels, tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import { selectReminderDrafts } from "./reminder-drafts";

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

export async function selectTaskDetail(reader: Reader, id: string): Promise<TaskDetail | null> {
  const [task, labelRows, subtaskRows, reminderDrafts, silencedReminder] = await Promise.all([
    selectLiveTask(reader, id),
    reader.select().from(taskLabels).where(eq(taskLabels.taskId, id)).orderBy(taskLabels.labelId),
    reader
      .select(pickColumns(subtasks, ["id", "title", "done", "assigneeId"]))
      .from(subtasks)
      .where(eq(subtasks.taskId, id))
      .orderBy(subtasks.sortOrder),
    selectReminderDrafts(reader, id),
    reader
      .select({ id: reminders.id })
      .from(reminders)
      .where(and(eq(reminders.targetId, id), isNotNull(reminders.silentThrough)))
      .get(),
  ]);
  if (!task) return null;

  const draft = {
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
  const continuesSeries = task.previousTaskId !== null || silencedReminder !== undefined;
  return { draft, completedAt: task.completedAt, continuesSeries };
}
