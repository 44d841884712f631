import fc from "fast-check";

import { generateDate, generateRule } from "../../../test/support/arbitrary-rules";
import { listMatchingDates } from "../../../test/support/naive-calendar";
import { createRule } from "../../../test/support/rules";

import {
  countOccurrencesBefore,
  findLastOccurrence,
  findOccurrenceOnOrAfter,
  listOccurrences,
} from "./occurrences";
import * as sequences from "./sequence";

const RANGE = { firstDate: "1990-01-01", lastDate: "2040-01-01" };

test.each([
  [
    "every 3 days counts from its start",
    { freq: "interval", intervalDays: 3, startDate: "2027-03-01" },
    "2027-03-01 2027-03-04 2027-03-07",
  ],
  ["weekday 0 is Sunday", { freq: "weekly", weekdays: [0] }, "2027-01-10 2027-01-17"],
  [
    "the 31st clamps in each month separately",
    { freq: "monthly", monthDay: 31 },
    "2027-01-31 2027-02-28 2027-03-31 2027-04-30",
  ],
  [
    "the 30th clamps in February only",
    { freq: "monthly", monthDay: 30 },
    "2027-01-30 2027-02-28 2027-03-30",
  ],
  [
    "the 29th clamps in February only",
    { freq: "monthly", monthDay: 29 },
    "2027-01-29 2027-02-28 2027-03-29",
  ],
  [
    "29 February returns in a leap year",
    { freq: "yearly", month: 2, monthDay: 29 },
    "2027-02-28 2028-02-29 2029-02-28",
  ],
  [
    "the last Friday is the fourth or the fifth",
    { freq: "monthlyWeekday", ordinal: -1, weekday: 5 },
    "2027-01-29 2027-02-26",
  ],
  [
    "every 2 months counts from the start's month",
    { freq: "monthly", monthDay: 1, intervalMonths: 2 },
    "2027-03-01 2027-05-01",
  ],
])("%s", (_name, fields, expected) => {
  const expectedDates = expected.split(" ");
  expect(listOccurrences(createRule({ ...fields, count: expectedDates.length }), RANGE)).toEqual(
    expectedDates,
  );
});

// The example in RFC 5545, section 3.8.5.3.
test.each([
  [1, ["1997-08-05", "1997-08-10", "1997-08-19", "1997-08-24"]],
  [0, ["1997-08-05", "1997-08-17", "1997-08-19", "1997-08-31"]],
])("weekStart %i decides which days share a week", (weekStart, expected) => {
  const rule = createRule({
    freq: "weekly",
    weekdays: [0, 2],
    intervalWeeks: 2,
    weekStart,
    startDate: "1997-08-05",
    count: 4,
  });
  expect(listOccurrences(rule, RANGE)).toEqual(expected);
});

test.each([
  [{ untilDate: "2027-01-06" }, "2027-01-06"],
  [{ untilDate: "2027-01-06", count: 2 }, "2027-01-05"],
  [{ untilDate: "2027-01-03" }, null],
  [{}, "2999-12-31"],
])("a daily rule from 4 January with %j ends on %s", (fields, expected) => {
  expect(findLastOccurrence(createRule(fields))).toBe(expected);
});

test("the next date takes as many steps for a ten-year-old rule as for a new one", () => {
  const { createSequence } = sequences;
  function countSteps(startDate) {
    const rule = createRule({ freq: "weekly", weekdays: [1, 3, 5], startDate });
    const sequence = createSequence(rule);
    const getDay = jest.spyOn(sequence, "getDay");
    jest.spyOn(sequences, "createSequence").mockReturnValueOnce(sequence);
    findOccurrenceOnOrAfter(rule, "2027-01-07");
    return getDay.mock.calls.length;
  }

  expect(countSteps("2027-01-04")).toBeGreaterThan(0);
  expect(countSteps("2017-01-02")).toBe(countSteps("2027-01-04"));
});

describe("against a day-by-day matcher", () => {
  const LAST_DATE = "2032-12-31";

  function checkProperty(assertAgreement) {
    fc.assert(
      fc.property(
        generateRule("2027-01-04", 1500),
        generateDate("2027-01-04", -1600, 700),
        (rule, date) => assertAgreement(rule, date, listMatchingDates(rule, LAST_DATE)),
      ),
      { numRuns: 300 },
    );
  }

  test("a range holds the same dates", () => {
    checkProperty((rule, firstDate, allDates) => {
      expect(listOccurrences(rule, { firstDate, lastDate: LAST_DATE })).toEqual(
        allDates.filter((date) => date >= firstDate),
      );
    });
  });

  test("as many occurrences precede a date", () => {
    checkProperty((rule, endDate, allDates) => {
      expect(countOccurrencesBefore(rule, endDate)).toBe(
        allDates.filter((date) => date < endDate).length,
      );
    });
  });

  test("the last occurrence is the same", () => {
    checkProperty((rule, _date, allDates) => {
      expect(findLastOccurrence({ ...rule, untilDate: rule.untilDate ?? LAST_DATE })).toBe(
        allDates.at(-1) ?? null,
      );
    });
  });
});
