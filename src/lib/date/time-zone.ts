import { addCalendarDays, type CalendarDate, DAY_MS, MINUTE_MS } from "./calendar-date";
import { getZoneAlias } from "./zone-aliases";

// Hermes caches Date's UTC offset for the life of the process, so it is stale after a time zone
// change. Every conversion therefore goes through Intl with an explicit zone.

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** Wall-clock time as `HH:mm`. */
export type TimeOfDay = string;
export type WallClock = { date: CalendarDate; time: TimeOfDay };

type ZoneCache = { formatter: Intl.DateTimeFormat; offsetByEpochDay: Map<number, number> };

const cacheByZone = new Map<string, ZoneCache>();

/** Throws a `RangeError` if the device knows the zone by neither of its names. */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  const options: Intl.DateTimeFormatOptions = {
    hour12: false,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  };
  try {
    return new Intl.DateTimeFormat("en-US", { ...options, timeZone });
  } catch {
    return new Intl.DateTimeFormat("en-US", { ...options, timeZone: getZoneAlias(timeZone) });
  }
}

function getZoneCache(timeZone: string): ZoneCache {
  let cache = cacheByZone.get(timeZone);
  if (!cache) {
    cache = { formatter: createFormatter(timeZone), offsetByEpochDay: new Map() };
    cacheByZone.set(timeZone, cache);
  }
  return cache;
}

function computeOffset(instant: Instant, { formatter }: ZoneCache): number {
  const minuteStart = Math.floor(instant / MINUTE_MS) * MINUTE_MS;
  const text = formatter.format(minuteStart);
  const fields = text.split(/\D+/).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  // Some engines format midnight as hour 24, and iOS can impose the device's 12-hour clock.
  const hourOfDay = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute) - minuteStart;
}

function getMidnightOffset(epochDay: number, cache: ZoneCache): number {
  let offset = cache.offsetByEpochDay.get(epochDay);
  if (offset === undefined) {
    offset = computeOffset(epochDay * DAY_MS, cache);
    cache.offsetByEpochDay.set(epochDay, offset);
  }
  return offset;
}

/** Milliseconds that `timeZone` is ahead of UTC at `instant`. */
export function getUtcOffset(instant: Instant, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const epochDay = Math.floor(instant / DAY_MS);
  const offset = getMidnightOffset(epochDay, cache);
  const hasTransition = offset !== getMidnightOffset(epochDay + 1, cache);
  return hasTransition ? computeOffset(instant, cache) : offset;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getZoneCache(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  const isoText = new Date(instant + getUtcOffset(instant, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** A skipped time moves forward by the gap. A repeated time resolves to its first instance. */
export function toInstant({ date, time }: WallClock, timeZone: string): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffset(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffset(wallClockMs + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffset(wallClockMs - offset, timeZone) === offset,
  );
  return wallClockMs - (validOffset ?? offsetBefore);
}

export function getDayStart(date: CalendarDate, timeZone: string): Instant {
  return toInstant({ date, time: "00:00" }, timeZone);
}

/** The first instant after `date`. */
export function getDayEnd(date: CalendarDate, timeZone: string): Instant {
  return getDayStart(addCalendarDays(date, 1), timeZone);
}
