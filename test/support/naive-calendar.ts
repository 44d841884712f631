// A slow, obvious calendar to check the app's own against. It must import nothing from src/.
import { memoize } from "es-toolkit";

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Walks from the rule's start to `lastDate`, testing each day. */
export function listMatchingDates(rule, lastDate) {
  const dates = [];
  const elapsed = { days: 0, weeks: 0, months: 0, years: 0 };
  const endMs = Math.min(Date.parse(lastDate), Date.parse(rule.untilDate ?? lastDate));
  const day = new Date(rule.startDate);

  while (day.getTime() <= endMs && dates.length !== rule.count) {
    if (matchesRule(rule, day, elapsed)) dates.push(day.toISOString().slice(0, 10));
    day.setUTCDate(day.getUTCDate() + 1);
    elapsed.days += 1;
    if (day.getUTCDay() === rule.weekStart) elapsed.weeks += 1;
    if (day.getUTCDate() === 1) elapsed.months += 1;
    if (day.getUTCDate() === 1 && day.getUTCMonth() === 0) elapsed.years += 1;
  }
  return dates;
}

function getMonthLength(day) {
  return new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0)).getUTCDate();
}

function matchesMonthDay({ monthDay }, day) {
  return day.getUTCDate() === Math.min(monthDay, getMonthLength(day));
}

function matchesOrdinalWeekday({ ordinal, weekday }, day) {
  if (day.getUTCDay() !== weekday) return false;
  return ordinal === -1
    ? day.getUTCDate() + 7 > getMonthLength(day)
    : Math.ceil(day.getUTCDate() / 7) === ordinal;
}

function matchesRule(rule, day, { days, weeks, months, years }) {
  switch (rule.freq) {
    case "daily":
      return true;
    case "interval":
      return days % rule.intervalDays === 0;
    case "weekly":
      return weeks % rule.intervalWeeks === 0 && rule.weekdays.includes(day.getUTCDay());
    case "monthly":
      return months % rule.intervalMonths === 0 && matchesMonthDay(rule, day);
    case "monthlyWeekday":
      return months % rule.intervalMonths === 0 && matchesOrdinalWeekday(rule, day);
    case "yearly":
      return (
        years % rule.intervalYears === 0 &&
        day.getUTCMonth() + 1 === rule.month &&
        matchesMonthDay(rule, day)
      );
  }
}

/** Clocks change on a half hour of UTC, so one reading serves the whole half hour. */
const OFFSET_PERIOD_MS = 30 * MINUTE_MS;

const getOffsetReader = memoize((timeZone) => {
  const formatter = new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" });
  const readPeriodOffset = memoize((period) => {
    const [, sign = "+", hours = 0, minutes = 0] =
      /GMT([+-])(\d+):(\d+)/.exec(formatter.format(period * OFFSET_PERIOD_MS)) ?? [];
    return Number(`${sign}1`) * (hours * 60 + Number(minutes)) * MINUTE_MS;
  });
  return (instant) => readPeriodOffset(Math.floor(instant / OFFSET_PERIOD_MS));
});

export function readWallClock(instant, timeZone) {
  const isoText = new Date(instant + getOffsetReader(timeZone)(instant)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

const MIDWINTER_AND_MIDSUMMER = [Date.parse("2027-01-15"), Date.parse("2027-07-15")];

/** Reads the time as summer time if the zone's clocks show it then, otherwise as standard time. */
export function findInstant({ date, time }, timeZone) {
  const readOffset = getOffsetReader(timeZone);
  const offsets = MIDWINTER_AND_MIDSUMMER.map(readOffset);
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const summerOffset = Math.max(...offsets);
  const isSummerTime = readOffset(wallClockMs - summerOffset) === summerOffset;
  return wallClockMs - (isSummerTime ? summerOffset : Math.min(...offsets));
}
