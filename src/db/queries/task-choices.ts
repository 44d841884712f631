import { and, desc, eq, isNull, lt, type SQL } from "drizzle-orm";

import type { TimeContext } from "@/lib/date/time-context";
import type { TaskChoice } from "@/lib/tasks/task";

import { pickColumns } from "../columns";
import { PAGE_SIZE } from "../page";
import { goals } from "../schema/goals";
import { tasks } from "../schema/tasks";
import { matchesSearch } from "../search";
import type { Reader } from "../transaction";

import { IS_OPEN_TASK, isTimedBefore } from "./task-conditions";

function selectChoices(reader: Reader, where: SQL | undefined, searchQuery: string) {
  return reader
    .select({
      ...pickColumns(tasks, ["id", "title", "dueAt", "dueDate", "completedAt"]),
      goalTitle: goals.title,
    })
    .from(tasks)
    .leftJoin(goals, and(eq(goals.id, tasks.goalId), isNull(goals.deletedAt)))
    .where(and(where, matchesSearch(tasks.searchText, searchQuery)));
}

/** The newest tasks that match `searchQuery`. Completed ones appear only in a search. */
export function selectTaskChoices(reader: Reader, searchQuery: string): Promise<TaskChoice[]> {
  return selectChoices(
    reader,
    searchQuery === "" ? IS_OPEN_TASK : isNull(tasks.deletedAt),
    searchQuery,
  )
    .orderBy(desc(tasks.sortOrder))
    .limit(PAGE_SIZE);
}

/** A few of the overdue tasks, latest first, then a few of the undated ones. */
export async function selectUnscheduledTasks(
  reader: Reader,
  searchQuery: string,
  { now, today }: TimeContext,
): Promise<TaskChoice[]> {
  const ranges = [
    { where: isTimedBefore(now), orderBy: [desc(tasks.dueAt)] },
    { where: lt(tasks.dueDate, today), orderBy: [desc(tasks.dueDate)] },
    {
      where: and(isNull(tasks.dueDate), isNull(tasks.dueAt)),
      orderBy: [desc(tasks.priority), desc(tasks.sortOrder)],
    },
  ];
  const rowsByRange = await Promise.all(
    ranges.map(({ where, orderBy }) =>
      selectChoices(reader, and(IS_OPEN_TASK, where), searchQuery)
        .orderBy(...orderBy)
        .limit(PAGE_SIZE / ranges.length),
    ),
  );
  return rowsByRange.flat();
}
