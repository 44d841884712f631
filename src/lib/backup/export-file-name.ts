import { HOUR_MS } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";
import { toInstant, toWallClock } from "../date/time-zone";

const EXPORT_FILE_NAME = /^do-list-diary-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)\.(?:json|ics|zip)$/;

/** On Android, the receiving app can still be reading the file after the share sheet has closed. */
const EXPORT_LIFETIME_MS = 6 * HOUR_MS;

export function createExportFileName({ now, timeZone }: TimeContext, extension = "json"): string {
  const { date, time } = toWallClock(now, timeZone);
  return `do-list-diary-${date}-${time.replace(":", "")}.${extension}`;
}

export function isRecentExport(fileName: string, { now, timeZone }: TimeContext): boolean {
  const [, date, hour, minute] = EXPORT_FILE_NAME.exec(fileName) ?? [];
  if (!date) return false;
  const createdAt = toInstant({ date, time: `${hour}:${minute}` }, timeZone);
  return Math.abs(now - createdAt) < EXPORT_LIFETIME_MS;
}
