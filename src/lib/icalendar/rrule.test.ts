import fc from "fast-check";
import ICAL from "ical.js";

import { addCalendarDays } from "../date/calendar-date";
import { buildRule, changeInterval, createEndlessSeries } from "../repeat/build-rule";
import { listOccurrences } from "../repeat/occurrences";

import { formatRrule } from "./format-rrule";
import { parseRrule } from "./parse-rrule";

const RANGE = { firstDate: "2027-01-01", lastDate: "2040-12-31" };

function parseRule(text, date, timeZone = "America/New_York") {
  return parseRrule(text, { date, time: "09:00", timeZone })?.rule ?? null;
}

function expandWithIcalJs(text, date) {
  const iterator = ICAL.Recur.fromString(text).iterator(ICAL.Time.fromDateString(date));
  const dates = [];
  for (let next = iterator.next(); next; next = iterator.next()) dates.push(next.toString());
  return dates;
}

test.each([
  ["FREQ=DAILY;INTERVAL=3", "2027-03-01"],
  ["FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR", "2027-01-07"],
  ["FREQ=WEEKLY", "2027-01-07"],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=WE,SU;WKST=MO", "2027-01-06"],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=WE,SU;WKST=SU", "2027-01-06"],
  ["FREQ=MONTHLY;INTERVAL=2", "2027-01-15"],
  ["FREQ=MONTHLY;BYMONTHDAY=-1", "2027-01-31"],
  ["FREQ=MONTHLY;BYDAY=-1FR", "2027-01-29"],
  ["FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2", "2027-01-12"],
  ["FREQ=YEARLY", "2027-07-14"],
  ["FREQ=YEARLY;BYMONTH=11;BYDAY=4TH", "2027-11-25"],
])("%s from %s has the dates that ical.js gives", (pattern, date) => {
  const text = `${pattern};COUNT=8`;
  expect(listOccurrences(parseRule(text, date), RANGE)).toEqual(expandWithIcalJs(text, date));
});

test.each([
  ["20270110T140000Z", "America/New_York", "2027-01-10"],
  ["20270110T135959Z", "America/New_York", "2027-01-09"],
  ["20270110", "America/New_York", "2027-01-10"],
  ["20270109T230000Z", null, "2027-01-10"],
  ["20270110T080000Z", null, "2027-01-10"],
  ["20270110T235959Z", null, "2027-01-10"],
  ["20270111T045959Z", null, "2027-01-10"],
  ["99991231T000000Z", null, null],
])("UNTIL=%s in zone %s ends a 09:00 or all-day series on %s", (until, timeZone, expected) => {
  expect(parseRule(`FREQ=DAILY;UNTIL=${until}`, "2027-01-01", timeZone).untilDate).toBe(expected);
});

test.each([
  "",
  "FREQ=DAILY;INTERVAL=0",
  "FREQ=DAILY;UNTIL=soon",
  "FREQ=DAILY;BYHOUR=9,17",
  "FREQ=DAILY;INTERVAL=2;BYDAY=MO",
  "FREQ=DAILY; FREQ=WEEKLY",
  "FREQ=WEEKLY;BYMONTH=6",
  "FREQ=MONTHLY;BYDAY=MO",
  "FREQ=MONTHLY;BYDAY=5MO",
  "FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13",
  "FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1",
  "FREQ=YEARLY;BYDAY=2MO",
  "RSCALE=CHINESE;FREQ=YEARLY",
])("%j has no equivalent rule", (text) => {
  expect(parseRule(text, "2027-01-04")).toBeNull();
});

test("a formatted rule parses to the same occurrences", () => {
  const fields = fc.record({
    freq: fc.constantFrom("daily", "weekly", "monthly", "monthlyWeekday", "yearly"),
    interval: fc.integer({ min: 1, max: 5 }),
    startOffset: fc.nat(730),
    untilOffset: fc.option(fc.nat(900)),
    count: fc.option(fc.integer({ min: 1, max: 20 })),
    timeZone: fc.constantFrom(null, "Pacific/Auckland", "America/Los_Angeles"),
  });
  fc.assert(
    fc.property(fields, ({ freq, interval, startOffset, untilOffset, count, timeZone }) => {
      const date = addCalendarDays(RANGE.firstDate, startOffset);
      const untilDate = untilOffset === null ? null : addCalendarDays(date, untilOffset);
      const series = { ...createEndlessSeries({ date, time: "09:00" }), untilDate, count };
      const rule = changeInterval(buildRule(freq, series), interval);
      const parsedRule = parseRule(formatRrule(rule, timeZone), date, timeZone);
      expect(listOccurrences(parsedRule, RANGE)).toEqual(listOccurrences(rule, RANGE));
    }),
  );
});
