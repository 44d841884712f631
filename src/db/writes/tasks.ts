import { eq, type SQL, sql } from "drizzle-orm";

import type { Instant } from "@/lib/date/time-zone";
import type { TaskDraft } from "@/lib/tasks/task";

import { insertRows } from "../bulk";
import { pickColumns } from "../columns";
import { subtasks, taskLabels, tasks } from "../schema/tasks";
import type { Transaction } from "../transaction";

import { addTitleColumns } from "./derived-columns";
import { resetRelativeReminders } from "./reminders";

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

/** Inserts or updates a task with its labels and subtasks, but not its reminders. */
export async function writeTask(
  transaction: Transaction,
  draft: TaskDraft,
  now: Instant,
): Promise<void> {
  const { labelIds, subtasks: subtaskDrafts, reminders, id: taskId, ...fields } = draft;
  const values = addTitleColumns(fields);

  const stored = await transaction
    .select(pickColumns(tasks, ["dueAt", "dueDate"]))
    .from(tasks)
    .where(eq(tasks.id, taskId))
    .get();
  if (!stored) {
    const sortOrder = sql`(select coalesce(max(${tasks.sortOrder}), 0) + 1 from ${tasks})`;
    await transaction
      .insert(tasks)
      .values({ ...values, id: taskId, sortOrder, createdAt: now, updatedAt: now });
  } else {
    await updateTasks(transaction, eq(tasks.id, taskId), values, now);
    if (stored.dueAt !== fields.dueAt || stored.dueDate !== fields.dueDate)
      await resetRelativeReminders(transaction, [taskId]);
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
    subtaskDrafts.map((subtask, sortOrder) => addTitleColumns({ ...subtask, taskId, sortOrder })),
  );
}
