import { and, eq, isNotNull } from "drizzle-orm";

import { selectActiveReminders } from "@/db/queries/active-reminders";
import { selectDeviceState } from "@/db/queries/settings";
import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import type { Transaction } from "@/db/transaction";
import { updateDeviceState } from "@/db/writes/settings";
import { type CalendarDate, MINUTE_MS } from "@/lib/date/calendar-date";
import type { TimeContext } from "@/lib/date/time-context";
import { isKnownTimeZone, toInstant, toWallClock } from "@/lib/date/time-zone";
import { findRegularFiring, type Firing } from "@/lib/reminders/firings";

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

/** Gives each repeating task the wall-clock time in `toZone` that it had in `fromZone`. */
export async function moveRepeatingTasks(
  transaction: Transaction,
  fromZone: string,
  toZone: string,
) {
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
function getTimeZoneCorrection(
  before: Firing | null,
  after: Firing | null,
  { now, timeZone }: TimeContext,
) {
  // A one-off task keeps its instant, although that can fall on another date in the new zone.
  if (before?.fireAt === after?.fireAt) return null;

  // Zones are up to 26 hours apart, so two occurrences that have fired can be ahead again.
  let silentThrough: CalendarDate | null = null;
  let firing = after;
  while (firing && (!before || firing.date < before.date)) {
    silentThrough = toWallClock(firing.fireAt, timeZone).date;
    firing = findRegularFiring(firing.reminder, firing.fireAt, timeZone);
  }
  if (silentThrough) return { silentThrough };

  const wasSkipped = before && (!after || before.date < after.date);
  return wasSkipped ? { snoozedUntil: now + MINUTE_MS, snoozedDate: before.date } : null;
}

/** Keeps repeating tasks and reminders on the wall clock after the device's zone has changed. */
export async function followTimeZone(
  transaction: Transaction,
  timeContext: TimeContext,
): Promise<void> {
  const { timeZone } = timeContext;
  const previousZone = (await selectDeviceState(transaction)).timeZone;
  if (previousZone === null || previousZone === timeZone) return;
  await updateDeviceState(transaction, { timeZone });
  // A database restored from another phone can name a zone that this one lacks.
  if (!isKnownTimeZone(previousZone)) return;

  const firingsBefore = await selectNextFirings(transaction, {
    ...timeContext,
    timeZone: previousZone,
  });
  await moveRepeatingTasks(transaction, previousZone, timeZone);
  const firingsAfter = await selectNextFirings(transaction, timeContext);
  for (const [id, before] of firingsBefore) {
    const correction = getTimeZoneCorrection(before, firingsAfter.get(id) ?? null, timeContext);
    if (correction) await transaction.update(reminders).set(correction).where(eq(reminders.id, id));
  }
}
