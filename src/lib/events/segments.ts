import { isEqual, pick } from "es-toolkit";

import { addCalendarDays, type CalendarDate, getWeekday } from "../date/calendar-date";
import { getInterval, haveSamePattern } from "../repeat/build-rule";
import { findOccurrenceOnOrAfter, listOccurrences } from "../repeat/occurrences";

import { canSeriesFollowMove, rescheduleDraft } from "./edit-event";
import type { CalendarEvent, EventDraft } from "./event";
import { haveSameRelativeReminders, replaceRelativeReminders } from "./inherit";
import type { SeriesScope } from "./series";
import { createOccurrenceShift } from "./series-move";
import { getSpanStart, moveSpanToDate } from "./span";

// "This and following" divides a series into segments. Each is an event with its own rule.

/** The values of one occurrence before and after an edit. */
type DraftEdit = { before: EventDraft; after: EventDraft };

/** Of `segments`, earliest first, those that `scope` covers besides the segment `id`. */
export function listOtherSegments(segments: CalendarEvent[], id: string, scope: SeriesScope) {
  if (scope === "this") return [];
  const index = segments.findIndex((segment) => segment.id === id);
  return [...(scope === "all" ? segments.slice(0, index) : []), ...segments.slice(index + 1)];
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

/** A segment that the user has put on other days stays on them. */
function followsDateChange(
  segment: EventDraft,
  before: EventDraft,
  movedDate: CalendarDate,
): boolean {
  if (segment.rule?.freq !== "weekly" || before.rule?.freq !== "weekly")
    return haveSamePattern(segment.rule, before.rule);

  const ownDate = getSpanStart(segment.span).date;
  const fromWeekday = getWeekday(getSpanStart(before.span).date);
  return (
    getWeekday(ownDate) === getWeekday(movedDate) ||
    (fromWeekday === getWeekday(ownDate) && canSeriesFollowMove(segment.rule, ownDate, movedDate))
  );
}

/** The segment keeps its own end. */
function applyScheduleEdit(segment: EventDraft, { before, after }: DraftEdit) {
  if (!segment.rule || !after.rule) return segment;

  const toDate = getSpanStart(after.span).date;
  const ownDate = getSpanStart(segment.span).date;
  const shiftDate = createOccurrenceShift(after.rule, getSpanStart(before.span).date, toDate);
  const movedDate = shiftDate(ownDate);
  const followsDate = followsDateChange(segment, before, movedDate);
  const isTimeEdited = !isEqual(moveSpanToDate(before.span, toDate), after.span);
  const span = moveSpanToDate(
    isTimeEdited ? after.span : segment.span,
    followsDate ? movedDate : ownDate,
  );

  const isPatternEdited = !haveSamePattern(rescheduleDraft(before, after.span).rule, after.rule);
  return isPatternEdited || (followsDate && haveSamePattern(segment.rule, before.rule))
    ? { span, rule: { ...after.rule, ...pick(segment.rule, ["untilDate", "count"]) } }
    : rescheduleDraft(segment, span);
}

/** Gives `segment` the values that `edit` changes in another segment. It keeps its other values. */
export function applyEditToSegment(
  segment: EventDraft,
  edit: DraftEdit,
  createId: () => string,
): EventDraft {
  const { before, after } = edit;
  const resolveField = (field: "title" | "notes" | "colour") =>
    before[field] === after[field] ? segment[field] : after[field];
  return {
    ...applyScheduleEdit(segment, edit),
    id: segment.id,
    title: resolveField("title"),
    notes: resolveField("notes"),
    colour: resolveField("colour"),
    reminders: haveSameRelativeReminders(before.reminders, after.reminders)
      ? segment.reminders
      : replaceRelativeReminders(segment.reminders, after.reminders, createId),
  };
}
