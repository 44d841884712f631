import { and, asc, desc, eq, inArray, isNotNull, isNull, or } from "drizzle-orm";

import type { TimeContext } from "@/lib/date/time-context";
import { PRIORITIES } from "@/lib/tasks/priority";
import type { WidgetSources } from "@/lib/widgets/build-snapshot";
import { TASK_ROW_COUNT } from "@/lib/widgets/task-timeline";

import { tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import { selectActiveReminders } from "./active-reminders";
import { selectSettings } from "./settings";
import { IS_OPEN_TASK } from "./task-conditions";
import { selectTaskSummaries } from "./task-lists";

const DUE_KINDS = [isNotNull(tasks.dueDate), and(isNull(tasks.dueDate), isNotNull(tasks.dueAt))];

/**
 * Today orders the tasks of one priority by deadline, whatever the time. So only the earliest few
 * of each priority can ever reach the widget, and each of those ranges is one index seek.
 */
function selectCandidateTasks(reader: Reader) {
  const ranges = PRIORITIES.flatMap((priority) =>
    DUE_KINDS.map((dueKind) =>
      reader
        .select({ id: tasks.id })
        .from(tasks)
        .where(and(IS_OPEN_TASK, eq(tasks.priority, priority), dueKind))
        .orderBy(asc(tasks.dueDate), asc(tasks.dueAt), desc(tasks.sortOrder))
        .limit(TASK_ROW_COUNT),
    ),
  );
  return selectTaskSummaries(reader, or(...ranges.map((range) => inArray(tasks.id, range))));
}

export async function selectWidgetSources(
  reader: Reader,
  timeContext: TimeContext,
): Promise<WidgetSources> {
  const [openTasks, reminders, settings] = await Promise.all([
    selectCandidateTasks(reader),
    selectActiveReminders(reader, timeContext),
    selectSettings(reader),
  ]);
  return { openTasks, reminders, settings };
}
