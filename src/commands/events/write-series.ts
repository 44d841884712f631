import { selectSegments } from "@/db/queries/event-series";
import { selectEventDraft, selectLiveEvent } from "@/db/queries/events";
import type { Transaction } from "@/db/transaction";
import { markEventDeleted } from "@/db/writes/events";
import type { EventDraft } from "@/lib/events/event";
import {
  applyEditToSegment,
  findMatchingOccurrence,
  listOtherSegments,
} from "@/lib/events/segments";
import type { Ports } from "@/ports";

import { type Selection, writeSelection } from "./write-selection";

/** Applies `draft` to the selected occurrences in every segment of its series. */
export async function writeSeriesEdit(
  transaction: Transaction,
  draft: EventDraft,
  { date, scope }: Selection,
  splitId: string,
  ports: Ports,
): Promise<void> {
  const stored = await selectLiveEvent(transaction, draft.id);
  const before = stored ? await selectEventDraft(transaction, stored, date) : draft;
  const segments = stored ? await selectSegments(transaction, stored) : [];
  const earlierIds = segments.slice(0, -1).map(({ id }) => id);

  function writeSegment(segmentDraft: EventDraft, selection: Selection) {
    const hasLaterSegment = earlierIds.includes(segmentDraft.id);
    return writeSelection(
      transaction,
      segmentDraft,
      { ...selection, splitId, hasLaterSegment },
      ports,
    );
  }

  await writeSegment(draft, { date, scope });
  for (const segment of listOtherSegments(segments, draft.id, scope)) {
    if (!draft.rule) {
      await markEventDeleted(transaction, segment.id, ports.clock.now());
      continue;
    }
    const matchingDate = findMatchingOccurrence(segment, date);
    const segmentDraft = await selectEventDraft(transaction, segment, matchingDate);
    await writeSegment(applyEditToSegment(segmentDraft, { before, after: draft }, ports.createId), {
      date: matchingDate,
      scope: "all",
    });
  }
}

/** Recently deleted lists the selected occurrences as one event, and restores them together. */
export async function writeSeriesDeletion(
  transaction: Transaction,
  draft: EventDraft,
  { date, scope }: Selection,
  splitId: string,
  ports: Ports,
): Promise<void> {
  const stored = await selectLiveEvent(transaction, draft.id);
  const segments = stored ? await selectSegments(transaction, stored) : [];
  const selectedId = await writeSelection(transaction, draft, { date, scope, splitId }, ports);
  const otherIds = listOtherSegments(segments, draft.id, scope).map(({ id }) => id);
  const now = ports.clock.now();
  for (const id of [selectedId, ...otherIds]) await markEventDeleted(transaction, id, now);
}
