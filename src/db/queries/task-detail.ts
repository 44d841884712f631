import { and, eq, isNull } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Instant } from "@/lib/date/time-zone";
import type { TaskDraft } from "@/lib/tasks/task";

import { pickColumns } from "../columns";
import { subtasks, taskLabels, tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import { selectReminderDrafts } from "./reminder-drafts";

export type TaskDetail = {
  draft: TaskDraft;
  completedAt: Instant | null;
  previousTaskId: string | null;
};

export function selectLiveTask(reader: Reader, id: string) {
  return reader
    .select()
    .from(tasks)
    .where(and(eq(tasks.id, id), isNull(tasks.deletedAt)))
    .get();
}

export async function selectTaskDetail(reader: Reader, id: string): Promise<TaskDetail | null> {
  const [task, labelRows, subtaskRows, reminders] = await Promise.all([
    selectLiveTask(reader, id),
    reader.select().from(taskLabels).where(eq(taskLabels.taskId, id)).orderBy(taskLabels.labelId),
    reader
      .select(pickColumns(subtasks, ["id", "title", "done", "assigneeId"]))
      .from(subtasks)
      .where(eq(subtasks.taskId, id))
      .orderBy(subtasks.sortOrder),
    selectReminderDrafts(reader, id),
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
    reminders,
  };
  return { draft, completedAt: task.completedAt, previousTaskId: task.previousTaskId };
}
