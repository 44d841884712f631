import { and, eq, inArray, isNotNull, isNull, lte, type SQL } from "drizzle-orm";

import { getItemTable } from "@/db/item-tables";
import { events } from "@/db/schema/events";
import { reminders } from "@/db/schema/reminders";
import type { Transaction } from "@/db/transaction";
import { DAY_MS } from "@/lib/date/calendar-date";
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
    await transaction
      .update(table)
      .set({ deletedAt })
      .where(and(eq(table.id, id), isNull(table.deletedAt)));
    if (type === "event") {
      await transaction
        .update(events)
        .set({ deletedAt })
        .where(and(eq(events.seriesId, id), isNull(events.deletedAt)));
    }
  });
}

/** Detached occurrences that were deleted with their series have its `deletedAt`. */
function wasDeletedWithSeries(transaction: Transaction, seriesId: string) {
  const seriesDeletedAt = transaction
    .select({ deletedAt: events.deletedAt })
    .from(events)
    .where(eq(events.id, seriesId));
  return and(eq(events.seriesId, seriesId), inArray(events.deletedAt, seriesDeletedAt));
}

export async function restoreItem({ database }: CommandContext, { type, id }: ItemRef) {
  const table = getItemTable(type);
  await database.write(async (transaction) => {
    if (type === "event") {
      await transaction
        .update(events)
        .set({ deletedAt: null })
        .where(wasDeletedWithSeries(transaction, id));
    }
    await transaction.update(table).set({ deletedAt: null }).where(eq(table.id, id));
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

export async function purgeItem({ database, diaryGate }: CommandContext, { type, id }: ItemRef) {
  if (type === "diary") await diaryGate.assertOpen();
  const table = getItemTable(type);
  await database.write(async (transaction) => {
    if (type === "event") await purgeRows(transaction, type, wasDeletedWithSeries(transaction, id));
    await purgeRows(transaction, type, and(eq(table.id, id), isNotNull(table.deletedAt)));
  });
}

export async function purgeExpiredItems({ database, ports }: CommandContext) {
  const cutoff = ports.clock.now() - DELETED_ITEM_RETENTION_DAYS * DAY_MS;
  await database.write(async (transaction) => {
    for (const type of ITEM_TYPES)
      await purgeRows(transaction, type, lte(getItemTable(type).deletedAt, cutoff));
  });
}
