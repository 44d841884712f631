import { countDaysBetween } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import { toWallClock } from "../date/time-zone";

/** Also matches the names of the calendar and Markdown exports. */
const EXPORT_FILE_NAME = /^do-list-diary-(?:[a-z]+-)?(\d{4}-\d\d-\d\d)[-\d]*\.[a-z]+$/;

export function createExportFileName({ now, timeZone }: TimeContext): string {
  const { date, time } = toWallClock(now, timeZone);
  return `do-list-diary-${date}-${time.replace(":", "")}.json`;
}

/**
 * Whether `fileName` is an export from today or yesterday. On Android, the receiving app can still
 * be reading one after the share sheet has closed.
 */
export function isRecentExport(fileName: string, { today }: TimeContext): boolean {
  const date = EXPORT_FILE_NAME.exec(fileName)?.[1];
  return date !== undefined && Math.abs(countDaysBetween(date, today)) <= 1;
}
