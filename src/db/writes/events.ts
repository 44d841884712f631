import type { CalendarEvent } from "@/lib/events/event";

import { events } from "../schema/events";
import type { Transaction } from "../transaction";

import { addEventColumns } from "./derived-columns";

export async function writeEvent(transaction: Transaction, event: CalendarEvent) {
  const row = addEventColumns(event);
  await transaction.insert(events).values(row).onConflictDoUpdate({ target: events.id, set: row });
}
