import { and, eq } from "drizzle-orm";

import { isInList } from "@/db/bulk";
import { selectLiveTask } from "@/db/queries/task-detail";
import { subtasks, tasks } from "@/db/schema/tasks";
import { updateTasks } from "@/db/writes/tasks";

import type { CommandContext } from "../context";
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
  { database, ports }: CommandContext,
  { id, openSubtasks }: CompletionRequest,
): Promise<CompletionResult> {
  return database.write(async (transaction) => {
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

    const now = ports.clock.now();
    await updateTasks(transaction, eq(tasks.id, id), { completedAt: now }, now);
    await createNextOccurrence(transaction, task, ports);
    return { status: "completed", tickedSubtaskIds: tickedRows.map((row) => row.id) };
  });
}

export async function reopenTask(
  { database, ports }: CommandContext,
  { id, tickedSubtaskIds = [] }: { id: string; tickedSubtaskIds?: string[] },
) {
  await database.write(async (transaction) => {
    await updateTasks(transaction, eq(tasks.id, id), { completedAt: null }, ports.clock.now());
    await transaction
      .update(subtasks)
      .set({ done: false })
      .where(isInList(subtasks.id, tickedSubtaskIds));
    await removeNextOccurrence(transaction, id);
  });
}
