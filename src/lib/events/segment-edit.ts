import { isEqual, pick } from "es-toolkit";

import { type CalendarDate, getWeekday } from "../date/calendar-date";
import type { ReminderDraft } from "../reminders/reminder";
import { haveSamePattern } from "../repeat/build-rule";
import type { RepeatRule } from "../repeat/rule";

import { canSeriesFollowMove, changeSpanStart, rescheduleDraft } from "./edit-event";
import type { EventDraft, EventSpan } from "./event";
import { applyRelativeReminderEdit } from "./inherit";
import { createOccurrenceShift } from "./series-move";
import { getSpanStart } from "./span";

/** The values of one occurrence before and after an edit. */
export type DraftEdit = { before: EventDraft; after: EventDraft };

/** Whether the user chose other days, beyond those that moving the occurrence gives. */
export function isPatternEdited({ before, after }: DraftEdit): boolean {
  return !haveSamePattern(rescheduleDraft(before, after.span).rule, after.rule);
}

export function isEndEdited({ before, after }: DraftEdit): boolean {
  return (
    before.rule?.untilDate !== after.rule?.untilDate || before.rule?.count !== after.rule?.count
  );
}

/** Returns `rule` with the end of the segment's own rule. */
export function keepSegmentEnd(rule: RepeatRule | null, segment: EventDraft): RepeatRule | null {
  return rule && segment.rule ? { ...rule, ...pick(segment.rule, ["untilDate", "count"]) } : rule;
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

/** The start time and the length are passed on separately. */
function applyTimeEdit(span: EventSpan, date: CalendarDate, { before, after }: DraftEdit) {
  const editedStart = getSpanStart(after.span);
  const isLengthEdited = !isEqual(changeSpanStart(before.span, editedStart), after.span);
  const takesStartTime = span.allDay || editedStart.time !== getSpanStart(before.span).time;
  const { time } = takesStartTime ? editedStart : getSpanStart(span);
  return changeSpanStart(isLengthEdited ? after.span : span, { date, time });
}

function applyScheduleEdit(segment: EventDraft, edit: DraftEdit) {
  const { before, after } = edit;
  if (!after.rule) return segment;

  const [fromDate, toDate] = [getSpanStart(before.span).date, getSpanStart(after.span).date];
  const ownDate = getSpanStart(segment.span).date;
  const movedDate = createOccurrenceShift(after.rule, fromDate, toDate)(ownDate);
  const followsDate = followsDateChange(segment, before, movedDate);
  const span = applyTimeEdit(segment.span, followsDate ? movedDate : ownDate, edit);
  return isPatternEdited(edit) || (followsDate && haveSamePattern(segment.rule, before.rule))
    ? { span, rule: keepSegmentEnd(after.rule, segment) }
    : rescheduleDraft(segment, span);
}

/** Each segment holds a stretch of the series' repeating reminder, and keeps that stretch's dates. */
function applyRepeatingReminderEdit(reminder: ReminderDraft, { before, after }: DraftEdit) {
  const edited = after.reminders.find(({ rule }) => rule);
  const isEdited = !isEqual(
    edited,
    before.reminders.find(({ rule }) => rule),
  );
  if (!reminder.rule || !isEdited) return [reminder];
  if (!edited?.rule) return [];
  const dates = pick(reminder.rule, ["startDate", "untilDate", "count"]);
  return [{ ...edited, id: reminder.id, rule: { ...edited.rule, ...dates } }];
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
  const reminders = segment.reminders.flatMap((reminder) =>
    applyRepeatingReminderEdit(reminder, edit),
  );
  return {
    ...applyScheduleEdit(segment, edit),
    id: segment.id,
    title: resolveField("title"),
    notes: resolveField("notes"),
    colour: resolveField("colour"),
    reminders: applyRelativeReminderEdit(reminders, edit, createId),
  };
}
