import { selectEventDraft, selectSegments } from "@/db/queries/events";
import type { Transaction } from "@/db/transaction";
import { markEventDeleted, writeEvent } from "@/db/writes/events";
import type { CalendarDate } from "@/lib/date/calendar-date";
import type { CalendarEvent, EventDraft } from "@/lib/events/event";
import {
  applyEditToSegment,
  type DraftEdit,
  isEndEdited,
  isPatternEdited,
  keepSegmentEnd,
} from "@/lib/events/segment-edit";
import {
  alignLaterSegments,
  endSegmentOn,
  findCountedEndDate,
  findMatchingOccurrence,
  listCoveredSegments,
  showSeriesEnd,
} from "@/lib/events/segments";
import { getSpanStart } from "@/lib/events/span";
import { getEndDate } from "@/lib/repeat/occurrences";
import type { Ports } from "@/ports";

import { type SeriesSelection, writeSelection } from "./write-selection";

function resolveEndDate(edit: DraftEdit, segments: CalendarEvent[], startDate: CalendarDate) {
  const { rule } = edit.after;
  const isMoved = getSpanStart(edit.before.span).date !== getSpanStart(edit.after.span).date;
  return rule?.count && !isMoved && !isPatternEdited(edit)
    ? findCountedEndDate(segments, startDate, rule.count)
    : rule && getEndDate({ ...rule, startDate });
}

/** Applies `draft` to the selected occurrences in every segment of its series. */
export async function writeSeriesEdit(
  transaction: Transaction,
  draft: EventDraft,
  selection: SeriesSelection,
  ports: Ports,
): Promise<void> {
  const segments = await selectSegments(transaction, draft.id);
  const stored = segments.find(({ id }) => id === draft.id);
  const coveredSegments = listCoveredSegments(segments, draft.id, selection.scope);
  if (!stored || segments.length === 1) {
    await writeSelection(transaction, draft, selection, ports);
    return;
  }

  const ownDraft = await selectEventDraft(transaction, stored, selection.date);
  const edit = { before: showSeriesEnd(ownDraft, segments), after: draft };
  const startDate = (selection.scope === "all" && segments[0]?.rule?.startDate) || selection.date;
  // Undefined leaves each segment's end alone, and null makes the series endless.
  const endDate = isEndEdited(edit) ? resolveEndDate(edit, coveredSegments, startDate) : undefined;

  function writeSegment(values: EventDraft, segmentSelection: SeriesSelection) {
    const hasLaterSegment = values.id !== segments.at(-1)?.id;
    const endedValues =
      endDate === undefined ? values : endSegmentOn(values, endDate, hasLaterSegment);
    return writeSelection(transaction, endedValues, segmentSelection, ports);
  }

  const now = ports.clock.now();
  const writtenIds: string[] = [];
  for (const segment of coveredSegments) {
    // The edited occurrence can have moved to before the start of its segment.
    const spans = segment === stored ? [segment.span, draft.span] : [segment.span];
    const isPastEnd = endDate && spans.every((span) => getSpanStart(span).date > endDate);
    if (isPastEnd || (!draft.rule && segment !== stored)) {
      await markEventDeleted(transaction, segment.id, now);
    } else if (segment === stored) {
      const rule = keepSegmentEnd(draft.rule, ownDraft);
      writtenIds.push(await writeSegment({ ...draft, rule }, selection));
    } else {
      const date = findMatchingOccurrence(segment, selection.date);
      const current = await selectEventDraft(transaction, segment, date);
      const values = applyEditToSegment(current, edit, ports.createId);
      writtenIds.push(await writeSegment(values, { ...selection, date, scope: "all" }));
    }
  }

  if (!isPatternEdited(edit)) return;
  const written = (await selectSegments(transaction, draft.id)).filter(({ id }) =>
    writtenIds.includes(id),
  );
  for (const segment of alignLaterSegments(written)) await writeEvent(transaction, segment);
}

/** Recently deleted lists the selected occurrences as one event, and restores them together. */
export async function writeSeriesDeletion(
  transaction: Transaction,
  event: CalendarEvent,
  selection: SeriesSelection,
  ports: Ports,
): Promise<void> {
  const now = ports.clock.now();
  const segments = await selectSegments(transaction, event.id);
  const draft = await selectEventDraft(transaction, event, selection.date);
  const selectedId = await writeSelection(transaction, draft, selection, ports);
  for (const { id } of listCoveredSegments(segments, event.id, selection.scope))
    await markEventDeleted(transaction, id === event.id ? selectedId : id, now);
}
