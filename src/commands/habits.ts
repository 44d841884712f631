import { t } from "@lingui/core/macro";
import { and, desc, eq, gte, lt } from "drizzle-orm";
import { sortBy } from "es-toolkit";

import { insertRows } from "@/db/bulk";
import { selectLiveHabit } from "@/db/queries/habits";
import { habitChecks, habits } from "@/db/schema/habits";
import type { Reader, Transaction } from "@/db/transaction";
import { addHabitColumns } from "@/db/writes/derived-columns";
import { writeReminders } from "@/db/writes/reminders";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { type Habit, type HabitDraft, habitDraftSchema, type HabitMark } from "@/lib/habits/habit";
import { followHabitWeekdays, getPastSchedules } from "@/lib/habits/schedule";
import { computeRunningStreaks } from "@/lib/habits/streak";
import { InputError, parseInput } from "@/lib/validation/input-error";

import type { CommandContext } from "./context";

function selectCheckBefore(reader: Reader, habitId: string, date: CalendarDate) {
  return reader
    .select()
    .from(habitChecks)
    .where(and(eq(habitChecks.habitId, habitId), lt(habitChecks.date, date)))
    .orderBy(desc(habitChecks.date))
    .limit(1)
    .get();
}

/** Rewrites the running streak of each check from `firstDate` on. */
async function updateStreaks(transaction: Transaction, habit: Habit, firstDate: CalendarDate) {
  const previousCheck = await selectCheckBefore(transaction, habit.id, firstDate);
  const laterChecks = await transaction
    .delete(habitChecks)
    .where(and(eq(habitChecks.habitId, habit.id), gte(habitChecks.date, firstDate)))
    .returning();
  await insertRows(
    transaction,
    habitChecks,
    computeRunningStreaks(habit, sortBy(laterChecks, ["date"]), previousCheck),
  );
}

export async function saveHabit({ database, ports }: CommandContext, input: HabitDraft) {
  const { reminders, ...fields } = parseInput(habitDraftSchema, input);
  const { now, today } = readTimeContext(ports.clock);
  await database.write(async (transaction) => {
    const stored = await selectLiveHabit(transaction, fields.id);
    // Without an earlier check there is no history to preserve, so the change is a correction.
    const hasHistory = stored && (await selectCheckBefore(transaction, fields.id, today));
    const pastSchedules = hasHistory ? getPastSchedules(stored, fields.weekdays, today) : [];
    const habit = addHabitColumns({
      archived: false,
      createdAt: now,
      deletedAt: null,
      ...stored,
      ...fields,
      pastSchedules,
    });

    await transaction
      .insert(habits)
      .values(habit)
      .onConflictDoUpdate({ target: habits.id, set: habit });
    await updateStreaks(transaction, habit, today);
    await writeReminders(
      transaction,
      { targetType: "habit", targetId: habit.id },
      reminders.map((reminder) => followHabitWeekdays(reminder, habit.weekdays)),
      now,
    );
  });
}

export async function setHabitArchived(
  { database }: CommandContext,
  { id, archived }: Pick<Habit, "id" | "archived">,
) {
  await database.write((transaction) =>
    transaction.update(habits).set({ archived }).where(eq(habits.id, id)),
  );
}

export type HabitDayChange = { habitId: string; date: CalendarDate; mark: HabitMark | null };

export async function setHabitDay(
  { database, ports }: CommandContext,
  { habitId, date, mark }: HabitDayChange,
) {
  if (date > readTimeContext(ports.clock).today)
    throw new InputError({ date: t`That day hasn't come yet.` });

  await database.write(async (transaction) => {
    const habit = await selectLiveHabit(transaction, habitId);
    if (!habit) return;
    await transaction
      .delete(habitChecks)
      .where(and(eq(habitChecks.habitId, habitId), eq(habitChecks.date, date)));
    if (mark)
      await transaction
        .insert(habitChecks)
        .values({ habitId, date, skipped: mark === "skipped", streak: 0 });
    await updateStreaks(transaction, habit, date);
  });
}
