import { eq } from "drizzle-orm";

import { isInList } from "@/db/bulk";
import { subtasks, tasks } from "@/db/schema/tasks";
import type { Transaction } from "@/db/transaction";
import { writeReminders } from "@/db/writes/reminders";
import { updateTasks, writeTask } from "@/db/writes/tasks";
import type { TimeContext } from "@/lib/date/time-context";
import { getDueDate } from "@/lib/tasks/due";
import { type TaskDraft, taskDraftSchema } from "@/lib/tasks/task";
import { parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";
import { writeInCurrentZone } from "../current-zone";

import { endSilenceBeforeDue } from "./task-series";

export async function validateAndWriteTasks(
  transaction: Transaction,
  inputs: TaskDraft[],
  { now, timeZone }: TimeContext,
) {
  const drafts = inputs.map((input) => parseInput(taskDraftSchema, input));
  // Lists show the newest task first, so reversing keeps `inputs` in reading order.
  for (const draft of drafts.toReversed()) {
    await endSilenceBeforeDue(transaction, draft, timeZone);
    await writeTask(transaction, draft, now);
    const target = { targetType: "task", targetId: draft.id } as const;
    // The silent days before the due date belong to a completed occurrence.
    await writeReminders(transaction, target, draft.reminders, now, getDueDate(draft, timeZone));
  }
}

export async function saveTasks(context: CommandContext, inputs: TaskDraft[]) {
  await writeInCurrentZone(context, (transaction, timeContext) =>
    validateAndWriteTasks(transaction, inputs, timeContext),
  );
}

export type SubtaskTicks = { taskId: string; subtaskIds: string[]; done: boolean };

export async function setSubtasksDone(
  { database, ports }: CommandContext,
  { taskId, subtaskIds, done }: SubtaskTicks,
) {
  await database.write(async (transaction) => {
    await transaction.update(subtasks).set({ done }).where(isInList(subtasks.id, subtaskIds));
    await updateTasks(transaction, eq(tasks.id, taskId), {}, ports.clock.now());
  });
}
