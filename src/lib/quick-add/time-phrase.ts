import type { TimeOfDay } from "../date/time-zone";

import { padField, parseStatedFields } from "./chrono";
import { createMatcher } from "./grammar";

const DAY_PART_TIMES: Record<string, TimeOfDay> = {
  morning: "09:00",
  afternoon: "14:00",
  evening: "19:00",
  night: "20:00",
};
/** Without am or pm, hours up to this one are in the afternoon. */
const LAST_AFTERNOON_HOUR = 6;

export const DAY_PART = `(?:${Object.keys(DAY_PART_TIMES).join("|")})`;
const PREPOSITION = "(?:(?:due )?(?:at|by) |due |@\\s*)";
const HOUR = "(?:1[0-2]|[1-9])";

/** `isMeridiemUnknown` is set when the text leaves am or pm open, as "7:30" does. */
export type TimeValue = { hour: number; minute: number; isMeridiemUnknown: boolean };

/** `impliedTime` comes from a word such as "evening", and yields to a clock time. */
export type DayPartValue = { impliedTime?: TimeOfDay };

export function parseDayPart(name = ""): DayPartValue {
  return { impliedTime: DAY_PART_TIMES[name] };
}

export const matchDayPartSuffix = createMatcher([
  [` (${DAY_PART})`, ([name]) => parseDayPart(name)],
]);

function parseTime(text: string, isMeridiemUnknown: boolean): TimeValue | null {
  const fields = parseStatedFields(text);
  if (!fields || fields.hour === null) return null;
  return { hour: fields.hour, minute: fields.minute ?? 0, isMeridiemUnknown };
}

export const matchTime = createMatcher<TimeValue>([
  [
    `${PREPOSITION}?(0?${HOUR}(?:[:.]\\d\\d)?)\\s*([ap])(?:m|\\.m\\.?)`,
    ([time, meridiem]) => parseTime(`${time}${meridiem}m`, false),
  ],
  [
    `${PREPOSITION}(${HOUR}(?:[:.]\\d\\d)?) (?:in the|at) (${DAY_PART})`,
    ([time, dayPart]) => parseTime(`${time}${dayPart === "morning" ? "am" : "pm"}`, false),
  ],
  [`${PREPOSITION}?(${HOUR}:\\d\\d)`, ([time = ""]) => parseTime(time, true)],
  [`${PREPOSITION}?(\\d\\d:\\d\\d)`, ([time = ""]) => parseTime(time, false)],
  [`${PREPOSITION}?(${HOUR}) o['’]?clock`, ([hour]) => parseTime(`${hour}:00`, true)],
  [`at (${HOUR})`, ([hour]) => parseTime(`${hour}:00`, true)],
  [`${PREPOSITION}?(?:noon|midday)`, () => parseTime("12:00", false)],
  // "Friday at midnight" means the end of Friday.
  [`${PREPOSITION}?midnight`, () => parseTime("23:59", false)],
]);

export function resolveTime(
  { hour, minute, isMeridiemUnknown }: TimeValue,
  impliedTime: TimeOfDay | undefined,
): TimeOfDay {
  const isAfternoon = impliedTime ? impliedTime >= "12:00" : hour <= LAST_AFTERNOON_HOUR;
  const hourOfDay = isMeridiemUnknown && isAfternoon && hour < 12 ? hour + 12 : hour;
  return `${padField(hourOfDay)}:${padField(minute)}`;
}
