import { t } from "@lingui/core/macro";
import { compact, uniq } from "es-toolkit";
import type ICAL from "ical.js";

import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  DAY_MS,
  MINUTE_MS,
} from "../../../date/calendar-date";
import { toWallClock } from "../../../date/time-zone";
import type { EventSpan } from "../../../events/event";
import { getSpanStart, moveSpanToDate } from "../../../events/span";
import { getAllDayDate, parseDurationMinutes } from "../../../icalendar/date-value";
import { parseRrule } from "../../../icalendar/parse-rrule";
import { findOccurrenceOnOrAfter } from "../../../repeat/occurrences";
import { formatDetail } from "../../details";
import {
  createSkippedItem,
  type ImportedEvent,
  type ReadItem,
  type SkippedItem,
} from "../../imported-item";
import { listWarnings } from "../../warnings";

import { getRuleText, getText, isCancelled, listTexts } from "./components";
import {
  type CalendarContext,
  type CalendarTime,
  createComponentId,
  getTime,
  listTimes,
  readAlarms,
  readNotes,
} from "./properties";

export type EventRecord = {
  item: ImportedEvent | SkippedItem;
  uid: string;
  /** The occurrence that this record replaces or cancels. */
  recurrenceId: CalendarTime | null;
  /** Starts that the rule does not produce. */
  extraStarts: CalendarTime[];
};

/** An all-day event's days count as 24 hours each. Returns null if the end is unreadable. */
function readDurationMs(component: ICAL.Component, start: CalendarTime, context: CalendarContext) {
  const end = getTime(component, "dtend", context);
  if (end)
    return start.time
      ? end.instant - start.instant
      : countDaysBetween(start.date, end.date) * DAY_MS;
  if (getText(component, "dtend")) return null;
  const minutes = parseDurationMinutes(getText(component, "duration") || "PT0S");
  return minutes === null ? null : minutes * MINUTE_MS;
}

function createSpan(
  { date, time, instant, timeZone }: CalendarTime,
  durationMs: number,
): EventSpan {
  if (time !== null)
    return { allDay: false, startAt: instant, endAt: instant + durationMs, timeZone };
  const extraDayCount = Math.max(0, Math.ceil(durationMs / DAY_MS) - 1);
  return { allDay: true, startDate: date, endDate: addCalendarDays(date, extraDayCount) };
}

/** The date that identifies the occurrence at `time`, whose type can differ from the series'. */
function getOccurrenceDate(time: CalendarTime, span: EventSpan): CalendarDate {
  if (span.allDay) return getAllDayDate(time);
  return time.isFloating ? time.date : toWallClock(time.instant, span.timeZone).date;
}

function readRepeat(component: ICAL.Component, start: CalendarTime, span: EventSpan) {
  // Some producers repeat the series' rule on an override, which is a single occurrence.
  const text = component.hasProperty("recurrence-id") ? "" : getRuleText(component);
  const ruleStart = { ...getSpanStart(span), timeZone: span.allDay ? null : span.timeZone };
  const parsed = text ? parseRrule(text, ruleStart) : null;
  const repeat = {
    rule: null,
    extraStarts: [],
    detail: formatDetail(t`Repeat`, parsed ? "" : text),
    warnings: listWarnings({
      unsupportedRule: text !== "" && !parsed,
      clampedRule: parsed?.isClamped,
    }),
  };
  const firstDate = parsed && findOccurrenceOnOrAfter(parsed.rule, ruleStart.date);
  if (!firstDate || parsed.rule.count === 1) return repeat;
  if (firstDate === ruleStart.date) return { ...repeat, rule: parsed.rule };

  // DTSTART is the first occurrence even when it is off the rule's pattern.
  const { count } = parsed.rule;
  return { ...repeat, rule: { ...parsed.rule, count: count && count - 1 }, extraStarts: [start] };
}

export function readEvent(component: ICAL.Component, context: CalendarContext): EventRecord {
  const title = getText(component, "summary");
  const start = getTime(component, "dtstart", context);
  const identity = {
    uid: getText(component, "uid"),
    recurrenceId: getTime(component, "recurrence-id", context),
  };
  if (isCancelled(component) || !start) {
    const item = createSkippedItem(title, isCancelled(component) ? "cancelled" : "undatedItem");
    return { ...identity, item, extraStarts: [] };
  }

  const statedDurationMs = readDurationMs(component, start, context);
  const isEndValid = statedDurationMs !== null && statedDurationMs >= 0;
  const durationMs = isEndValid ? statedDurationMs : 0;
  const span = createSpan(start, durationMs);
  const repeat = readRepeat(component, start, span);
  const exclusions = listTimes(component, "exdate", context);
  const additions = listTimes(component, "rdate", context);
  const unreadableProperties = compact([
    !isEndValid && "dtend",
    !isEndValid && "duration",
    exclusions.includes(null) && "exdate",
    additions.includes(null) && "rdate",
  ]);
  const details = [
    formatDetail(t`Labels`, listTexts(component, "categories").join(", ")),
    repeat.detail,
    ...unreadableProperties.map((name) =>
      formatDetail(name.toUpperCase(), listTexts(component, name).join(", ")),
    ),
  ];
  const text = readNotes(component, details, context);
  const anchor = {
    origin: start,
    startAt: start.instant,
    endAt: start.instant + durationMs,
    isRepeating: repeat.rule !== null,
  };
  const alarms = readAlarms(component, anchor, context);
  const item: ImportedEvent = {
    type: "event",
    id: createComponentId(component, context),
    title,
    notes: text.notes,
    span,
    rule: repeat.rule,
    excludedDates: compact(exclusions).map((time) => getOccurrenceDate(time, span)),
    seriesId: null,
    originalDate: null,
    alarms: alarms.alarms,
    warnings: [
      ...[repeat, text, alarms].flatMap(({ warnings }) => warnings),
      ...listWarnings({
        unreadableDate: unreadableProperties.length > 0,
        unknownTimeZone: !start.isZoneKnown,
        rangeOverride: Boolean(component.getFirstProperty("recurrence-id")?.getParameter("range")),
      }),
    ],
  };
  return { ...identity, item, extraStarts: [...repeat.extraStarts, ...compact(additions)] };
}

/** Returns the event, followed by a one-off event for each of its extra starts. */
function expandEvent(event: ImportedEvent, extraStarts: CalendarTime[], context: CalendarContext) {
  const { span, rule, excludedDates } = event;
  const copies = extraStarts.flatMap((start): ImportedEvent[] => {
    const date = getOccurrenceDate(start, span);
    const regularSpan = moveSpanToDate(span, date);
    const hasOwnTime =
      !regularSpan.allDay && start.time !== null && start.instant !== regularSpan.startAt;
    const regularDate = rule ? findOccurrenceOnOrAfter(rule, date) : getSpanStart(span).date;
    if (excludedDates.includes(date) || (date === regularDate && !hasOwnTime)) return [];
    return [
      {
        ...event,
        id: context.createItemId("occurrence", event.id, start.date, start.time),
        span: hasOwnTime ? createSpan(start, regularSpan.endAt - regularSpan.startAt) : regularSpan,
        rule: null,
        excludedDates: [],
        seriesId: rule && event.id,
        warnings: [],
      },
    ];
  });
  if (rule) return [{ ...event, excludedDates: uniq(excludedDates) }, ...copies];
  // An event with warnings is kept regardless, because its notes hold the rule that was not read.
  const isReplaced = excludedDates.includes(getSpanStart(span).date) && event.warnings.length === 0;
  return isReplaced ? copies : [{ ...event, excludedDates: [] }, ...copies];
}

/** Applies each override to its series, which can come before or after it in the file. */
export function linkEvents(records: EventRecord[], context: CalendarContext): ReadItem[] {
  const seriesByUid = new Map(
    records
      .filter(({ uid, recurrenceId }) => uid && !recurrenceId)
      .map(({ uid, item }) => [uid, item]),
  );
  for (const { uid, recurrenceId, item } of records) {
    const series = seriesByUid.get(uid);
    if (!recurrenceId || series?.type !== "event") continue;
    const originalDate = getOccurrenceDate(recurrenceId, series.span);
    series.excludedDates.push(originalDate);
    if (item.type === "event" && series.rule)
      Object.assign(item, { seriesId: series.id, originalDate });
  }
  return records.flatMap<ReadItem>(({ item, extraStarts }) =>
    item.type === "event" ? expandEvent(item, extraStarts, context) : item,
  );
}
