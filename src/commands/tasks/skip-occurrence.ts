import { t } from "@lingui/core/macro";
import { and, eq, isNotNull } from "drizzle-orm";

import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import { NO_SNOOZE } from "@/db/writes/reminders";
import { updateTasks } from "@/db/writes/tasks";
import { addCalendarDays, getLaterDate } from "@/lib/date/calendar-date";
import type { TimeContext } from "@/lib/date/time-context";
import { findRepeatRule } from "@/lib/reminders/reminder";
import type { RepeatRule } from "@/lib/repeat/rule";
import { getDueDate } from "@/lib/tasks/due";
import { findNextOccurrence } from "@/lib/tasks/next-occurrence";
import type { TaskDue } from "@/lib/tasks/task";
import { InputError } from "@/lib/validation/input-error";

import type { CommandContext } from "../context";
import { writeInCurrentZone } from "../current-zone";

import { selectOpenTasks, selectTaskReminders, type TaskMoveUndo } from "./task-move-undo";

/** An interval after completion counts from the due date, unless that has passed. */
function findOccurrenceAfterSkip(task: TaskDue, rule: RepeatRule, timeContext: TimeContext) {
  const dueDate = getDueDate(task, timeContext.timeZone) ?? timeContext.today;
  const today = getLaterDate(timeContext.today, dueDate);
  return findNextOccurrence({ ...task, rule }, { ...timeContext, today });
}

/** Moves a repeating task to its next date. The result is the argument of `undoTaskMove`. */
export function skipOccurrence(
  context: CommandContext,
  id: string,
): Promise<TaskMoveUndo & { due: TaskDue }> {
  return writeInCurrentZone(context, async (transaction, timeContext) => {
    const isTask = eq(tasks.id, id);
    const [task] = await selectOpenTasks(transaction, isTask);
    const previousReminders = await selectTaskReminders(transaction, [id]);
    const rule = findRepeatRule(previousReminders);
    const next = task && rule && findOccurrenceAfterSkip(task, rule, timeContext);
    if (!next) throw new InputError({ id: t`This task has no later date.` });

    await updateTasks(transaction, isTask, next.due, timeContext.now);
    await transaction
      .update(reminders)
      .set({ ...NO_SNOOZE, silentThrough: next.silentThrough })
      .where(and(eq(reminders.targetId, id), isNotNull(reminders.offsetMinutes)));
    await transaction
      .update(reminders)
      .set({ ...NO_SNOOZE, rule: next.rule, silentThrough: addCalendarDays(next.date, -1) })
      .where(and(eq(reminders.targetId, id), isNotNull(reminders.rule)));

    const movedTasks = await selectOpenTasks(transaction, isTask);
    return { due: next.due, movedTasks, previousTasks: [task], previousReminders };
  });
}
