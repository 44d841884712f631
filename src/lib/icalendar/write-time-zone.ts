import { DAY_MS, MINUTE_MS } from "../date/calendar-date";
import { getUtcOffset, type Instant } from "../date/time-zone";

import { formatUtcValue } from "./date-value";

/** jCal (RFC 7265), the form that ical.js serialises. */
export type JcalProperty = [
  name: string,
  parameters: Record<string, string>,
  type: string,
  value: unknown,
];
export type JcalComponent = [name: string, properties: JcalProperty[], components: JcalComponent[]];

/** No zone changes its offset twice within this time. */
const SCAN_STEP_MS = 21 * DAY_MS;

function formatOffset(offsetMs: number): string {
  return (offsetMs < 0 ? "-" : "+") + formatUtcValue(Math.abs(offsetMs)).slice(11, 16);
}

/** Bisects for the first minute that has the offset of `after`. */
function findTransition(before: Instant, after: Instant, timeZone: string): Instant {
  if (after - before <= MINUTE_MS) return after;
  const middle = before + Math.floor((after - before) / MINUTE_MS / 2) * MINUTE_MS;
  return getUtcOffset(middle, timeZone) === getUtcOffset(before, timeZone)
    ? findTransition(middle, after, timeZone)
    : findTransition(before, middle, timeZone);
}

function createObservance(onset: Instant, timeZone: string): JcalComponent {
  const fromOffset = getUtcOffset(onset - MINUTE_MS, timeZone);
  const toOffset = getUtcOffset(onset, timeZone);
  const properties: JcalProperty[] = [
    ["dtstart", {}, "date-time", formatUtcValue(onset + fromOffset).replace("Z", "")],
    ["tzoffsetfrom", {}, "utc-offset", formatOffset(fromOffset)],
    ["tzoffsetto", {}, "utc-offset", formatOffset(toOffset)],
  ];
  return [toOffset > fromOffset ? "daylight" : "standard", properties, []];
}

/** Lists every offset change of the years. RFC 5545 requires a VTIMEZONE for each TZID in use. */
export function createTimeZoneComponent(
  timeZone: string,
  firstYear: number,
  lastYear: number,
): JcalComponent {
  const start = Date.UTC(firstYear, 0) - DAY_MS;
  const observances = [createObservance(start, timeZone)];
  for (let instant = start; instant < Date.UTC(lastYear + 1, 0); instant += SCAN_STEP_MS) {
    const next = instant + SCAN_STEP_MS;
    if (getUtcOffset(instant, timeZone) !== getUtcOffset(next, timeZone)) {
      observances.push(createObservance(findTransition(instant, next, timeZone), timeZone));
    }
  }
  return ["vtimezone", [["tzid", {}, "text", timeZone]], observances];
}
