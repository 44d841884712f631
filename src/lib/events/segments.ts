import { isEqual, sortBy } from "es-toolkit";

import { takeItems } from "../collections/take-items";
import { addCalendarDays, type CalendarDate, getWeekday, MAX_DATE } from "../date/calendar-date";
import { endRuleOn, getInterval, removeRuleEnd } from "../repeat/build-rule";
import {
  findLastOccurrence,
  findOccurrenceOnOrAfter,
  getEndDate,
  iterateOccurrences,
  listOccurrences,
} from "../repeat/occurrences";

import type { CalendarEvent, EventDraft } from "./event";
import { findNearestOccurrence, type SeriesScope } from "./series";
import { getSpanStart, moveSpanToDate } from "./span";

// "This and following" divides a series into segments. Each is an event with its own rule.

/** Earliest first. A moved segment can start before the previous one, but it ends after it. */
export function sortSegments(segments: CalendarEvent[]): CalendarEvent[] {
  return sortBy(segments, [
    ({ span, rule }) => (rule && findLastOccurrence(rule)) ?? getSpanStart(span).date,
  ]);
}

/** The segments that `scope` covers, when it is chosen on an occurrence of the segment `id`. */
export function listCoveredSegments(segments: CalendarEvent[], id: string, scope: SeriesScope) {
  if (scope === "all") return segments;
  const index = segments.findIndex((segment) => segment.id === id);
  return segments.slice(index, scope === "this" ? index + 1 : undefined);
}

/** Gives a segment's draft the end of the whole series. It is a date, as a count would be ambiguous. */
export function showSeriesEnd(draft: EventDraft, segments: CalendarEvent[]): EventDraft {
  const lastSegment = segments.at(-1);
  if (!draft.rule || !lastSegment?.rule || segments.length === 1) return draft;
  return { ...draft, rule: endRuleOn(draft.rule, getEndDate(lastSegment.rule)) };
}

/** The date of occurrence number `count` from `startDate`, with the last segment taken as endless. */
export function findCountedEndDate(
  segments: CalendarEvent[],
  startDate: CalendarDate,
  count: number,
): CalendarDate {
  const dates = segments.flatMap(({ rule }, index) => {
    if (!rule) return [];
    const countedRule = index === segments.length - 1 ? removeRuleEnd(rule) : rule;
    return takeItems(iterateOccurrences(countedRule, startDate), count);
  });
  return dates.sort()[count - 1] ?? MAX_DATE;
}

/** Applies the series' new end to a segment. Only the last segment can be lengthened. */
export function endSegmentOn(
  segment: EventDraft,
  untilDate: CalendarDate | null,
  hasLaterSegment: boolean,
): EventDraft {
  const { rule } = segment;
  const isShortened = (untilDate ?? MAX_DATE) < (rule?.untilDate ?? MAX_DATE);
  if (!rule || (hasLaterSegment && !isShortened)) return segment;
  return { ...segment, rule: endRuleOn(rule, untilDate) };
}

/** Starts each later segment on a date of the first one's rule, so that an interval stays in step. */
export function alignLaterSegments([first, ...laterSegments]: CalendarEvent[]): CalendarEvent[] {
  const rule = first?.rule && removeRuleEnd(first.rule);
  return laterSegments.flatMap((segment) => {
    const date = rule && findOccurrenceOnOrAfter(rule, getSpanStart(segment.span).date);
    return date ? { ...segment, span: moveSpanToDate(segment.span, date) } : [];
  });
}

/** Whether `earlier` also has the first occurrence of `later`. */
function overlapsSegment(earlier: CalendarEvent, later: CalendarEvent): boolean {
  const { date } = getSpanStart(later.span);
  return (
    !earlier.excludedDates.includes(date) &&
    isEqual(moveSpanToDate(earlier.span, findNearestOccurrence(earlier, date)), later.span)
  );
}

/**
 * A series can be lengthened over the segment `id`, which is then restored. Returns the changes
 * that give that segment its dates back, and keep the series' later end.
 */
export function separateRestoredSegment(segments: CalendarEvent[], id: string): CalendarEvent[] {
  const ordered = sortBy(segments, [({ span }) => getSpanStart(span).date]);
  const index = ordered.findIndex((segment) => segment.id === id);
  const [earlier, restored, last] = [ordered[index - 1], ordered[index], ordered.at(-1)];
  if (!earlier?.rule || !restored?.rule || !last?.rule) return [];
  if (!overlapsSegment(earlier, restored)) return [];

  const endDate = getEndDate(earlier.rule);
  const isLengthened = (endDate ?? MAX_DATE) > (getEndDate(last.rule) ?? MAX_DATE);
  return [
    { ...earlier, rule: endRuleOn(earlier.rule, addCalendarDays(restored.rule.startDate, -1)) },
    { ...last, rule: isLengthened ? endRuleOn(last.rule, endDate) : last.rule },
  ];
}

/** The segment's occurrence that corresponds to the one on `date` in another segment. */
export function findMatchingOccurrence(
  { span, rule }: CalendarEvent,
  date: CalendarDate,
): CalendarDate {
  if (!rule) return getSpanStart(span).date;
  const firstPeriod = {
    firstDate: rule.startDate,
    lastDate: addCalendarDays(rule.startDate, 7 * getInterval(rule)),
  };
  return (
    listOccurrences(rule, firstPeriod).find((other) => getWeekday(other) === getWeekday(date)) ??
    findOccurrenceOnOrAfter(rule, rule.startDate) ??
    rule.startDate
  );
}
