import { t } from "@lingui/core/macro";
import { and, eq, isNotNull } from "drizzle-orm";

import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import { NO_SNOOZE, resetRelativeReminders } from "@/db/writes/reminders";
import { updateTasks } from "@/db/writes/tasks";
import { findRepeatRule } from "@/lib/reminders/reminder";
import { startRuleOn } from "@/lib/repeat/occurrences";
import { findNextOccurrence } from "@/lib/tasks/next-occurrence";
import type { TaskDue } from "@/lib/tasks/task";
import { InputError } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";
import { writeInCurrentZone } from "../current-zone";

import { selectOpenTasks, selectTaskReminders, type TaskMoveUndo } from "./task-move-undo";

/** Moves a repeating task to its next date uncompleted. The result is the argument of `undoTaskMove`. */
export function skipOccurrence(
  context: CommandContext,
  id: string,
): Promise<TaskMoveUndo & { due: TaskDue }> {
  return writeInCurrentZone(context, async (transaction, timeContext) => {
    const isTask = eq(tasks.id, id);
    const [task] = await selectOpenTasks(transaction, isTask);
    const previousReminders = await selectTaskReminders(transaction, [id]);
    const rule = findRepeatRule(previousReminders);
    const next = task && rule && findNextOccurrence({ ...task, rule }, timeContext);
    if (!next) throw new InputError({ id: t`This task has no later date.` });

    await updateTasks(transaction, isTask, next.due, timeContext.now);
    await resetRelativeReminders(transaction, [id]);
    await transaction
      .update(reminders)
      .set({ ...NO_SNOOZE, rule: startRuleOn(next.rule, next.date) })
      .where(and(eq(reminders.targetId, id), isNotNull(reminders.rule)));

    const movedTasks = await selectOpenTasks(transaction, isTask);
    return { due: next.due, movedTasks, previousTasks: [task], previousReminders };
  });
}
