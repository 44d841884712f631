import { and, eq, isNull } from "drizzle-orm";

import { selectTaskDetail } from "@/db/queries/task-detail";
import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import type { Transaction } from "@/db/transaction";
import { NO_SNOOZE } from "@/db/writes/reminders";
import { writeTask } from "@/db/writes/tasks";
import { readTimeContext } from "@/lib/date/time-context";
import { copyTaskDraft } from "@/lib/tasks/copy";
import { findNextOccurrence } from "@/lib/tasks/next-occurrence";
import type { Ports } from "@/ports";

type TaskRecord = typeof tasks.$inferSelect;

/** Repeating and relative reminders belong to the series. Fixed-time ones stay with their task. */
function isSeriesReminderOf(taskId: string) {
  return and(eq(reminders.targetId, taskId), isNull(reminders.fireAt));
}

/** Creates the task that follows a repeating `task`, and moves the series' reminders to it. */
export async function createNextOccurrence(
  transaction: Transaction,
  task: TaskRecord,
  ports: Ports,
): Promise<void> {
  const seriesReminders = await transaction
    .select()
    .from(reminders)
    .where(isSeriesReminderOf(task.id));
  const repeatReminder = seriesReminders.find((reminder) => reminder.rule);
  if (!repeatReminder?.rule) return;

  const timeContext = readTimeContext(ports.clock);
  const previousTask = task.previousTaskId
    ? await transaction.select().from(tasks).where(eq(tasks.id, task.previousTaskId)).get()
    : undefined;
  const { rule } = repeatReminder;
  const next = findNextOccurrence(
    { ...task, rule, previousDueAt: previousTask?.dueAt ?? null },
    timeContext,
  );
  const detail = await selectTaskDetail(transaction, task.id);
  if (!next || !detail) return;

  const copy = { ...copyTaskDraft(detail.draft, ports.createId), ...next.due };
  await writeTask(transaction, copy, timeContext.now);
  await transaction.update(tasks).set({ previousTaskId: task.id }).where(eq(tasks.id, copy.id));
  for (const reminder of seriesReminders) {
    await transaction
      .update(reminders)
      .set({
        ...NO_SNOOZE,
        targetId: copy.id,
        rule: reminder.rule && next.rule,
        silentThrough: next.silentThrough,
        undoState: { rule: reminder.rule, silentThrough: reminder.silentThrough },
      })
      .where(eq(reminders.id, reminder.id));
  }
}

/** Reverses `createNextOccurrence`. An edited or deleted copy stays, and keeps the series. */
export async function removeNextOccurrence(
  transaction: Transaction,
  taskId: string,
): Promise<void> {
  const copy = await transaction
    .delete(tasks)
    .where(
      and(
        eq(tasks.previousTaskId, taskId),
        eq(tasks.updatedAt, tasks.createdAt),
        isNull(tasks.deletedAt),
      ),
    )
    .returning({ id: tasks.id })
    .get();
  if (!copy) return;

  const copyReminders = await transaction
    .select()
    .from(reminders)
    .where(eq(reminders.targetId, copy.id));
  for (const { id, undoState } of copyReminders) {
    await transaction
      .update(reminders)
      .set({ ...undoState, targetId: taskId, undoState: null })
      .where(eq(reminders.id, id));
  }
}
