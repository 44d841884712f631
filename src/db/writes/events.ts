import { and, eq, isNull, or } from "drizzle-orm";

import type { Instant } from "@/lib/date/time-zone";
import type { CalendarEvent } from "@/lib/events/event";

import { events } from "../schema/events";
import type { Transaction } from "../transaction";

import { addEventColumns } from "./derived-columns";

export async function writeEvent(transaction: Transaction, event: CalendarEvent) {
  const row = addEventColumns(event);
  await transaction.insert(events).values(row).onConflictDoUpdate({ target: events.id, set: row });
}

/** Moves an event and its detached occurrences to Recently deleted. */
export async function markEventDeleted(transaction: Transaction, id: string, deletedAt: Instant) {
  await transaction
    .update(events)
    .set({ deletedAt })
    .where(and(or(eq(events.id, id), eq(events.seriesId, id)), isNull(events.deletedAt)));
}
