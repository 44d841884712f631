import { t } from "@lingui/core/macro";
import { compact, partition, uniq } from "es-toolkit";
import type ICAL from "ical.js";

import { MINUTE_MS } from "../../../date/calendar-date";
import {
  type DateValue,
  parseDateValue,
  parseDurationMinutes,
} from "../../../icalendar/date-value";
import { parseOwnUid } from "../../../icalendar/uid";
import { toPlainText } from "../../../rich-text/document";
import { formatDetail, joinLines, joinParagraphs } from "../../details";
import type { ImportedAlarm, ReaderContext } from "../../imported-item";
import { parseTextWithTags } from "../../markup";
import { listWarnings } from "../../warnings";

import { getText, listPropertyValues, listTexts } from "./components";
import type { ZonedInstant, ZoneResolver } from "./zones";

// The properties that events and tasks share.

export type CalendarContext = ReaderContext & {
  resolveZone: ZoneResolver;
  hasHtmlDescriptions: boolean;
};

/** On an all-day value, `time` is null and `instant` is the device's midnight. */
export type CalendarTime = DateValue & ZonedInstant & { isFloating: boolean };

export function getParameter(property: ICAL.Property, name: string): string {
  return String(property.getParameter(name) ?? "");
}

/** An unreadable value is null. */
export function listTimes(component: ICAL.Component, name: string, context: CalendarContext) {
  return component.getAllProperties(name).flatMap((property) =>
    listPropertyValues(property).map((text): CalendarTime | null => {
      const value = parseDateValue(text);
      if (!value) return null;
      const { date, time, utcInstant } = value;
      if (utcInstant !== null)
        return {
          ...value,
          instant: utcInstant,
          timeZone: "UTC",
          isZoneKnown: true,
          isFloating: false,
        };
      const tzid = time === null ? "" : getParameter(property, "tzid");
      return {
        ...value,
        ...context.resolveZone({ date, time: time ?? "00:00" }, tzid),
        isFloating: tzid === "",
      };
    }),
  );
}

export function getTime(component: ICAL.Component, name: string, context: CalendarContext) {
  return listTimes(component, name, context)[0] ?? null;
}

/** The title is part of the key, because some producers reuse a UID for different items. */
export function createComponentId(component: ICAL.Component, context: CalendarContext): string {
  const [uid = "", recurrenceId, title, start, due] = [
    "uid",
    "recurrence-id",
    "summary",
    "dtstart",
    "due",
  ].map((name) => getText(component, name));
  const ownId = recurrenceId ? null : parseOwnUid(uid);
  return ownId ?? context.createItemId(component.name, uid || [start, due], recurrenceId, title);
}

function listPeople(component: ICAL.Component): string[] {
  const people = ["organizer", "attendee"].flatMap((name) => component.getAllProperties(name));
  return uniq(
    people.map(
      (person) =>
        getParameter(person, "cn") ||
        listPropertyValues(person)
          .join()
          .replace(/^mailto:/i, ""),
    ),
  );
}

export function readNotes(component: ICAL.Component, details: string[], context: CalendarContext) {
  const description = getText(component, "description");
  const [files, links] = partition(
    component.getAllProperties("attach"),
    ({ type }) => type === "binary",
  );
  const notes = joinParagraphs([
    context.hasHtmlDescriptions ? toPlainText(parseTextWithTags(description)) : description,
    ...listTexts(component, "comment"),
    joinLines([
      formatDetail(t`Location`, getText(component, "location")),
      formatDetail(t`People`, listPeople(component).join(", ")),
      getText(component, "url"),
      ...links.flatMap(listPropertyValues),
      ...details,
    ]),
  ]);
  return { notes, warnings: listWarnings({ unsupportedMedia: files.length > 0 }) };
}

export type AlarmAnchor = {
  /** What the app's reminders count from: an event's start or a task's due time. */
  origin: CalendarTime | null;
  /** What an alarm's offset counts from, by its RELATED parameter. */
  startAt: number | undefined;
  endAt: number | undefined;
  isRepeating: boolean;
};

function readAlarm(
  alarm: ICAL.Component,
  anchor: AlarmAnchor,
  context: CalendarContext,
): ImportedAlarm | null {
  const trigger = alarm.getFirstProperty("trigger");
  // A location alarm has a placeholder time.
  if (!trigger || alarm.hasProperty("x-apple-proximity")) return null;

  const fixedTime = getTime(alarm, "trigger", context);
  const minutesAfter = fixedTime ? 0 : parseDurationMinutes(getText(alarm, "trigger"));
  const isFromEnd = getParameter(trigger, "related").toUpperCase() === "END";
  const baseAt = fixedTime?.instant ?? (isFromEnd ? anchor.endAt : anchor.startAt);
  if (baseAt === undefined || minutesAfter === null) return null;

  const fireAt = baseAt + minutesAfter * MINUTE_MS;
  // Apple Reminders writes a fixed time on a repeating task, and means it for every occurrence.
  if (!anchor.origin || (fixedTime && !anchor.isRepeating)) return { fireAt };
  return { minutesBefore: (anchor.origin.instant - fireAt) / MINUTE_MS };
}

export function readAlarms(
  component: ICAL.Component,
  anchor: AlarmAnchor,
  context: CalendarContext,
) {
  const alarms = component
    .getAllSubcomponents("valarm")
    .filter((alarm) => getText(alarm, "action").toUpperCase() !== "NONE")
    .map((alarm) => readAlarm(alarm, anchor, context));
  return {
    alarms: compact(alarms),
    warnings: listWarnings({ unsupportedAlarm: alarms.includes(null) }),
  };
}
