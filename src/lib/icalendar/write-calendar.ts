import { compact, groupBy } from "es-toolkit";
import ICAL from "ical.js";

import { addCalendarDays, type CalendarDate, splitDate } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import { type Instant, toWallClock } from "../date/time-zone";
import { getSpanStart, moveSpanToDate } from "../events/span";
import { mapWithProgress } from "../import/map-with-progress";
import type { JobControl } from "../jobs/job";

import { ALL_DAY_ANCHOR_MINUTES, formatUtcValue, toMinuteOfDay } from "./date-value";
import { formatRrule } from "./format-rrule";
import {
  type ExportedItem,
  type ExportedReminder,
  type ExportedTask,
  listSchedules,
  type Schedule,
} from "./item-schedules";
import { formatUid } from "./uid";
import { createTimeZoneComponent, type JcalComponent, type JcalProperty } from "./write-time-zone";

const HEADER = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Do List Diary//EN\r\n";
const FOOTER = "END:VCALENDAR\r\n";
const PRIORITY_LEVELS = { none: 0, high: 1, medium: 5, low: 9 };
const ZONE_YEARS_AHEAD = 20;

export type CalendarContent = { items: ExportedItem[]; reminders: ExportedReminder[] };

/** Only a series needs its zone. A one-off time is written in UTC, which every calendar reads. */
function getSeriesZone({ span, rule }: Schedule): string | null {
  return rule && !span.allDay ? span.timeZone : null;
}

function createTimeProperty(
  name: string,
  value: CalendarDate | Instant,
  tzid: string | null,
): JcalProperty {
  if (typeof value === "string") return [name, {}, "date", value];
  if (tzid === null) return [name, {}, "date-time", formatUtcValue(value)];
  const { date, time } = toWallClock(value, tzid);
  return [name, { tzid }, "date-time", `${date}T${time}:00`];
}

function createStartProperty(name: string, schedule: Schedule): JcalProperty {
  const { span } = schedule;
  return createTimeProperty(
    name,
    span.allDay ? span.startDate : span.startAt,
    getSeriesZone(schedule),
  );
}

function createTrigger(
  { fireAt, offsetMinutes, rule }: ExportedReminder,
  { span, overrides }: Schedule,
  isTask: boolean,
): JcalProperty | null {
  if (fireAt !== null) return createTimeProperty("trigger", fireAt, null);
  // An alarm cannot have a rule of its own, but a task's rule is also its repeat.
  if (rule && !isTask) return null;
  const firing = overrides ? rule?.movedFiring : rule;
  const minutesAfter = firing
    ? toMinuteOfDay(firing.time) - toMinuteOfDay(getSpanStart(span).time)
    : (span.allDay ? ALL_DAY_ANCHOR_MINUTES : 0) - (offsetMinutes ?? 0);
  const duration = ICAL.Duration.fromSeconds(minutesAfter * 60).toString();
  return ["trigger", isTask ? { related: "END" } : {}, "duration", duration];
}

function listEventProperties(schedule: Schedule): JcalProperty[] {
  const { span } = schedule;
  const tzid = getSeriesZone(schedule);
  return [
    createStartProperty("dtstart", schedule),
    createTimeProperty("dtend", span.allDay ? addCalendarDays(span.endDate, 1) : span.endAt, tzid),
  ];
}

function listTaskProperties({ priority }: ExportedTask, schedule: Schedule): JcalProperty[] {
  // An RRULE requires DTSTART.
  const timeNames = schedule.rule ? ["dtstart", "due"] : ["due"];
  return [
    ...timeNames.map((name) => createStartProperty(name, schedule)),
    ["priority", {}, "integer", PRIORITY_LEVELS[priority]],
  ];
}

function createItemComponent(
  item: ExportedItem,
  schedule: Schedule,
  reminders: ExportedReminder[],
  now: Instant,
): JcalComponent {
  const isTask = "priority" in item;
  const properties: JcalProperty[] = [
    ["uid", {}, "text", formatUid(item.id)],
    createTimeProperty("dtstamp", now, null),
    ["summary", {}, "text", item.title],
    ...(isTask ? listTaskProperties(item, schedule) : listEventProperties(schedule)),
    ...schedule.excludedDates.map((date) =>
      createStartProperty("exdate", { ...schedule, span: moveSpanToDate(schedule.span, date) }),
    ),
  ];
  if (item.notes) properties.push(["description", {}, "text", item.notes.replace(/\r\n?/g, "\n")]);
  if (schedule.overrides) properties.push(createStartProperty("recurrence-id", schedule.overrides));
  if (schedule.rule) {
    const recurrence = ICAL.Recur.fromString(formatRrule(schedule.rule, getSeriesZone(schedule)));
    properties.push(["rrule", {}, "recur", recurrence.toJSON()]);
  }

  const triggers = reminders.map(
    (reminder) => reminder.enabled && createTrigger(reminder, schedule, isTask),
  );
  const alarms = compact(triggers).map((trigger): JcalComponent => [
    "valarm",
    [["action", {}, "text", "DISPLAY"], ["description", {}, "text", item.title], trigger],
    [],
  ]);
  return [isTask ? "vtodo" : "vevent", properties, alarms];
}

/** Returns the text of an .ics file, with events as VEVENT and tasks as VTODO. */
export async function writeCalendar(
  { items, reminders }: CalendarContent,
  { now, today, timeZone }: TimeContext,
  control: JobControl,
): Promise<string> {
  const remindersByTargetId = groupBy(reminders, ({ targetId }) => targetId);
  const currentYear = splitDate(today).year;
  const firstYearByZone = new Map<string, number>();

  const itemTexts = await mapWithProgress(items, control, (item) => {
    const itemReminders = remindersByTargetId[item.id] ?? [];
    return listSchedules(item, itemReminders, timeZone).map((schedule) => {
      const tzid = getSeriesZone(schedule);
      if (tzid) {
        const { year } = splitDate(getSpanStart(schedule.span).date);
        firstYearByZone.set(tzid, Math.min(year, firstYearByZone.get(tzid) ?? currentYear));
      }
      return ICAL.stringify(createItemComponent(item, schedule, itemReminders, now));
    });
  });
  const zoneTexts = [...firstYearByZone].map(([tzid, firstYear]) =>
    ICAL.stringify(createTimeZoneComponent(tzid, firstYear, currentYear + ZONE_YEARS_AHEAD)),
  );
  return [HEADER, ...zoneTexts, ...itemTexts.flat(), FOOTER].join("");
}
