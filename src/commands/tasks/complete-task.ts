import { and, eq } from "drizzle-orm";

import { isInList } from "@/db/bulk";
import { selectLiveTask } from "@/db/queries/task-detail";
import { subtasks, tasks } from "@/db/schema/tasks";

import type { CommandContext } from "../context";
import { writeInCurrentZone } from "../current-zone";

import { createNextOccurrence, removeNextOccurrence } from "./task-series";

type CompletionRequest = {
  id: string;
  /** What to do with unticked subtasks. `ask` changes nothing if there are any. */
  openSubtasks: "ask" | "tick" | "keep";
};

type CompletionResult = {
  status: "completed" | "needsConfirmation" | "unchanged" | "notFound";
  /** The subtasks that this call ticked, for `reopenTask`. */
  tickedSubtaskIds: string[];
};

export function completeTask(
  context: CommandContext,
  { id, openSubtasks }: CompletionRequest,
): Promise<CompletionResult> {
  return writeInCurrentZone(context, async (transaction, { now }) => {
    const task = await selectLiveTask(transaction, id);
    if (!task) return { status: "notFound", tickedSubtaskIds: [] };
    if (task.completedAt !== null) return { status: "unchanged", tickedSubtaskIds: [] };

    const isOpenSubtask = and(eq(subtasks.taskId, id), eq(subtasks.done, false));
    if (openSubtasks === "ask") {
      const openSubtask = await transaction
        .select({ id: subtasks.id })
        .from(subtasks)
        .where(isOpenSubtask)
        .get();
      if (openSubtask) return { status: "needsConfirmation", tickedSubtaskIds: [] };
    }
    const tickedRows =
      openSubtasks === "tick"
        ? await transaction
            .update(subtasks)
            .set({ done: true })
            .where(isOpenSubtask)
            .returning({ id: subtasks.id })
        : [];

    // `updatedAt` stays, so that a copy which is completed and reopened still counts as untouched.
    await transaction.update(tasks).set({ completedAt: now }).where(eq(tasks.id, id));
    await createNextOccurrence(transaction, task, context.ports);
    return { status: "completed", tickedSubtaskIds: tickedRows.map((row) => row.id) };
  });
}

export async function reopenTask(
  context: CommandContext,
  { id, tickedSubtaskIds = [] }: { id: string; tickedSubtaskIds?: string[] },
) {
  await writeInCurrentZone(context, async (transaction, { timeZone }) => {
    await transaction.update(tasks).set({ completedAt: null }).where(eq(tasks.id, id));
    await transaction
      .update(subtasks)
      .set({ done: false })
      .where(isInList(subtasks.id, tickedSubtaskIds));
    await removeNextOccurrence(transaction, id, timeZone);
  });
}
