import { t } from "@lingui/core/macro";

import { type CalendarDate, DAY_MS, MINUTE_MS } from "../../date/calendar-date";
import { type Instant, type TimeOfDay, toInstant, toWallClock } from "../../date/time-zone";
import { calendarDateSchema } from "../../validation/fields";
import { createFileError } from "../../validation/file-input";

// Exports use ISO dates, but a spreadsheet saves them again in its own region's spelling.

export const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const DATE_PATTERN =
  /^([a-z]{3,9}|\d{1,4})[-/., ]{1,2}([a-z]{3,9}|\d\d?)[-/., ]{1,2}(\d{1,4})(?:[t, ]+(.*))?$/;
const TIME_PATTERN = /^(\d\d?)[:.]([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?\s?(?:([ap])\.?\s?m\.?)?$/;
const OFFSET_PATTERN = /\s?(?:z|utc|([+-])(\d\d):?(\d\d))$/;
/** A cell that lost its date format holds a count of days. */
const SERIAL_PATTERN = /^[3-5]\d{4}(\.\d+)?$/;
const UNIX_EPOCH_SERIAL = 25_569;
/** A two-digit year from this one on is in the 1900s. */
const CENTURY_PIVOT = 69;

type FieldOrder = "dayFirst" | "monthFirst";

export type DateCell = {
  date: CalendarDate;
  time: TimeOfDay | null;
  /** Null if the cell states no UTC offset. */
  offsetMinutes: number | null;
};

const padNumber = (value: number | string) => String(value).padStart(2, "0");

export function parseTimeCell(text: string): TimeOfDay | null {
  const [, hourText, minute, meridiem] = TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  const hour = Number(hourText);
  if (!minute || hour > (meridiem ? 12 : 23)) return null;
  return `${padNumber(meridiem ? (hour % 12) + (meridiem === "p" ? 12 : 0) : hour)}:${minute}`;
}

function toCalendarDate(year: string, month: string, day: string): CalendarDate | null {
  const century = Number(year) < CENTURY_PIVOT ? "20" : "19";
  const monthNumber = Number(month) || MONTH_NAMES.indexOf(month.slice(0, 3)) + 1;
  const date = `${year.length === 2 ? century : ""}${year}-${padNumber(monthNumber)}-${padNumber(day)}`;
  return calendarDateSchema.safeParse(date).data ?? null;
}

function parseSerialDate(text: string): DateCell {
  const minutes = Math.round((Number(text) - UNIX_EPOCH_SERIAL) * (DAY_MS / MINUTE_MS));
  const { date, time } = toWallClock(minutes * MINUTE_MS, "UTC");
  return { date, time: text.includes(".") ? time : null, offsetMinutes: null };
}

function parseDateCell(text: string, order: FieldOrder): DateCell | null {
  if (SERIAL_PATTERN.test(text)) return parseSerialDate(text);
  const [, first, second, third, timeText] = DATE_PATTERN.exec(text.toLowerCase()) ?? [];
  if (!first || !second || !third) return null;

  const isMonthFirst = /^\D/.test(first) || (order === "monthFirst" && /^\d/.test(second));
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  const date = /^\d{4}/.test(first)
    ? toCalendarDate(first, second, third)
    : toCalendarDate(third, month, day);
  if (!date) return null;
  if (!timeText) return { date, time: null, offsetMinutes: null };

  const time = parseTimeCell(timeText.replace(OFFSET_PATTERN, ""));
  const [offsetText, sign, hours = 0, minutes = 0] = OFFSET_PATTERN.exec(timeText) ?? [];
  const offsetMinutes = (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return time ? { date, time, offsetMinutes: offsetText ? offsetMinutes : null } : null;
}

/** Throws if the cells do not settle whether 01/02/2027 is in January or February. */
function detectFieldOrder(cells: string[]): FieldOrder {
  const readings = cells
    .filter((text) => /^\d\d?\D/.test(text))
    .map((text) => ({
      text,
      dayFirst: parseDateCell(text, "dayFirst")?.date,
      monthFirst: parseDateCell(text, "monthFirst")?.date,
    }));
  const hasDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  const dateText = readings.find(({ dayFirst, monthFirst }) => dayFirst !== monthFirst)?.text;
  if (dateText && hasDayFirst === hasMonthFirst) {
    throw createFileError(
      t`It isn't clear whether the day or the month comes first in dates such as “${dateText}”. Use the original export, or save its dates as year-month-day.`,
    );
  }
  return hasMonthFirst ? "monthFirst" : "dayFirst";
}

export type DateCellParser = (text: string) => DateCell | null;

/** `cells` are all of the file's date cells, which share one order of day and month. */
export function createDateCellParser(cells: string[]): DateCellParser {
  const order = detectFieldOrder(cells);
  return (text) => parseDateCell(text, order);
}

/** `timeZone` applies to a cell without a UTC offset. */
export function getCellInstant({ date, time, offsetMinutes }: DateCell, timeZone: string): Instant {
  const wallClock = { date, time: time ?? "00:00" };
  if (offsetMinutes === null) return toInstant(wallClock, timeZone);
  return Date.parse(`${date}T${wallClock.time}:00Z`) - offsetMinutes * MINUTE_MS;
}
