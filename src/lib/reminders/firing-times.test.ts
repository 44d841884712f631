import fc from "fast-check";

import { generateInteger, generateRule, TIME_ZONES } from "../../../test/support/arbitrary-rules";
import { formatWallClock, parseTestDue } from "../../../test/support/format-due";
import { findInstant, listMatchingDates } from "../../../test/support/naive-calendar";
import { createRule } from "../../../test/support/rules";
import { parseWallClock } from "../../../test/support/test-clock";
import { MINUTE_MS } from "../date/calendar-date";

import { getTaskAnchor, iterateFiringTimes } from "./firing-times";
import { createReminderDraft } from "./reminder";

const NEW_YORK = "America/New_York";

function listInstants(timing, anchor, after, timeZone) {
  const firings = iterateFiringTimes(createReminderDraft("id", timing), anchor, after, timeZone);
  return Array.from(firings, ({ fireAt }) => fireAt);
}

function listTimes(
  timing,
  { anchor = null, after = "2027-01-01T00:00", timeZone = NEW_YORK } = {},
) {
  return listInstants(timing, anchor, parseWallClock(after, timeZone), timeZone).map((instant) =>
    formatWallClock(instant, timeZone),
  );
}

test.each([
  [
    "a weekly time holds across a clock change",
    { freq: "weekly", weekdays: [1], startDate: "2027-03-08" },
    ["2027-03-08T09:00", "2027-03-15T09:00"],
  ],
  [
    "a skipped time fires an hour later, on that day only",
    { startDate: "2027-03-14", time: "02:30" },
    ["2027-03-14T03:30", "2027-03-15T02:30"],
  ],
  [
    "a repeated time fires once",
    { startDate: "2027-11-07", time: "01:30" },
    ["2027-11-07T01:30", "2027-11-08T01:30"],
  ],
  [
    "an after-completion rule knows only its first date",
    { afterCompletion: true },
    ["2027-01-04T09:00"],
  ],
])("%s", (_name, fields, expected) => {
  expect(listTimes({ rule: createRule({ ...fields, count: 2 }) })).toEqual(expected);
});

test("a skipped time that moves past midnight is still ahead just after midnight", () => {
  const rule = createRule({ startDate: "2027-03-27", time: "23:30", count: 1 });
  expect(listTimes({ rule }, { after: "2027-03-28T00:10", timeZone: "America/Nuuk" })).toEqual([
    "2027-03-28T00:30",
  ]);
});

test("a firing at the current instant is not ahead", () => {
  const after = "2027-01-04T09:00";
  expect(listTimes({ fireAt: parseWallClock(after, NEW_YORK) }, { after })).toEqual([]);
});

test.each([
  ["2027-01-08T16:00", 0, ["2027-01-08T16:00"]],
  ["2027-01-08T00:30", 60, ["2027-01-07T23:30"]],
  ["2027-01-08T16:00", -30, ["2027-01-08T16:30"]],
  ["2027-03-14T09:00", 1440, ["2027-03-13T09:00"]],
  ["2027-03-14T03:30", 60, ["2027-03-14T01:30"]],
  ["2027-01-08", 0, ["2027-01-08T09:00"]],
  ["2027-01-08", 1440, ["2027-01-07T09:00"]],
  [null, 0, []],
])("a task due %s with an offset of %i minutes fires at %j", (due, offsetMinutes, expected) => {
  const anchor = getTaskAnchor(parseTestDue(due, NEW_YORK), NEW_YORK);
  expect(listTimes({ offsetMinutes }, { anchor })).toEqual(expected);
});

describe("a relative reminder on a weekly event at 15:00 in London", () => {
  const startAt = parseWallClock("2027-03-08T15:00");
  const anchor = {
    span: { allDay: false, startAt, endAt: startAt, timeZone: "Europe/London" },
    rule: createRule({
      freq: "weekly",
      weekdays: [1],
      startDate: "2027-03-08",
      time: "15:00",
      count: 2,
    }),
    excludedDates: [],
  };

  test("serves every occurrence, by London's clock", () => {
    expect(listTimes({ offsetMinutes: 60 }, { anchor })).toEqual([
      "2027-03-08T09:00",
      "2027-03-15T10:00",
    ]);
  });

  test("skips a cancelled occurrence", () => {
    expect(
      listTimes({ offsetMinutes: 60 }, { anchor: { ...anchor, excludedDates: ["2027-03-08"] } }),
    ).toEqual(["2027-03-15T10:00"]);
  });
});

test.each(TIME_ZONES)("a rule's firings in %s agree with a day-by-day matcher", (timeZone) => {
  const anyRule = generateRule("2027-06-01", 400).map((rule) => ({
    ...rule,
    untilDate: rule.untilDate ?? "2028-05-01",
  }));
  const anyInstant = generateInteger(0, 200_000).map(
    (minute) => Date.parse("2027-01-01") + minute * MINUTE_MS,
  );
  fc.assert(
    fc.property(anyRule, anyInstant, (rule, after) => {
      const expected = listMatchingDates(rule, rule.untilDate)
        .map((date) => findInstant({ date, time: rule.time }, timeZone))
        .filter((instant) => instant > after);
      expect(listInstants({ rule }, null, after, timeZone)).toEqual(expected);
    }),
    { numRuns: 300 },
  );
});
