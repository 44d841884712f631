import { subscribeToMinutes } from "@/device/clock";
import type { Clock } from "@/ports/clock";

import { getDeviceState, subscribeToDevice } from "../device-state";

const locale = navigator.language;
const browserFormat = new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions();
// Firefox has no getWeekInfo. ISO numbering has Sunday as 7.
const firstWeekday = (new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 1) % 7;

export const previewClock: Clock = {
  now: () => Date.now() + getDeviceState().clockOffsetMs,
  getMonotonicTime: () => performance.now(),

  getRegion: () => ({
    locale,
    timeZone: getDeviceState().timeZone ?? browserFormat.timeZone,
    uses24HourClock: !browserFormat.hour12,
    firstWeekday,
  }),

  subscribe(listener) {
    let stopMinutes = subscribeToMinutes(previewClock.now, listener);
    const stopDevice = subscribeToDevice((update) => {
      if (update.clockOffsetMs === undefined) return;
      stopMinutes();
      stopMinutes = subscribeToMinutes(previewClock.now, listener);
      listener();
    });
    return () => {
      stopMinutes();
      stopDevice();
    };
  },
};
