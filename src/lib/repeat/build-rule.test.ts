import fc from "fast-check";

import { generateDate } from "../../../test/support/arbitrary-rules";
import { createRule } from "../../../test/support/rules";

import {
  buildRule,
  changeInterval,
  createEndlessSeries,
  getInterval,
  shiftRule,
} from "./build-rule";
import { findOccurrenceOnOrAfter, listOccurrences } from "./occurrences";

describe.each(["daily", "interval", "weekly", "monthly", "monthlyWeekday", "yearly"])(
  "a new %s rule",
  (freq) => {
    const buildFrom = (date) => buildRule(freq, createEndlessSeries({ date, time: "09:00" }));

    test("occurs on its start date", () => {
      fc.assert(
        fc.property(generateDate("2027-01-01", 0, 730), (date) => {
          expect(findOccurrenceOnOrAfter(buildFrom(date), "2000-01-01")).toBe(date);
        }),
      );
    });

    test("takes any interval", () => {
      expect(getInterval(changeInterval(buildFrom("2027-01-04"), 3))).toBe(3);
    });
  },
);

test.each([
  [{ freq: "interval", intervalDays: 3 }, "2027-01-05", "2027-01-05 2027-01-08 2027-01-11"],
  [
    { freq: "weekly", weekdays: [0, 1], intervalWeeks: 2 },
    "2027-01-05",
    "2027-01-05 2027-01-11 2027-01-19",
  ],
  [{ freq: "weekly", weekdays: [1, 3] }, "2027-01-02", "2027-01-02 2027-01-04 2027-01-09"],
  [
    { freq: "monthly", monthDay: 4, intervalMonths: 2 },
    "2027-01-20",
    "2027-01-20 2027-03-20 2027-05-20",
  ],
  [
    { freq: "monthlyWeekday", ordinal: 1, weekday: 1 },
    "2027-01-29",
    "2027-01-29 2027-02-26 2027-03-26",
  ],
])("%j shifted from 4 January to %s occurs on %s", (fields, toDate, expected) => {
  const rule = shiftRule(createRule({ ...fields, count: 3 }), "2027-01-04", toDate);
  expect(listOccurrences(rule, { firstDate: "2027-01-01", lastDate: "2027-12-31" }).join(" ")).toBe(
    expected,
  );
});
