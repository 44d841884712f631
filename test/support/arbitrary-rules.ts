import fc from "fast-check";

import { addDays } from "./naive-calendar";

export const TIME_ZONES = [
  "America/New_York",
  "Europe/London",
  "Pacific/Auckland",
  "America/Santiago",
  "Asia/Kolkata",
  "Australia/Lord_Howe",
];

export const generateInteger = (min, max) => fc.integer({ min, max });

export function generateDate(baseDate, minOffset, maxOffset) {
  return generateInteger(minOffset, maxOffset).map((offset) => addDays(baseDate, offset));
}

/** Includes the times that `TIME_ZONES` skip or repeat when their clocks change. */
export const anyTime = fc.constantFrom(
  "00:00",
  "00:30",
  "01:30",
  "02:15",
  "02:30",
  "07:45",
  "09:00",
  "13:10",
  "18:00",
  "23:30",
);

export const anyWeekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });

/** Favours the 31st, which shorter months clamp. */
const anyMonthDay = fc.oneof(generateInteger(1, 31), fc.constant(31));

function generatePattern(freq, fields = {}) {
  return fc.record({ freq: fc.constant(freq), ...fields });
}

const anyPattern = fc.oneof(
  generatePattern("daily"),
  generatePattern("interval", { intervalDays: generateInteger(1, 20) }),
  generatePattern("weekly", {
    weekdays: anyWeekdays,
    intervalWeeks: generateInteger(1, 4),
    weekStart: generateInteger(0, 6),
  }),
  generatePattern("monthly", {
    monthDay: anyMonthDay,
    intervalMonths: generateInteger(1, 5),
  }),
  generatePattern("monthlyWeekday", {
    ordinal: fc.constantFrom(1, 2, 3, 4, -1),
    weekday: generateInteger(0, 6),
    intervalMonths: generateInteger(1, 5),
  }),
  generatePattern("yearly", {
    month: generateInteger(1, 12),
    monthDay: anyMonthDay,
    intervalYears: generateInteger(1, 3),
  }),
);

/** A rule that starts at most `maxAgeDays` before `today`, or shortly after it. */
export function generateRule(today, maxAgeDays) {
  const anySeries = fc.record({
    startDate: generateDate(today, -maxAgeDays, 10),
    time: anyTime,
    untilDate: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, generateDate(today, -5, 300)),
    count: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, generateInteger(1, 60)),
  });
  return fc
    .tuple(anySeries, anyPattern)
    .map(([series, pattern]) => ({ ...series, ...pattern, afterCompletion: false }));
}
