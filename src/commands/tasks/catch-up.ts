import { lt } from "drizzle-orm";

import { isInList } from "@/db/bulk";
import { updateRows } from "@/db/bulk-update";
import { pickColumns } from "@/db/columns";
import { isTimedBefore } from "@/db/queries/task-conditions";
import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import { resetRelativeReminders } from "@/db/writes/reminders";
import { updateTasks } from "@/db/writes/tasks";
import { addCalendarDays } from "@/lib/date/calendar-date";
import { moveDue } from "@/lib/tasks/catch-up";
import { moveCurrentFiring } from "@/lib/tasks/moved-firing";

import type { CommandContext } from "../context";
import { writeInCurrentZone } from "../current-zone";

import { selectOpenTasks, selectTaskReminders, type TaskMoveUndo } from "./task-move-undo";

export type CatchUpTarget = "today" | "tomorrow";

/** Moves every overdue task to `target`. The result is the argument of `undoTaskMove`. */
export function catchUpTasks(
  context: CommandContext,
  target: CatchUpTarget,
): Promise<TaskMoveUndo> {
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
