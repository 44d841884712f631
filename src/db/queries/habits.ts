import { and, between, eq, isNotNull, isNull, max, min, sql } from "drizzle-orm";

import { type CalendarDate, type DateRange, getTrailingRange } from "@/lib/date/calendar-date";
import type { TimeContext } from "@/lib/date/time-context";
import type { HabitDraft, HabitSummary } from "@/lib/habits/habit";
import { getStreakOn } from "@/lib/habits/streak";

import { pickColumns } from "../columns";
import { habitChecks, habits } from "../schema/habits";
import { reminders } from "../schema/reminders";
import type { Reader } from "../transaction";

import { selectReminderDrafts } from "./reminder-drafts";

export function selectLiveHabit(reader: Reader, id: string) {
  return reader
    .select()
    .from(habits)
    .where(and(eq(habits.id, id), isNull(habits.deletedAt)))
    .get();
}

async function selectSummaries(
  reader: Reader,
  id: string | null,
  range: DateRange,
  today: CalendarDate,
): Promise<HabitSummary[]> {
  const isOfHabit = eq(habitChecks.habitId, habits.id);
  const latestDate = sql`(select max(${habitChecks.date}) from ${habitChecks} where ${isOfHabit} and ${habitChecks.date} <= ${today})`;
  const rows = await reader
    .select({
      habit: pickColumns(habits, [
        "id",
        "name",
        "weekdays",
        "pastSchedules",
        "archived",
        "createdAt",
      ]),
      latestCheck: pickColumns(habitChecks, ["date", "streak"]),
      rule: reminders.rule,
      marks: sql`(
        select json_group_object(${habitChecks.date}, iif(${habitChecks.skipped}, 'skipped', 'checked'))
        from ${habitChecks}
        where ${isOfHabit} and ${between(habitChecks.date, range.firstDate, range.lastDate)}
      )`.mapWith((json: string): HabitSummary["marks"] => JSON.parse(json)),
    })
    .from(habits)
    .leftJoin(habitChecks, and(isOfHabit, eq(habitChecks.date, latestDate)))
    .leftJoin(
      reminders,
      and(
        eq(reminders.targetId, habits.id),
        isNotNull(reminders.rule),
        eq(reminders.enabled, true),
      ),
    )
    .where(and(isNull(habits.deletedAt), id === null ? undefined : eq(habits.id, id)))
    .orderBy(habits.createdAt, habits.name);

  return rows.map(({ habit, latestCheck, rule, marks }) => ({
    ...habit,
    marks,
    reminderTime: rule?.time ?? null,
    streak: getStreakOn(habit, latestCheck, today),
  }));
}

/** Every habit, with its marks for the last 7 days. */
export function selectHabitSummaries(reader: Reader, { today }: TimeContext) {
  return selectSummaries(reader, null, getTrailingRange(today, 7), today);
}

/** One habit, with its marks within `range`. */
export async function selectHabitDetail(
  reader: Reader,
  { id, range }: { id: string; range: DateRange },
  { today }: TimeContext,
) {
  const [[summary], totals] = await Promise.all([
    selectSummaries(reader, id, range, today),
    reader
      .select({ bestStreak: max(habitChecks.streak), firstCheckDate: min(habitChecks.date) })
      .from(habitChecks)
      .where(eq(habitChecks.habitId, id))
      .get(),
  ]);
  return summary
    ? {
        ...summary,
        bestStreak: totals?.bestStreak ?? 0,
        firstCheckDate: totals?.firstCheckDate ?? null,
      }
    : null;
}

export async function selectHabitDraft(reader: Reader, id: string): Promise<HabitDraft | null> {
  const habit = await selectLiveHabit(reader, id);
  return habit
    ? {
        id,
        name: habit.name,
        weekdays: habit.weekdays,
        reminders: await selectReminderDrafts(reader, id),
      }
    : null;
}
