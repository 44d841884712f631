import { and, eq, isNotNull } from "drizzle-orm";

import { selectActiveReminders } from "@/db/queries/active-reminders";
import { selectDeviceState, updateDeviceState } from "@/db/queries/settings";
import { reminders } from "@/db/schema/reminders";
import { tasks } from "@/db/schema/tasks";
import type { Transaction } from "@/db/transaction";
import { type CalendarDate, MINUTE_MS } from "@/lib/date/calendar-date";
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
async function followTimeZone(transaction: Transaction, timeContext: TimeContext): Promise<void> {
  const { timeZone } = timeContext;
  const previousZone = (await selectDeviceState(transaction)).timeZone;
  if (previousZone === null || previousZone === timeZone) return;

  const firingsBefore = await selectNextFirings(transaction, {
    ...timeContext,
    timeZone: previousZone,
  });
  await moveRepeatingTasks(transaction, previousZone, timeZone);
  const firingsAfter = await selectNextFirings(transaction, timeContext);
  for (const [id, before] of firingsBefore) {
    const correction = getTravelCorrection(before, firingsAfter.get(id) ?? null, timeContext);
    if (correction) await transaction.update(reminders).set(correction).where(eq(reminders.id, id));
  }
  await updateDeviceState(transaction, { timeZone });
}

/**
 * A write that reads or sets the due time of a repeating task. It can run before the reconciler has
 * seen a new zone, as Done on a notification does, so it applies the change first.
 */
export function writeInCurrentZone<Result>(
  { database, ports }: CommandContext,
  job: (transaction: Transaction, timeContext: TimeContext) => Promise<Result>,
): Promise<Result> {
  return database.write(async (transaction) => {
    const timeContext = readTimeContext(ports.clock);
    await followTimeZone(transaction, timeContext);
    return job(transaction, timeContext);
  });
}

/** Applies a zone change, or records the zone on the first launch. */
export async function applyTimeZoneChange(context: CommandContext): Promise<void> {
  const stored = await context.database.read(selectDeviceState);
  if (stored.timeZone === context.ports.clock.getRegion().timeZone) return;

  await writeInCurrentZone(context, async (transaction, { timeZone }) => {
    if (stored.timeZone === null) await updateDeviceState(transaction, { timeZone });
  });
}
