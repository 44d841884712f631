import { memoize } from "es-toolkit";

import { addCalendarDays, DAY_MS } from "../../date/calendar-date";
import type { TimeContext } from "../../date/time-context";
import { isKnownTimeZone, toWallClock } from "../../date/time-zone";
import { parseSchedulePhrase, type Schedule } from "../../quick-add/schedule";
import { createDue } from "../../tasks/due";
import type { CsvRow } from "../files/csv";
import { createDateCellParser, getCellInstant, MONTH_NAMES } from "../files/date-cell";

const DATE_COLUMNS = ["DATE", "DEADLINE", "REMINDER_DATE"] as const;
const MONTH_NAME = new RegExp(`\\b(${MONTH_NAMES.join("|")})`, "i");
const HALF_YEAR_DAYS = 182;

type TodoistDate = Schedule & { isYearGuessed: boolean };
export type TodoistDateReader = (
  row: CsvRow,
  column: (typeof DATE_COLUMNS)[number],
) => TodoistDate | null;

function normalizePhrase(text: string): string {
  return (
    text
      // A spreadsheet saves "Nov 26" as "26-Nov".
      .replace(/^(\d\d?)-(?=[a-z])/i, "$1 ")
      // Quick add reads "2:30" as the afternoon, but an export without "pm" uses the 24-hour clock.
      .replace(/\b\d:\d\d$/, "0$&")
  );
}

function parsePhrase(text: string, timeContext: TimeContext): TodoistDate | null {
  const phrase = normalizePhrase(text);
  const schedule = parseSchedulePhrase(phrase, timeContext);
  if (!schedule) return null;
  const isYearGuessed = schedule.rule === null && !/\d{4}/.test(phrase);
  if (!isYearGuessed || !MONTH_NAME.test(phrase)) return { ...schedule, isYearGuessed };

  // The parser looks forward, which would move an overdue "2 Jan" to next year.
  const nearest = parseSchedulePhrase(phrase, {
    ...timeContext,
    now: timeContext.now - HALF_YEAR_DAYS * DAY_MS,
    today: addCalendarDays(timeContext.today, -HALF_YEAR_DAYS),
  });
  return nearest && { ...nearest, isYearGuessed };
}

/** The reader returns null for a cell that is empty or unreadable. */
export function createTodoistDateReader(
  rows: CsvRow[],
  timeContext: TimeContext,
): TodoistDateReader {
  const parseDate = createDateCellParser(rows.flatMap((row) => DATE_COLUMNS.map(row.getCell)));
  const parseCachedPhrase = memoize((text: string) => parsePhrase(text, timeContext));

  return (row, column) => {
    const text = row.getCell(column);
    if (text === "") return null;
    const zoneName = row.getCell("TIMEZONE");
    const timeZone = zoneName && isKnownTimeZone(zoneName) ? zoneName : timeContext.timeZone;

    const cell = parseDate(text);
    if (cell) {
      const due = cell.time
        ? { dueAt: getCellInstant(cell, timeZone), dueDate: null }
        : createDue(cell.date, null, timeZone);
      return { due, rule: null, isYearGuessed: false };
    }

    const language = row.getCell(`${column}_LANG`).toLowerCase() || "en";
    const parsed = language === "en" ? parseCachedPhrase(text) : null;
    // A repeating task follows the device's wall clock. A one-off time is in the row's zone.
    if (!parsed || parsed.rule || parsed.due.dueAt === null) return parsed;
    const { date, time } = toWallClock(parsed.due.dueAt, timeContext.timeZone);
    return { ...parsed, due: createDue(date, time, timeZone) };
  };
}
