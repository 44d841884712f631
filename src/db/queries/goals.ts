import { and, count, desc, eq, isNull, sql } from "drizzle-orm";

import type { GoalSummary } from "@/lib/goals/goal";

import { pickColumns } from "../columns";
import { goals } from "../schema/goals";
import { tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import { OPEN_SUBTASK_COUNT } from "./task-conditions";

const GOAL_COLUMNS = pickColumns(goals, ["id", "title", "targetDate"]);

/** Unfinished goals first, each group by target date. */
export function selectGoalSummaries(reader: Reader): Promise<GoalSummary[]> {
  const taskCount = count(tasks.id);
  const completedTaskCount = count(tasks.completedAt);
  return reader
    .select({ ...GOAL_COLUMNS, taskCount, completedTaskCount })
    .from(goals)
    .leftJoin(tasks, and(eq(tasks.goalId, goals.id), isNull(tasks.deletedAt)))
    .where(isNull(goals.deletedAt))
    .groupBy(goals.id)
    .orderBy(
      sql`${taskCount} > 0 and ${taskCount} = ${completedTaskCount}`,
      sql`${goals.targetDate} nulls last`,
      goals.createdAt,
    );
}

export function selectGoalTitles(reader: Reader) {
  return reader
    .select(pickColumns(goals, ["id", "title"]))
    .from(goals)
    .where(isNull(goals.deletedAt))
    .orderBy(desc(goals.createdAt));
}

export async function selectGoalDetail(reader: Reader, id: string) {
  const goal = await reader
    .select(GOAL_COLUMNS)
    .from(goals)
    .where(and(eq(goals.id, id), isNull(goals.deletedAt)))
    .get();
  if (!goal) return null;

  const linkedTasks = await reader
    .select({
      ...pickColumns(tasks, ["id", "title", "dueAt", "dueDate", "completedAt"]),
      openSubtaskCount: OPEN_SUBTASK_COUNT,
    })
    .from(tasks)
    .where(and(eq(tasks.goalId, id), isNull(tasks.deletedAt)))
    .orderBy(tasks.sortOrder);
  return { ...goal, tasks: linkedTasks };
}
