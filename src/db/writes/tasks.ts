import { eq, type SQL, sql } from "drizzle-orm";

import type { Instant } from "@/lib/date/time-zone";
import type { TaskDraft } from "@/lib/tasks/task";
import { buildSearchText } from "@/lib/text/fold";

import { insertRows } from "../bulk";
import { subtasks, taskLabels, tasks } from "../schema/tasks";
import type { Transaction } from "../transaction";
import { writeReminders } from "./reminders";

/** `updatedAt` always increases, so it equals `createdAt` only on a task that was never edited. */
export function updateTasks(
  transaction: Transaction,
  where: SQL | undefined,
  changes: Partial<typeof tasks.$inferInsert>,
  now: Instant,
) {
  return transaction
    .update(tasks)
    .set({ ...changes, updatedAt: sql`max(${now}, ${tasks.updatedAt} + 1)` })
    .where(where);
}

/** Inserts or updates a task with its labels, subtasks and reminders. */
export async function writeTask(
  transaction: Transaction,
  draft: TaskDraft,
  now: Instant,
): Promise<void> {
  const { labelIds, subtasks: subtaskDrafts, reminders, id: taskId, ...fields } = draft;
  const values = { ...fields, searchText: buildSearchText(fields.title, fields.notes) };

  const updatedRows = await updateTasks(transaction, eq(tasks.id, taskId), values, now).returning({
    id: tasks.id,
  });
  const isNew = updatedRows.length === 0;
  if (isNew) {
    const sortOrder = sql`(select coalesce(max(${tasks.sortOrder}), 0) + 1 from ${tasks})`;
    await transaction
      .insert(tasks)
      .values({ ...values, id: taskId, sortOrder, createdAt: now, updatedAt: now });
  } else {
    await transaction.delete(taskLabels).where(eq(taskLabels.taskId, taskId));
    await transaction.delete(subtasks).where(eq(subtasks.taskId, taskId));
  }

  await insertRows(
    transaction,
    taskLabels,
    labelIds.map((labelId) => ({ taskId, labelId })),
  );
  await insertRows(
    transaction,
    subtasks,
    subtaskDrafts.map((subtask, sortOrder) => ({
      ...subtask,
      taskId,
      sortOrder,
      searchText: buildSearchText(subtask.title),
    })),
  );
  await writeReminders(transaction, { targetType: "task", targetId: taskId }, reminders, now);
}
