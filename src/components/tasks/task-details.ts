import { formatInstantTime } from "@/lib/date/format";
import type { TimeContext } from "@/lib/date/time-context";
import { summarizeRule } from "@/lib/repeat/describe-rule";
import { formatDue } from "@/lib/tasks/due";
import type { TaskSummary } from "@/lib/tasks/task";

import type { IconName } from "../basics/Icon";

type TaskDetail = { icon: IconName; text: string | null };

/** The small facts under a task's title. `isDateImplied` leaves out a date that a heading gives. */
export function listTaskDetails(
  task: TaskSummary,
  isDateImplied: boolean,
  timeContext: TimeContext,
): TaskDetail[] {
  const { dueAt, rule, subtaskCount, doneSubtaskCount } = task;
  const dueTime = dueAt === null ? null : formatInstantTime(dueAt, timeContext);
  const details: TaskDetail[] = [
    {
      icon: dueTime ? "time-outline" : "calendar-outline",
      text: isDateImplied ? dueTime : formatDue(task, timeContext),
    },
    { icon: "repeat", text: rule && summarizeRule(rule, timeContext) },
    { icon: "list-outline", text: subtaskCount > 0 ? `${doneSubtaskCount}/${subtaskCount}` : null },
    { icon: "pricetag-outline", text: task.labelNames },
  ];
  return details.filter((detail) => detail.text !== null);
}
