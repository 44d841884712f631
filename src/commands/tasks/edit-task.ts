import { eq } from "drizzle-orm";

import { isInList } from "@/db/bulk";
import { subtasks, tasks } from "@/db/schema/tasks";
import type { Transaction } from "@/db/transaction";
import { updateTasks, writeTask } from "@/db/writes/tasks";
import type { Instant } from "@/lib/date/time-zone";
import { type TaskDraft, taskDraftSchema } from "@/lib/tasks/task";
import { parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";

export async function validateAndWriteTasks(
  transaction: Transaction,
  inputs: TaskDraft[],
  now: Instant,
) {
  const drafts = inputs.map((input) => parseInput(taskDraftSchema, input));
  // Lists show the newest task first, so reversing keeps `inputs` in reading order.
  for (const draft of drafts.toReversed()) await writeTask(transaction, draft, now);
}

export async function saveTasks({ database, ports }: CommandContext, inputs: TaskDraft[]) {
  await database.write((transaction) =>
    validateAndWriteTasks(transaction, inputs, ports.clock.now()),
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
