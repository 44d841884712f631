import { and, eq, isNull, not } from "drizzle-orm";

import { isInList } from "@/db/bulk";
import { goals } from "@/db/schema/goals";
import { tasks } from "@/db/schema/tasks";
import { addTitleColumns } from "@/db/writes/derived-columns";
import { updateTasks } from "@/db/writes/tasks";
import { type GoalDraft, goalDraftSchema } from "@/lib/goals/goal";
import type { NewTask } from "@/lib/quick-add/new-task";
import { parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "./context";
import { writeInCurrentZone } from "./current-zone";
import { writeNewTasks } from "./tasks/add-tasks";

/** `newTasks` are created first, so `taskIds` can include them. */
export async function saveGoal(
  context: CommandContext,
  { newTasks, ...draft }: GoalDraft & { newTasks: NewTask[] },
) {
  const { taskIds, ...fields } = parseInput(goalDraftSchema, draft);
  const goal = addTitleColumns(fields);
  const isLinked = isInList(tasks.id, taskIds);

  await writeInCurrentZone(context, async (transaction, timeContext) => {
    const { now } = timeContext;
    await transaction
      .insert(goals)
      .values({ ...goal, createdAt: now })
      .onConflictDoUpdate({ target: goals.id, set: goal });
    // One at a time, because a goal lists its tasks oldest first.
    for (const newTask of newTasks)
      await writeNewTasks(transaction, [newTask], timeContext, context.ports.createId);
    // A deleted task keeps its link, so that restoring it restores the link too.
    await updateTasks(
      transaction,
      and(eq(tasks.goalId, goal.id), isNull(tasks.deletedAt), not(isLinked)),
      { goalId: null },
      now,
    );
    await updateTasks(transaction, isLinked, { goalId: goal.id }, now);
  });
}
