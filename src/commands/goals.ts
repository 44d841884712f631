import { and, eq, isNull, not } from "drizzle-orm";
import { differenceBy } from "es-toolkit";

import { isInList } from "@/db/bulk";
import { goals } from "@/db/schema/goals";
import { tasks } from "@/db/schema/tasks";
import { addTitleColumns } from "@/db/writes/derived-columns";
import { updateTasks, writeTask } from "@/db/writes/tasks";
import { type GoalDraft, goalDraftSchema } from "@/lib/goals/goal";
import { createTaskDraft } from "@/lib/tasks/task";
import { parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "./context";

export async function saveGoal({ database, ports }: CommandContext, input: GoalDraft) {
  const { tasks: linkedTasks, ...fields } = parseInput(goalDraftSchema, input);
  const goal = addTitleColumns(fields);
  const isLinked = isInList(
    tasks.id,
    linkedTasks.map((task) => task.id),
  );
  const now = ports.clock.now();

  await database.write(async (transaction) => {
    await transaction
      .insert(goals)
      .values({ ...goal, createdAt: now })
      .onConflictDoUpdate({ target: goals.id, set: goal });
    // A deleted task keeps its link, so that restoring it restores the link too.
    await updateTasks(
      transaction,
      and(eq(tasks.goalId, goal.id), isNull(tasks.deletedAt), not(isLinked)),
      { goalId: null },
      now,
    );
    const existingTasks = await updateTasks(
      transaction,
      isLinked,
      { goalId: goal.id },
      now,
    ).returning({ id: tasks.id });
    for (const { id, title } of differenceBy(linkedTasks, existingTasks, (task) => task.id)) {
      await writeTask(transaction, createTaskDraft(id, { title, goalId: goal.id }), now);
    }
  });
}
