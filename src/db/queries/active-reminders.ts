import { and, eq, gt, gte, isNotNull, isNull, lt, or, sql } from "drizzle-orm";

import { addCalendarDays } from "@/lib/date/calendar-date";
import type { TimeContext } from "@/lib/date/time-context";
import { getTaskAnchor } from "@/lib/reminders/firing-times";
import type { ActiveReminder } from "@/lib/reminders/firings";
import { DIARY_PROMPT_ID } from "@/lib/reminders/reminder";

import { isInList } from "../bulk";
import { pickColumns } from "../columns";
import { diaryEntries } from "../schema/diary";
import { events } from "../schema/events";
import { habitChecks, habits } from "../schema/habits";
import { notes } from "../schema/notes";
import { reminders } from "../schema/reminders";
import { subtasks, tasks } from "../schema/tasks";
import type { Reader } from "../transaction";

import { IS_OPEN_TASK } from "./task-conditions";

/** A habit's notification can still be in the tray this long after its day. */
const CHECK_LOOKBACK_DAYS = 7;

const HAS_ACTIVE_TARGET = or(
  sql`coalesce(${tasks.id}, ${habits.id}, ${events.id}, ${notes.id}, ${diaryEntries.id}) is not null`,
  eq(reminders.targetId, DIARY_PROMPT_ID),
);

/** Active reminders that may fire again, and those in `alsoIds` even if they will not. */
export async function selectActiveReminders(
  reader: Reader,
  { now, today, timeZone }: TimeContext,
  alsoIds: string[] = [],
): Promise<ActiveReminder[]> {
  const mayFireAgain = or(
    isNotNull(reminders.rule),
    gt(reminders.fireAt, now),
    gt(reminders.snoozedUntil, now),
    lt(reminders.offsetMinutes, 0),
    and(isNotNull(reminders.offsetMinutes), or(isNull(events.id), gte(events.lastDate, today))),
  );
  const rows = await reader
    .select({
      reminder: pickColumns(reminders, [
        "id",
        "targetType",
        "targetId",
        "fireAt",
        "offsetMinutes",
        "rule",
        "silentThrough",
      ]),
      ...pickColumns(reminders, ["snoozedUntil", "snoozedDate"]),
      ...pickColumns(tasks, ["dueAt", "dueDate"]),
      event: pickColumns(events, ["span", "rule", "excludedDates"]),
      targetTitle: sql<
        string | null
      >`coalesce(${tasks.title}, ${habits.name}, ${events.title}, ${notes.title})`,
      hasOpenSubtasks: sql`exists (
        select 1 from ${subtasks} where ${subtasks.taskId} = ${tasks.id} and not ${subtasks.done}
      )`.mapWith(Boolean),
      checkedDates: sql<string | null>`(
        select group_concat(${habitChecks.date}) from ${habitChecks}
        where ${habitChecks.habitId} = ${habits.id}
          and ${habitChecks.date} >= ${addCalendarDays(today, -CHECK_LOOKBACK_DAYS)}
      )`,
    })
    .from(reminders)
    .leftJoin(tasks, and(eq(tasks.id, reminders.targetId), IS_OPEN_TASK))
    .leftJoin(
      habits,
      and(eq(habits.id, reminders.targetId), isNull(habits.deletedAt), eq(habits.archived, false)),
    )
    .leftJoin(events, and(eq(events.id, reminders.targetId), isNull(events.deletedAt)))
    .leftJoin(notes, and(eq(notes.id, reminders.targetId), isNull(notes.deletedAt)))
    .leftJoin(
      diaryEntries,
      and(eq(diaryEntries.id, reminders.targetId), isNull(diaryEntries.deletedAt)),
    )
    .where(
      and(
        eq(reminders.enabled, true),
        HAS_ACTIVE_TARGET,
        or(mayFireAgain, isInList(reminders.id, alsoIds)),
      ),
    );

  return rows.map((row) => ({
    ...row.reminder,
    targetTitle: row.targetTitle,
    anchor: row.event ?? getTaskAnchor(row, timeZone),
    hasOpenSubtasks: row.hasOpenSubtasks,
    checkedDates: row.checkedDates?.split(",") ?? [],
    snooze:
      row.snoozedUntil && row.snoozedDate
        ? { fireAt: row.snoozedUntil, date: row.snoozedDate }
        : null,
  }));
}
