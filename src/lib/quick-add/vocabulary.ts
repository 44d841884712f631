// Regular expression fragments without captures, and the functions that convert what they match.

const WEEKDAY_PREFIXES = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const NUMBER_WORDS = "one two three four five six seven eight nine ten eleven twelve".split(" ");

export const FULL_WEEKDAY = "(?:sun|mon|tues|wednes|thurs|fri|satur)day";
export const WEEKDAY = `(?:${FULL_WEEKDAY}|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)`;
export const COUNT = `(?:[1-9]\\d{0,2}|${NUMBER_WORDS.join("|")})`;
export const ORDINAL_DAY = "(?:[12]\\d|3[01]|[1-9])(?:st|nd|rd|th)";

const MONTH =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?" +
  "|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)";
const DAY = "\\d{1,2}(?:st|nd|rd|th)?";

/** The lookahead leaves "Jan 3 pm" as a name and a time. */
export const DAY_AND_MONTH = `(?:${DAY}(?: of |\\s*)${MONTH}|${MONTH}\\.? ${DAY}(?! [ap]\\.?m\\b))`;

export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3));
}

/** Converts a `COUNT`. An article counts as 1. */
export function parseCount(text: string): number {
  return Number(text) || NUMBER_WORDS.indexOf(text) + 1 || 1;
}
