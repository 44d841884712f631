import { and, eq, gte, isNull, lte } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { CalendarItem } from "@/lib/calendar/calendar-item";
import type { CalendarDate, DateRange } from "@/lib/date/calendar-date";
import type { TimeContext } from "@/lib/date/time-context";
import type { CalendarEvent, EventDraft } from "@/lib/events/event";
import { alignRuleToSpan, listEventOccurrences } from "@/lib/events/occurrences";
import { showSeriesEnd, sortSegments } from "@/lib/events/segments";
import { findNearestOccurrence } from "@/lib/events/series";
import { moveSpanToDate } from "@/lib/events/span";

import { pickColumns } from "../columns";
import { events } from "../schema/events";
import type { Reader } from "../transaction";

import { isSegmentOf } from "./event-series";
import { selectReminderDrafts } from "./reminder-drafts";

export function selectLiveEvent(reader: Reader, id: string) {
  return reader
    .select()
    .from(events)
    .where(and(eq(events.id, id), isNull(events.deletedAt)))
    .get();
}

/** The live segments of the series of event `id`, earliest first. An undivided event is its only one. */
export async function selectSegments(reader: Reader, id: string): Promise<CalendarEvent[]> {
  const segments = await reader
    .select()
    .from(events)
    .where(and(isSegmentOf(reader, id), isNull(events.deletedAt)));
  return sortSegments(segments);
}

/** The values of the occurrence of `event` on `date`. */
export async function selectEventDraft(
  reader: Reader,
  event: CalendarEvent,
  date: CalendarDate,
): Promise<EventDraft> {
  const span = moveSpanToDate(event.span, date);
  return {
    ...pick(event, ["id", "title", "notes", "colour"]),
    span,
    rule: event.rule && alignRuleToSpan(event.rule, span),
    reminders: await selectReminderDrafts(reader, event.id),
  };
}

/** Like `selectEventDraft`, but the rule ends when the whole series does. */
export async function selectSeriesDraft(reader: Reader, event: CalendarEvent, date: CalendarDate) {
  const draft = await selectEventDraft(reader, event, date);
  return event.groupId ? showSeriesEnd(draft, await selectSegments(reader, event.id)) : draft;
}

/** The form values of the occurrence nearest to `date`, or to today without one. */
export async function selectEventOccurrence(
  reader: Reader,
  { id, date }: { id: string; date: CalendarDate | null },
  { today, timeZone }: TimeContext,
): Promise<{ draft: EventDraft; date: CalendarDate } | null> {
  const event = await selectLiveEvent(reader, id);
  if (!event) return null;

  const occurrenceDate = findNearestOccurrence(event, date ?? today);
  const draft = await selectSeriesDraft(reader, event, occurrenceDate);
  // A one-off event is a pair of instants, so it is edited in the device's zone.
  const span = draft.span.allDay || draft.rule ? draft.span : { ...draft.span, timeZone };
  return { date: occurrenceDate, draft: { ...draft, span } };
}

export async function selectEventItems(
  reader: Reader,
  range: DateRange,
  { timeZone }: TimeContext,
): Promise<CalendarItem[]> {
  const rows = await reader
    .select(pickColumns(events, ["id", "title", "colour", "span", "rule", "excludedDates"]))
    .from(events)
    .where(
      and(
        isNull(events.deletedAt),
        gte(events.lastDate, range.firstDate),
        lte(events.firstDate, range.lastDate),
      ),
    );

  return rows.flatMap(({ id, title, colour, ...schedule }) =>
    listEventOccurrences(schedule, range, timeZone).map((occurrence) => ({
      ...occurrence,
      type: "event" as const,
      key: `${id} ${occurrence.date}`,
      id,
      title,
      colour,
      rule: schedule.rule,
    })),
  );
}
