import { clamp, maxBy } from "es-toolkit";

import { type CalendarDate, HOUR_MS } from "../date/calendar-date";
import {
  getDayEnd,
  getDayStart,
  type Instant,
  type TimeOfDay,
  toWallClock,
} from "../date/time-zone";

export type GridDay = {
  date: CalendarDate;
  startAt: Instant;
  endAt: Instant;
  /** The axis row of each of the day's 23, 24 or 25 hours. */
  rows: number[];
};

/** Days share the hour rows of the longest one. A position is a row number plus a fraction. */
export type TimeAxis = { hours: TimeOfDay[]; days: GridDay[] };

export function buildTimeAxis(dates: CalendarDate[], timeZone: string): TimeAxis {
  const daysWithHours = dates.map((date) => {
    const startAt = getDayStart(date, timeZone);
    const endAt = getDayEnd(date, timeZone);
    const length = Math.ceil((endAt - startAt) / HOUR_MS);
    const hours = Array.from(
      { length },
      (_, index) => `${toWallClock(startAt + index * HOUR_MS, timeZone).time.slice(0, 2)}:00`,
    );
    return { date, startAt, endAt, hours };
  });
  const axisHours = maxBy(daysWithHours, ({ hours }) => hours.length)?.hours ?? [];

  const days = daysWithHours.map(({ hours, ...day }) => ({
    ...day,
    rows: hours.map((hour, index) =>
      hours[index - 1] === hour ? axisHours.lastIndexOf(hour) : axisHours.indexOf(hour),
    ),
  }));
  return { hours: axisHours, days };
}

/** An instant outside the day is clamped to it. */
export function getPosition({ startAt, endAt, rows }: GridDay, instant: Instant): number {
  const elapsedHours = (clamp(instant, startAt, endAt - 1) - startAt) / HOUR_MS;
  return (rows[Math.floor(elapsedHours)] ?? 0) + (elapsedHours % 1);
}

/** The instant at `position`. A row that the day lacks counts as its next hour. */
export function getInstantAt({ startAt, rows }: GridDay, position: number): Instant {
  const hourIndex = rows.filter((row) => row < Math.floor(position)).length;
  return startAt + Math.round((hourIndex + (position % 1)) * HOUR_MS);
}
