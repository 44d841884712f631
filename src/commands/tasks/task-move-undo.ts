import { and, type SQL } from "drizzle-orm";

import { isInList } from "@/db/bulk";
import { updateRows } from "@/db/bulk-update";
import { pickColumns } from "@/db/columns";
import { IS_OPEN_TASK } from "@/db/queries/task-conditions";
import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import type { Reader } from "@/db/transaction";
import type { Task } from "@/lib/tasks/task";

import type { CommandContext } from "../context";

// The columns that a move changes.
const TASK_KEYS = ["dueAt", "dueDate", "updatedAt"] as const;
const REMINDER_KEYS = ["rule", "silentThrough", "snoozedUntil", "snoozedDate"] as const;

export type TaskMoveUndo = {
  movedTasks: Pick<Task, "id" | "updatedAt">[];
  previousTasks: Awaited<ReturnType<typeof selectOpenTasks>>;
  previousReminders: Awaited<ReturnType<typeof selectTaskReminders>>;
};

export function selectOpenTasks(reader: Reader, where: SQL | undefined) {
  return reader
    .select(pickColumns(tasks, ["id", ...TASK_KEYS]))
    .from(tasks)
    .where(and(IS_OPEN_TASK, where));
}

export function selectTaskReminders(reader: Reader, taskIds: string[]) {
  return reader
    .select(pickColumns(reminders, ["id", "targetId", ...REMINDER_KEYS]))
    .from(reminders)
    .where(isInList(reminders.targetId, taskIds));
}

/** A task that has been edited, completed or deleted since the move stays as it is. */
export async function undoTaskMove(
  { database }: CommandContext,
  { movedTasks, previousTasks, previousReminders }: TaskMoveUndo,
) {
  await database.write(async (transaction) => {
    const movedAtById = new Map(movedTasks.map(({ id, updatedAt }) => [id, updatedAt]));
    const openTasks = await selectOpenTasks(
      transaction,
      isInList(tasks.id, [...movedAtById.keys()]),
    );
    const unchangedIds = new Set(
      openTasks
        .filter(({ id, updatedAt }) => updatedAt === movedAtById.get(id))
        .map(({ id }) => id),
    );
    const taskRows = previousTasks.filter(({ id }) => unchangedIds.has(id));
    const reminderRows = previousReminders.filter(({ targetId }) => unchangedIds.has(targetId));
    await updateRows(transaction, tasks, TASK_KEYS, taskRows);
    await updateRows(transaction, reminders, REMINDER_KEYS, reminderRows);
  });
}
