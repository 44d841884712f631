import { memoize } from "es-toolkit";
import { getCalendars, getLocales } from "expo-localization";

import { MINUTE_MS } from "@/lib/date/calendar-date";
import type { Clock, Region } from "@/ports/clock";

// Hermes on iOS accepts some device zone names only after a default formatter has been created
// in that zone, so this runs once per zone.
const getIntlTimeZone = memoize(
  (_deviceTimeZone: string | null) => new Intl.DateTimeFormat().resolvedOptions().timeZone,
);

function getRegion(): Region {
  const [{ languageTag }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  const intlTimeZone = getIntlTimeZone(timeZone);
  return {
    locale: languageTag,
    timeZone: timeZone ?? intlTimeZone,
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1.
    firstWeekday: firstWeekday === null ? 1 : firstWeekday - 1,
  };
}

export function subscribeToMinutes(getNow: () => number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    // One millisecond past the minute, when a task due on that minute is overdue.
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (getNow() % MINUTE_MS) + 1,
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getRegion,
  subscribe: (listener) => subscribeToMinutes(deviceClock.now, listener),
};
