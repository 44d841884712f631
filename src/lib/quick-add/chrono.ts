import { strict } from "chrono-node/en";

// chrono-node resolves relative phrases in the process's time zone, which Hermes caches. Only the
// fields that the text states are read from it, so the reference just has to be in a leap year.
const REFERENCE_DATE = new Date("2000-07-01");

/** The fields that `text` states, or null unless all of it is one valid date or time. */
export function parseStatedFields(text: string) {
  const [result] = strict.parse(text, REFERENCE_DATE);
  if (result?.text !== text) return null;

  const [year = null, month = null, day = null, hour = null, minute = null] = (
    ["year", "month", "day", "hour", "minute"] as const
  ).map((field) => (result.start.isCertain(field) ? result.start.get(field) : null));
  return { year, month, day, hour, minute };
}

export function padField(value: number | null): string {
  return String(value ?? 0).padStart(2, "0");
}
