import { attempt, memoize, range } from "es-toolkit";
import ICAL from "ical.js";

import { addCalendarDays } from "../../../date/calendar-date";
import { type Instant, isKnownTimeZone, toInstant, type WallClock } from "../../../date/time-zone";
import { ZONE_BY_WINDOWS_NAME } from "../../../icalendar/windows-zones";

import { getText } from "./components";

/** Unless `isZoneKnown`, `timeZone` is the device's. */
export type ZonedInstant = { instant: Instant; timeZone: string; isZoneKnown: boolean };
export type ZoneResolver = (wallClock: WallClock, tzid: string) => ZonedInstant;

function findNamedZone(tzid: string): string | undefined {
  // Some producers add a prefix, as in "/mozilla.org/20050126_1/Europe/Berlin".
  const unprefixedName = tzid.split("/").slice(-2).join("/");
  return ZONE_BY_WINDOWS_NAME.get(tzid) ?? [tzid, unprefixedName].find(isKnownTimeZone);
}

/** Returns null if the VTIMEZONE is malformed. */
function applyDefinition({ date, time }: WallClock, definition: ICAL.Timezone): Instant | null {
  const dateTime = `${date}T${time}:00`;
  const [, offsetSeconds] = attempt(() =>
    definition.utcOffset(ICAL.Time.fromDateTimeString(dateTime)),
  );
  return offsetSeconds === null ? null : Date.parse(`${dateTime}Z`) - offsetSeconds * 1000;
}

/** A repeating event needs an IANA zone, so this finds one that agrees in every week of `year`. */
function findMatchingZone(definition: ICAL.Timezone, year: string, deviceZone: string) {
  const samples = range(0, 365, 7).map((dayCount) => {
    const wallClock = { date: addCalendarDays(`${year}-01-01`, dayCount), time: "12:00" };
    return { wallClock, instant: applyDefinition(wallClock, definition) };
  });
  return [deviceZone, ...ZONE_BY_WINDOWS_NAME.values()].find((timeZone) =>
    samples.every(({ wallClock, instant }) => toInstant(wallClock, timeZone) === instant),
  );
}

/** `definitions` are the file's VTIMEZONE components. An empty `tzid` is a floating time. */
export function createZoneResolver(
  definitions: ICAL.Component[],
  deviceZone: string,
): ZoneResolver {
  const getZone = memoize((tzid: string) => {
    const name = tzid === "" ? deviceZone : findNamedZone(tzid);
    const component = name ? null : definitions.find((zone) => getText(zone, "tzid") === tzid);
    const definition = component && new ICAL.Timezone(component);
    const findName = (year: string) =>
      definition ? findMatchingZone(definition, year, deviceZone) : name;
    return { definition, findName: memoize(findName) };
  });

  return (wallClock, tzid) => {
    const { definition, findName } = getZone(tzid);
    const timeZone = findName(wallClock.date.slice(0, 4));
    if (timeZone) return { instant: toInstant(wallClock, timeZone), timeZone, isZoneKnown: true };
    const instant =
      (definition && applyDefinition(wallClock, definition)) ?? toInstant(wallClock, deviceZone);
    return { instant, timeZone: deviceZone, isZoneKnown: false };
  };
}
