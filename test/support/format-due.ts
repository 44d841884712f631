import { toWallClock } from "@/lib/date/time-zone";

import { DEFAULT_TIME_ZONE, parseWallClock } from "./test-clock";

/** The inverse of `parseWallClock`. */
export function formatWallClock(instant, timeZone = DEFAULT_TIME_ZONE) {
  const { date, time } = toWallClock(instant, timeZone);
  return `${date}T${time}`;
}

/** `YYYY-MM-DD` for an all-day task, `YYYY-MM-DDTHH:mm` for a timed one, otherwise null. */
export function formatTestDue({ dueAt, dueDate }, timeZone = DEFAULT_TIME_ZONE) {
  return dueAt === null ? dueDate : formatWallClock(dueAt, timeZone);
}

/** The inverse of `formatTestDue`. */
export function parseTestDue(text, timeZone = DEFAULT_TIME_ZONE) {
  return text?.includes("T")
    ? { dueAt: parseWallClock(text, timeZone), dueDate: null }
    : { dueAt: null, dueDate: text };
}
