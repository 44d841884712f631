import { and, eq, gte, isNull } from "drizzle-orm";

import { selectReminderDrafts } from "@/db/queries/reminder-drafts";
import { selectLiveTask, selectTaskDraft, type TaskRecord } from "@/db/queries/task-detail";
import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import type { Transaction } from "@/db/transaction";
import { NO_SNOOZE } from "@/db/writes/reminders";
import { writeTask } from "@/db/writes/tasks";
import { addCalendarDays } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { toInstant, toWallClock } from "@/lib/date/time-zone";
import { findRepeatRule } from "@/lib/reminders/reminder";
import { copyTaskDraft } from "@/lib/tasks/copy";
import { getDueDate } from "@/lib/tasks/due";
import { findNextOccurrence } from "@/lib/tasks/next-occurrence";
import type { TaskDraft } from "@/lib/tasks/task";
import type { Ports } from "@/ports";

/** How many completions of one series can be undone in turn with their reminders' state. */
const MAX_UNDO_DEPTH = 10;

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
  if (!next) return;

  const draft = await selectTaskDraft(transaction, task);
  const copy = { ...copyTaskDraft(draft, ports.createId), ...next.due };
  await writeTask(transaction, copy, timeContext.now);
  await transaction.update(tasks).set({ previousTaskId: task.id }).where(eq(tasks.id, copy.id));
  const due = task.dueAt === null ? null : toWallClock(task.dueAt, timeContext.timeZone);
  for (const reminder of seriesReminders) {
    const state = { rule: reminder.rule, silentThrough: reminder.silentThrough, due };
    await transaction
      .update(reminders)
      .set({
        ...NO_SNOOZE,
        targetId: copy.id,
        rule: reminder.rule && next.rule,
        silentThrough: next.silentThrough,
        undoStates: [state, ...(reminder.undoStates ?? [])].slice(0, MAX_UNDO_DEPTH),
      })
      .where(eq(reminders.id, reminder.id));
  }
}

/** Reverses `createNextOccurrence`, unless the copy is completed, or is edited and not deleted. */
export async function removeNextOccurrence(
  transaction: Transaction,
  taskId: string,
  timeZone: string,
): Promise<void> {
  const copy = await transaction.select().from(tasks).where(eq(tasks.previousTaskId, taskId)).get();
  if (!copy || copy.completedAt !== null) return;
  const isEdited = copy.updatedAt !== copy.createdAt;
  if (isEdited && copy.deletedAt === null) return;
  // A task that was given a repeat after its completion is a series of its own.
  if (findRepeatRule(await selectReminderDrafts(transaction, taskId))) return;

  // An edited copy stays in Recently deleted, as a one-off task.
  const isCopy = eq(tasks.id, copy.id);
  if (isEdited) await transaction.update(tasks).set({ previousTaskId: null }).where(isCopy);
  else await transaction.delete(tasks).where(isCopy);

  const copyReminders = await transaction
    .select()
    .from(reminders)
    .where(isSeriesReminderOf(copy.id));
  for (const { id, undoStates } of copyReminders) {
    const [state, ...earlierStates] = undoStates ?? [];
    const { rule, silentThrough = null, due } = state ?? {};
    await transaction
      .update(reminders)
      .set({ rule, silentThrough, targetId: taskId, undoStates: earlierStates })
      .where(eq(reminders.id, id));
    // A completed task does not follow a time zone change, but a repeating one does.
    if (rule && due)
      await transaction
        .update(tasks)
        .set({ dueAt: toInstant(due, timeZone) })
        .where(eq(tasks.id, taskId));
  }
}

/** Call it before writing `draft`: a copy moved back into its silent days must fire when due. */
export async function endSilenceBeforeDue(
  transaction: Transaction,
  draft: TaskDraft,
  timeZone: string,
): Promise<void> {
  const dueDate = getDueDate(draft, timeZone);
  if (!dueDate || !draft.reminders.some(({ rule }) => rule)) return;

  const storedTask = await selectLiveTask(transaction, draft.id);
  const storedDueDate = storedTask && getDueDate(storedTask, timeZone);
  if (!storedDueDate || storedDueDate <= dueDate) return;
  await transaction
    .update(reminders)
    .set({ silentThrough: addCalendarDays(dueDate, -1) })
    .where(and(isSeriesReminderOf(draft.id), gte(reminders.silentThrough, dueDate)));
}
