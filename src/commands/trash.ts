import { and, eq, inArray, isNotNull, isNull, lte, type SQL } from "drizzle-orm";

import { getItemTable } from "@/db/item-tables";
import { isInSeriesOf } from "@/db/queries/event-series";
import { selectSegments } from "@/db/queries/events";
import { events } from "@/db/schema/events";
import { reminders } from "@/db/schema/reminders";
import type { Transaction } from "@/db/transaction";
import { markEventDeleted, writeEvent } from "@/db/writes/events";
import { DAY_MS } from "@/lib/date/calendar-date";
import { separateRestoredSegment } from "@/lib/events/segments";
import {
  DELETED_ITEM_RETENTION_DAYS,
  ITEM_TYPES,
  type ItemRef,
  type ItemType,
} from "@/lib/items/item";

import type { CommandContext } from "./context";

export async function deleteItem({ database, ports }: CommandContext, { type, id }: ItemRef) {
  const table = getItemTable(type);
  const deletedAt = ports.clock.now();
  await database.write(async (transaction) => {
    if (type === "event") return markEventDeleted(transaction, id, deletedAt);
    await transaction
      .update(table)
      .set({ deletedAt })
      .where(and(eq(table.id, id), isNull(table.deletedAt)));
  });
}

/** Matches a deleted item. Events of one series that were deleted together count as one item. */
function isDeletedItem(transaction: Transaction, { type, id }: ItemRef) {
  const table = getItemTable(type);
  if (type !== "event") return and(eq(table.id, id), isNotNull(table.deletedAt));

  const deletedAt = transaction
    .select({ deletedAt: events.deletedAt })
    .from(events)
    .where(eq(events.id, id));
  return and(isInSeriesOf(transaction, id), inArray(events.deletedAt, deletedAt));
}

export async function restoreItem({ database }: CommandContext, item: ItemRef) {
  await database.write(async (transaction) => {
    await transaction
      .update(getItemTable(item.type))
      .set({ deletedAt: null })
      .where(isDeletedItem(transaction, item));
    if (item.type !== "event") return;
    const segments = await selectSegments(transaction, item.id);
    for (const segment of separateRestoredSegment(segments, item.id))
      await writeEvent(transaction, segment);
  });
}

async function purgeRows(transaction: Transaction, type: ItemType, where: SQL | undefined) {
  const table = getItemTable(type);
  const purgedIds = transaction.select({ id: table.id }).from(table).where(where);
  if (!(await purgedIds.get())) return;
  // `targetId` is polymorphic, so no foreign key cascades to reminders.
  await transaction.delete(reminders).where(inArray(reminders.targetId, purgedIds));
  await transaction.delete(table).where(where);
}

export async function purgeItem({ database, diaryGate }: CommandContext, item: ItemRef) {
  if (item.type === "diary") await diaryGate.assertOpen();
  await database.write((transaction) =>
    purgeRows(transaction, item.type, isDeletedItem(transaction, item)),
  );
}

export async function purgeExpiredItems({ database, ports }: CommandContext) {
  const cutoff = ports.clock.now() - DELETED_ITEM_RETENTION_DAYS * DAY_MS;
  await database.write(async (transaction) => {
    for (const type of ITEM_TYPES)
      await purgeRows(transaction, type, lte(getItemTable(type).deletedAt, cutoff));
  });
}
