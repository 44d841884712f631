import { and, lt, type SQL } from "drizzle-orm";

import { isInList } from "@/db/bulk";
import { updateRows } from "@/db/bulk-update";
import { pickColumns } from "@/db/columns";
import { IS_OPEN_TASK, isTimedBefore } from "@/db/queries/task-conditions";
import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import type { Reader } from "@/db/transaction";
import { resetRelativeReminders } from "@/db/writes/reminders";
import { updateTasks } from "@/db/writes/tasks";
import { addCalendarDays } from "@/lib/date/calendar-date";
import { moveDue } from "@/lib/tasks/catch-up";
import { moveCurrentFiring } from "@/lib/tasks/moved-firing";
import type { Task } from "@/lib/tasks/task";

import type { CommandContext } from "../context";
import { writeInCurrentZone } from "../reminders/time-zone-change";

// The columns that a catch-up changes.
const TASK_KEYS = ["dueAt", "dueDate", "updatedAt"] as const;
const REMINDER_KEYS = ["rule", "silentThrough", "snoozedUntil", "snoozedDate"] as const;

export type CatchUpTarget = "today" | "tomorrow";

type CatchUpResult = {
  movedTasks: Pick<Task, "id" | "updatedAt">[];
  previousTasks: Awaited<ReturnType<typeof selectOpenTasks>>;
  previousReminders: Awaited<ReturnType<typeof selectTaskReminders>>;
};

function selectOpenTasks(reader: Reader, where: SQL | undefined) {
  return reader
    .select(pickColumns(tasks, ["id", ...TASK_KEYS]))
    .from(tasks)
    .where(and(IS_OPEN_TASK, where));
}

function selectTaskReminders(reader: Reader, taskIds: string[]) {
  return reader
    .select(pickColumns(reminders, ["id", "targetId", ...REMINDER_KEYS]))
    .from(reminders)
    .where(isInList(reminders.targetId, taskIds));
}

/** Moves every overdue task to `target`. The result is the argument of `undoCatchUp`. */
export function catchUpTasks(
  context: CommandContext,
  target: CatchUpTarget,
): Promise<CatchUpResult> {
  return writeInCurrentZone(context, async (transaction, timeContext) => {
    const { now, today } = timeContext;
    const date = target === "today" ? today : addCalendarDays(today, 1);

    const previousTasks = [
      ...(await selectOpenTasks(transaction, lt(tasks.dueDate, today))),
      ...(await selectOpenTasks(transaction, isTimedBefore(now))),
    ];
    const taskIds = previousTasks.map(({ id }) => id);
    const previousReminders = await selectTaskReminders(transaction, taskIds);

    const moveById = new Map(
      previousTasks.map((task) => [task.id, { task, ...moveDue(task, date, timeContext) }]),
    );
    const dueChanges = [...moveById].map(([id, { due }]) => ({ id, ...due }));
    // Only the current occurrence of a repeating task moves or becomes all-day.
    const ruleChanges = previousReminders.flatMap(({ id, targetId, rule }) => {
      const move = moveById.get(targetId);
      if (!rule || !move) return [];
      const movedRule = moveCurrentFiring(rule, move.task, move.due, timeContext.timeZone);
      return { id, rule: { resumeTime: move.droppedTime ?? undefined, ...movedRule } };
    });
    await updateRows(transaction, tasks, ["dueAt", "dueDate"], dueChanges);
    await updateRows(transaction, reminders, ["rule"], ruleChanges);
    await resetRelativeReminders(transaction, taskIds);

    const movedTasks = await updateTasks(
      transaction,
      isInList(tasks.id, taskIds),
      {},
      now,
    ).returning(pickColumns(tasks, ["id", "updatedAt"]));
    return { movedTasks, previousTasks, previousReminders };
  });
}

/** A task that has been edited, completed or deleted since the catch-up stays as it is. */
export async function undoCatchUp(
  { database }: CommandContext,
  { movedTasks, previousTasks, previousReminders }: CatchUpResult,
) {
  await database.write(async (transaction) => {
    const movedAtById = new Map(movedTasks.map(({ id, updatedAt }) => [id, updatedAt]));
    const openTasks = await selectOpenTasks(
      transaction,
      isInList(tasks.id, [...movedAtById.keys()]),
    );
    const unchangedIds = new Set(
      openTasks
        .filter(({ id, updatedAt }) => updatedAt === movedAtById.get(id))
        .map(({ id }) => id),
    );
    const taskRows = previousTasks.filter(({ id }) => unchangedIds.has(id));
    const reminderRows = previousReminders.filter(({ targetId }) => unchangedIds.has(targetId));
    await updateRows(transaction, tasks, TASK_KEYS, taskRows);
    await updateRows(transaction, reminders, REMINDER_KEYS, reminderRows);
  });
}
