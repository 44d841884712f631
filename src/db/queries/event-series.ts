import { eq, inArray, or } from "drizzle-orm";

import { events } from "../schema/events";
import type { Reader } from "../transaction";

/** Matches the event `id` and the other segments of its series. */
export function isSegmentOf(reader: Reader, id: string) {
  const groupId = reader.select({ groupId: events.groupId }).from(events).where(eq(events.id, id));
  return or(eq(events.id, id), inArray(events.groupId, groupId));
}

/** Like `isSegmentOf`, but it also matches the segments' detached occurrences. */
export function isInSeriesOf(reader: Reader, id: string) {
  const segmentIds = reader.select({ id: events.id }).from(events).where(isSegmentOf(reader, id));
  return or(inArray(events.id, segmentIds), inArray(events.seriesId, segmentIds));
}
