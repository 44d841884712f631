import { isEqual, partition } from "es-toolkit";

import { addCalendarDays, type CalendarDate } from "../date/calendar-date";
import { endRuleOn } from "../repeat/build-rule";
import {
  countOccurrencesBefore,
  findLastOccurrence,
  iterateOccurrences,
} from "../repeat/occurrences";

import type { CalendarEvent, EventDraft } from "./event";
import { alignRuleToSpan } from "./occurrences";
import { resolveSeriesMove } from "./series-move";
import { getSpanStart, moveSpanToDate } from "./span";

export type SeriesScope = "this" | "following" | "all";

/** The first remaining occurrence on or after `date`. Without one, the rule's last occurrence. */
export function findNearestOccurrence(
  { span, rule, excludedDates }: CalendarEvent,
  date: CalendarDate,
): CalendarDate {
  if (!rule) return getSpanStart(span).date;
  for (const occurrenceDate of iterateOccurrences(rule, date)) {
    if (!excludedDates.includes(occurrenceDate)) return occurrenceDate;
  }
  return findLastOccurrence(rule) ?? rule.startDate;
}

/**
 * Divides `event` into the `selected` occurrences, as an event with the id `newId`, and the
 * `remainder`. If the scope covers the whole event, it is selected as it is.
 */
export function splitSeries(
  event: CalendarEvent,
  date: CalendarDate,
  scope: SeriesScope,
  newId: string,
): { selected: CalendarEvent; remainder?: CalendarEvent } {
  const { rule, excludedDates } = event;
  if (!rule || scope === "all") return { selected: event };

  const copy = { ...event, id: newId, span: moveSpanToDate(event.span, date) };
  if (scope === "this") {
    return {
      selected: {
        ...copy,
        rule: null,
        excludedDates: [],
        seriesId: event.id,
        originalDate: date,
        groupId: null,
      },
      remainder: { ...event, excludedDates: [...excludedDates, date] },
    };
  }

  const earlierCount = countOccurrencesBefore(rule, date);
  if (earlierCount === 0) return { selected: event };
  const [earlierDates, laterDates] = partition(
    excludedDates,
    (excludedDate) => excludedDate < date,
  );
  const groupId = event.groupId ?? event.id;
  return {
    selected: {
      ...copy,
      groupId,
      rule: { ...rule, count: rule.count && rule.count - earlierCount },
      excludedDates: laterDates,
    },
    remainder: {
      ...event,
      groupId,
      rule: endRuleOn(rule, addCalendarDays(date, -1)),
      excludedDates: earlierDates,
    },
  };
}

type OccurrenceEdit = {
  /** The edited values of the occurrence on `date`. */
  fields: Omit<EventDraft, "id" | "reminders">;
  date: CalendarDate;
  /** The rule before the series was split. */
  originalRule: CalendarEvent["rule"];
};

/** Applies an edit of one occurrence to every occurrence of `event`. */
export function applyOccurrenceEdit(
  event: CalendarEvent,
  { fields, date, originalRule }: OccurrenceEdit,
): CalendarEvent {
  if (!event.rule || !fields.rule) return { ...event, ...fields, excludedDates: [], groupId: null };

  const editedDate = getSpanStart(fields.span).date;
  const { shiftDate, shiftUntilDate, startDate, surplusDates } = resolveSeriesMove(
    alignRuleToSpan(event.rule, event.span),
    fields.rule,
    { fromDate: date, toDate: editedDate },
  );
  const isSpanEdited = !isEqual(fields.span, moveSpanToDate(event.span, date));
  const { count, untilDate } = fields.rule;
  const keptCount = event.rule.count && event.rule.count + surplusDates.length;
  return {
    ...event,
    ...fields,
    span: isSpanEdited ? moveSpanToDate(fields.span, startDate) : event.span,
    excludedDates: [...event.excludedDates.map(shiftDate), ...surplusDates],
    // An end that was not edited still gives the same number of occurrences.
    rule: {
      ...fields.rule,
      count: count === originalRule?.count ? keptCount : count,
      untilDate:
        untilDate && untilDate === originalRule?.untilDate ? shiftUntilDate(untilDate) : untilDate,
    },
  };
}
