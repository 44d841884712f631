import { eq } from "drizzle-orm";

import { selectTaskDetail } from "@/db/queries/task-detail";
import { reminders } from "@/db/schema/reminders";
import { moveCurrentFiring } from "@/lib/tasks/moved-firing";
import { getSeriesTime } from "@/lib/tasks/next-occurrence";
import type { TaskDue } from "@/lib/tasks/task";

import type { CommandContext } from "../context";
import { writeInCurrentZone } from "../reminders/time-zone-change";

import { validateAndWriteTasks } from "./edit-task";

/** Moves a task with its reminders. Of a repeating task, only the current occurrence moves. */
export async function rescheduleTask(
  context: CommandContext,
  { id, dueAt, dueDate }: TaskDue & { id: string },
) {
  await writeInCurrentZone(context, async (transaction, timeContext) => {
    const task = (await selectTaskDetail(transaction, id))?.draft;
    if (!task) return;
    await validateAndWriteTasks(transaction, [{ ...task, dueAt, dueDate }], timeContext);

    const { timeZone } = timeContext;
    for (const { id: reminderId, rule } of task.reminders) {
      if (!rule) continue;
      const movedRule = {
        resumeTime: getSeriesTime({ ...task, rule }, timeZone),
        ...moveCurrentFiring(rule, task, { dueAt, dueDate }, timeZone),
      };
      await transaction
        .update(reminders)
        .set({ rule: movedRule })
        .where(eq(reminders.id, reminderId));
    }
  });
}
