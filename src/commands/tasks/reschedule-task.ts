import { t } from "@lingui/core/macro";
import { eq } from "drizzle-orm";

import { selectLiveTask, selectTaskDraft } from "@/db/queries/task-detail";
import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import { moveCurrentOccurrence } from "@/lib/tasks/moved-firing";
import type { TaskDue } from "@/lib/tasks/task";
import { InputError } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";
import { writeInCurrentZone } from "../current-zone";

import { validateAndWriteTasks } from "./edit-task";
import { selectOpenTasks, selectTaskReminders, type TaskMoveUndo } from "./task-move-undo";

/**
 * Moves an open task with its reminders. Of a repeating task, only the current occurrence moves.
 * The result is the argument of `undoTaskMove`.
 */
export function rescheduleTask(
  context: CommandContext,
  { id, dueAt, dueDate }: TaskDue & { id: string },
): Promise<TaskMoveUndo> {
  return writeInCurrentZone(context, async (transaction, timeContext) => {
    const record = await selectLiveTask(transaction, id);
    if (!record) throw new InputError({ id: t`This task is no longer here.` });
    const task = await selectTaskDraft(transaction, record);
    const previousTasks = await selectOpenTasks(transaction, eq(tasks.id, id));
    const previousReminders = await selectTaskReminders(transaction, [id]);
    await validateAndWriteTasks(transaction, [{ ...task, dueAt, dueDate }], timeContext);

    const { timeZone } = timeContext;
    for (const { id: reminderId, rule } of task.reminders) {
      if (!rule) continue;
      const movedRule = moveCurrentOccurrence(rule, task, { dueAt, dueDate }, timeZone);
      await transaction
        .update(reminders)
        .set({ rule: movedRule })
        .where(eq(reminders.id, reminderId));
    }
    const movedTasks = await selectOpenTasks(transaction, eq(tasks.id, id));
    return { movedTasks, previousTasks, previousReminders };
  });
}
