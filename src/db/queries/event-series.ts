import { and, eq, inArray, isNull, or } from "drizzle-orm";
import { sortBy } from "es-toolkit";

import type { CalendarEvent } from "@/lib/events/event";
import { getSpanStart } from "@/lib/events/span";

import { events } from "../schema/events";
import type { Reader } from "../transaction";

/** Matches the event `id`, the other segments of its series, and their detached occurrences. */
export function isInSeriesOf(reader: Reader, id: string) {
  const groupId = reader.select({ groupId: events.groupId }).from(events).where(eq(events.id, id));
  const segmentIds = reader
    .select({ id: events.id })
    .from(events)
    .where(or(eq(events.id, id), inArray(events.groupId, groupId)));
  return or(inArray(events.id, segmentIds), inArray(events.seriesId, segmentIds));
}

/** The live segments of the series of `event`, earliest first. An undivided event is its only one. */
export async function selectSegments(
  reader: Reader,
  event: CalendarEvent,
): Promise<CalendarEvent[]> {
  if (event.groupId === null) return [event];
  const segments = await reader
    .select()
    .from(events)
    .where(and(eq(events.groupId, event.groupId), isNull(events.deletedAt)));
  return sortBy(segments, [({ span }) => getSpanStart(span).date]);
}
