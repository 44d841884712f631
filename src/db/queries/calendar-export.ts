import { and, inArray, isNotNull, isNull, or } from "drizzle-orm";

import type { CalendarContent } from "@/lib/icalendar/write-calendar";

import { pickColumns } from "../columns";
import { events } from "../schema/events";
import { goals } from "../schema/goals";
import { reminders } from "../schema/reminders";
import { tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import { IS_OPEN_TASK } from "./task-conditions";

async function selectGoalsAsEvents(reader: Reader) {
  const rows = await reader
    .select(pickColumns(goals, ["id", "title", "targetDate"]))
    .from(goals)
    .where(isNull(goals.deletedAt));
  return rows.flatMap(({ id, title, targetDate }) => {
    if (targetDate === null) return [];
    const span = { allDay: true, startDate: targetDate, endDate: targetDate } as const;
    return { id, title, notes: "", span, rule: null, excludedDates: [] };
  });
}

/** Every event, goals' target dates, and the open tasks that have a due date. */
export async function selectCalendarContent(reader: Reader): Promise<CalendarContent> {
  const eventRows = await reader
    .select(pickColumns(events, ["id", "title", "notes", "span", "rule", "excludedDates"]))
    .from(events)
    .where(isNull(events.deletedAt));
  const taskRows = await reader
    .select(pickColumns(tasks, ["id", "title", "notes", "priority", "dueAt", "dueDate"]))
    .from(tasks)
    .where(and(IS_OPEN_TASK, or(isNotNull(tasks.dueAt), isNotNull(tasks.dueDate))));
  return {
    items: [...eventRows, ...(await selectGoalsAsEvents(reader)), ...taskRows],
    reminders: await reader
      .select(pickColumns(reminders, ["targetId", "fireAt", "offsetMinutes", "rule", "enabled"]))
      .from(reminders)
      .where(inArray(reminders.targetType, ["event", "task"])),
  };
}
