import { eq } from "drizzle-orm";

import { insertRows, isInList } from "@/db/bulk";
import { isInSeriesOf } from "@/db/queries/event-series";
import { events } from "@/db/schema/events";
import { reminders } from "@/db/schema/reminders";
import type { Reader } from "@/db/transaction";
import { writeEvent } from "@/db/writes/events";

import type { CommandContext } from "../context";

export type EventUndo = Awaited<ReturnType<typeof captureEventUndo>>;

/** Records the rows that a change to event `id` can touch. `splitId` is the event it may create. */
export async function captureEventUndo(reader: Reader, id: string, splitId: string) {
  const eventRows = await reader.select().from(events).where(isInSeriesOf(reader, id));
  const targetIds = [splitId, ...eventRows.map((row) => row.id)];
  const reminderRows = await reader
    .select()
    .from(reminders)
    .where(isInList(reminders.targetId, targetIds));
  return { splitId, targetIds, eventRows, reminderRows };
}

export async function undoEventChange(
  { database }: CommandContext,
  { splitId, targetIds, eventRows, reminderRows }: EventUndo,
) {
  await database.write(async (transaction) => {
    for (const row of eventRows) await writeEvent(transaction, row);
    await transaction.delete(events).where(eq(events.id, splitId));
    await transaction.delete(reminders).where(isInList(reminders.targetId, targetIds));
    await insertRows(transaction, reminders, reminderRows);
  });
}
