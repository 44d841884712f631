import { and, eq, isNotNull } from "drizzle-orm";

import { selectActiveReminders } from "@/db/queries/active-reminders";
import { selectDeviceState, updateDeviceState } from "@/db/queries/settings";
import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import type { Transaction } from "@/db/transaction";
import { MINUTE_MS } from "@/lib/date/calendar-date";
import { readTimeContext, type TimeContext } from "@/lib/date/time-context";
import { toInstant, toWallClock } from "@/lib/date/time-zone";
import { findRegularFiring, type Firing } from "@/lib/reminders/firings";

import type { CommandContext } from "../context";

async function selectNextFirings(transaction: Transaction, timeContext: TimeContext) {
  const activeReminders = await selectActiveReminders(transaction, timeContext);
  return new Map(
    activeReminders
      .filter((reminder) => reminder.fireAt === null)
      .map((reminder) => [
        reminder.id,
        findRegularFiring(reminder, timeContext.now, timeContext.timeZone),
      ]),
  );
}

async function moveRepeatingTasks(transaction: Transaction, fromZone: string, toZone: string) {
  const repeatingTasks = await transaction
    .select({ id: tasks.id, dueAt: tasks.dueAt })
    .from(reminders)
    .innerJoin(tasks, and(eq(tasks.id, reminders.targetId), isNotNull(reminders.rule)));
  for (const { id, dueAt } of repeatingTasks) {
    if (dueAt === null) continue;
    await transaction
      .update(tasks)
      .set({ dueAt: toInstant(toWallClock(dueAt, fromZone), toZone) })
      .where(eq(tasks.id, id));
  }
}

/** Compares a reminder's next firing in the two zones, so that each occurrence fires once. */
function getTravelCorrection(
  before: Firing | null,
  after: Firing | null,
  { now, timeZone }: TimeContext,
) {
  const hasFiredAlready = after && (!before || after.date < before.date);
  if (hasFiredAlready) return { silentThrough: toWallClock(after.fireAt, timeZone).date };

  const wasSkipped = before && (!after || before.date < after.date);
  return wasSkipped ? { snoozedUntil: now + MINUTE_MS, snoozedDate: before.date } : null;
}

/** Keeps repeating tasks and reminders on the wall clock after the device's zone has changed. */
export async function applyTimeZoneChange({ database, ports }: CommandContext): Promise<void> {
  const timeContext = readTimeContext(ports.clock);
  const { timeZone } = timeContext;
  if ((await database.read(selectDeviceState)).timeZone === timeZone) return;

  await database.write(async (transaction) => {
    const previousZone = (await selectDeviceState(transaction)).timeZone;
    await updateDeviceState(transaction, { timeZone });
    if (previousZone === null) return;

    const firingsBefore = await selectNextFirings(transaction, {
      ...timeContext,
      timeZone: previousZone,
    });
    await moveRepeatingTasks(transaction, previousZone, timeZone);
    const firingsAfter = await selectNextFirings(transaction, timeContext);
    for (const [id, before] of firingsBefore) {
      const correction = getTravelCorrection(before, firingsAfter.get(id) ?? null, timeContext);
      if (correction)
        await transaction.update(reminders).set(correction).where(eq(reminders.id, id));
    }
  });
}
