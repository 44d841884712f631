import type { Clock, Region } from "@/ports/clock";

import { type CalendarDate, HOUR_MS } from "./calendar-date";
import { type Instant, toInstant, toWallClock, type WallClock } from "./time-zone";

/** The current time and the device's regional settings. */
export type TimeContext = Region & { now: Instant; today: CalendarDate };

export function readTimeContext(clock: Clock): TimeContext {
  const region = clock.getRegion();
  const now = clock.now();
  return { ...region, now, today: toWallClock(now, region.timeZone).date };
}

/** A default time for a new item on `date`: the next full hour today, otherwise 09:00. */
export function suggestStart(date: CalendarDate, timeContext: TimeContext): Instant {
  const start = date === timeContext.today ? getNextFullHour(timeContext) : { date, time: "09:00" };
  return toInstant(start, timeContext.timeZone);
}

export function getNextFullHour({ now, timeZone }: TimeContext): WallClock {
  const { date, time } = toWallClock(now + HOUR_MS, timeZone);
  return { date, time: `${time.slice(0, 2)}:00` };
}
