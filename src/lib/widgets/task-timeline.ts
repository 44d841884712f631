import { t } from "@lingui/core/macro";

import { formatDate, formatInstantTime } from "../date/format";
import type { TimeContext } from "../date/time-context";
import { getDayEnd } from "../date/time-zone";
import { getItemPath } from "../items/item";
import { formatDue, getDeadline, getDueDate, isPastDue } from "../tasks/due";
import { getTodaySortKey, sortTasks } from "../tasks/order";
import type { TaskSummary } from "../tasks/task";

import type { WidgetRow, WidgetTimeline } from "./snapshot";
import { buildEntries, type EntryContent } from "./timeline";

export const TASK_ROW_COUNT = 5;

/** Leaves out today's date, which the widget's subtitle shows. */
function describeDue(task: TaskSummary, timeContext: TimeContext): string | null {
  if (getDueDate(task, timeContext.timeZone) !== timeContext.today)
    return formatDue(task, timeContext);
  return task.dueAt === null ? null : formatInstantTime(task.dueAt, timeContext);
}

function buildTaskRow(task: TaskSummary, timeContext: TimeContext): WidgetRow {
  const { id, title, priority } = task;
  const path = getItemPath({ type: "task", id });
  const isOverdue = isPastDue(task, timeContext);
  const detail = describeDue(task, timeContext);
  return {
    title,
    detail,
    link: { label: [title, isOverdue && t`Overdue`, detail].filter(Boolean).join(", "), path },
    task: {
      id,
      priority,
      isOverdue,
      hasOpenSubtasks: task.doneSubtaskCount < task.subtaskCount,
      completeLink: { label: t`Complete ${title}`, path: `${path}?complete=1` },
    },
  };
}

function buildTaskContent(openTasks: TaskSummary[], timeContext: TimeContext): EntryContent {
  const { today, timeZone } = timeContext;
  const dayEnd = getDayEnd(today, timeZone);
  const dueTasks = openTasks.filter((task) => getDeadline(task, timeZone) < dayEnd);
  return {
    subtitle: formatDate(today, "short", timeContext),
    addLink: { label: t`Add a task`, path: `/task/new?date=${today}` },
    rows: sortTasks(dueTasks, getTodaySortKey, timeContext)
      .slice(0, TASK_ROW_COUNT)
      .map((task) => buildTaskRow(task, timeContext)),
    emptyText: t`Nothing due today. Tap + to add a task.`,
  };
}

/** The first rows of Today, for each moment of the days ahead. */
export function buildTaskTimeline(
  openTasks: TaskSummary[],
  timeContext: TimeContext,
): WidgetTimeline {
  const entries = buildEntries(
    {
      changeTimes: openTasks.flatMap(({ dueAt }) => (dueAt === null ? [] : dueAt + 1)),
      getContent: (entryContext) => buildTaskContent(openTasks, entryContext),
    },
    timeContext,
  );
  return { title: t`Today`, entries };
}
