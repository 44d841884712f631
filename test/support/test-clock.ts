import { createEmitter } from "@/lib/async/emitter";
import { readTimeContext } from "@/lib/date/time-context";
import { toInstant } from "@/lib/date/time-zone";

export const DEFAULT_TIME_ZONE = "Europe/London";
/** A Thursday. */
const DEFAULT_WALL_CLOCK = "2027-01-07T10:00";

/** `wallClock` is `YYYY-MM-DDTHH:mm`. */
export function parseWallClock(wallClock, timeZone = DEFAULT_TIME_ZONE) {
  const [date, time] = wallClock.split("T");
  return toInstant({ date, time }, timeZone);
}

export function createTestClock({ now = DEFAULT_WALL_CLOCK, ...regionOptions } = {}) {
  const ticks = createEmitter();
  const region = {
    locale: "en-GB",
    timeZone: DEFAULT_TIME_ZONE,
    uses24HourClock: true,
    firstWeekday: 1,
    ...regionOptions,
  };
  let instant = parseWallClock(now, region.timeZone);
  let monotonicTime = 0;

  const clock = {
    now: () => instant,
    getMonotonicTime: () => monotonicTime,
    getRegion: () => ({ ...region }),
    subscribe: ticks.subscribe,
    advanceBy(durationMs) {
      instant += durationMs;
      monotonicTime += Math.max(0, durationMs);
      ticks.emit();
    },
    setWallClock: (wallClock) =>
      clock.advanceBy(parseWallClock(wallClock, region.timeZone) - instant),
    setTimeZone(timeZone) {
      region.timeZone = timeZone;
    },
  };
  return clock;
}

export function createTimeContext(options) {
  return readTimeContext(createTestClock(options));
}
