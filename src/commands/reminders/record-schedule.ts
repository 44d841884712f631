import { and, eq, isNotNull, or, sql } from "drizzle-orm";

import { updateRows } from "@/db/bulk-update";
import { pickColumns } from "@/db/columns";
import type { Database } from "@/db/database";
import { reminders } from "@/db/schema/reminders";
import type { Reader } from "@/db/transaction";
import { NO_SNOOZE } from "@/db/writes/reminders";
import { type ActiveReminder, isOccurrenceClosed } from "@/lib/reminders/firings";
import type { ScheduledReminder } from "@/ports/reminder-scheduler";

type ScheduleRecord = Awaited<ReturnType<typeof selectScheduleRecords>>[number];

export function selectScheduleRecords(reader: Reader) {
  return reader
    .select(pickColumns(reminders, ["id", "osNotificationId", "snoozedUntil", "snoozedDate"]))
    .from(reminders)
    .where(or(isNotNull(reminders.osNotificationId), isNotNull(reminders.snoozedUntil)));
}

/** Stores each reminder's earliest notification id, and drops the snoozes of silent reminders. */
export async function recordSchedule(
  database: Database,
  records: ScheduleRecord[],
  activeReminders: ActiveReminder[],
  notifications: ScheduledReminder[],
): Promise<void> {
  const storedIds = new Map(records.map((record) => [record.id, record.osNotificationId]));
  const expectedIds = new Map<string, string | null>(records.map((record) => [record.id, null]));
  for (const { payload, osNotificationId } of notifications.toReversed()) {
    if (payload) expectedIds.set(payload.reminderId, osNotificationId);
  }
  const changedIds = [...expectedIds].filter(
    ([id, osNotificationId]) => storedIds.get(id) !== osNotificationId,
  );
  if (changedIds.length > 0) {
    const idRows = changedIds.map(([id, osNotificationId]) => ({ id, osNotificationId }));
    // An announcement would run the reconciler again.
    await database.writeSilently((transaction) =>
      updateRows(transaction, reminders, ["osNotificationId"], idRows),
    );
  }

  const staleSnoozes = records.filter(({ id, snoozedDate }) => {
    if (snoozedDate === null) return false;
    const reminder = activeReminders.find((active) => active.id === id);
    return !reminder || isOccurrenceClosed(reminder, snoozedDate);
  });
  if (staleSnoozes.length === 0) return;

  await database.write(async (transaction) => {
    for (const { id, snoozedUntil } of staleSnoozes) {
      // The reminder can have been snoozed again since `records` was read.
      await transaction
        .update(reminders)
        .set(NO_SNOOZE)
        .where(and(eq(reminders.id, id), sql`${reminders.snoozedUntil} = ${snoozedUntil}`));
    }
  });
}
