import { formatTestDue, parseTestDue } from "../../../test/support/format-due";
import { createRule } from "../../../test/support/rules";
import { createTimeContext } from "../../../test/support/test-clock";

import { findNextOccurrence } from "./next-occurrence";

const TIME_ZONE = "America/New_York";
const MONDAYS = { freq: "weekly", weekdays: [1] };
const AFTER_3_DAYS = { freq: "interval", intervalDays: 3, afterCompletion: true };

function findNext(ruleFields, due, now, previousDue = null) {
  const task = {
    ...parseTestDue(due, TIME_ZONE),
    rule: createRule(ruleFields),
    previousDueAt: parseTestDue(previousDue, TIME_ZONE).dueAt,
  };
  return findNextOccurrence(task, createTimeContext({ now, timeZone: TIME_ZONE }));
}

test.each([
  [MONDAYS, "2027-01-04T09:00", "2027-01-03T12:00", "2027-01-11T09:00"],
  [MONDAYS, "2027-01-04T09:00", "2027-01-04T12:00", "2027-01-11T09:00"],
  [MONDAYS, "2027-01-04T09:00", "2027-01-20T12:00", "2027-01-25T09:00"],
  [MONDAYS, "2027-01-04T09:00", "2027-01-11T08:59", "2027-01-11T09:00"],
  [MONDAYS, "2027-01-04T09:00", "2027-01-11T09:00", "2027-01-18T09:00"],
  [MONDAYS, "2027-01-04T17:30", "2027-01-11T12:00", "2027-01-11T17:30"],
  [MONDAYS, "2027-01-06T09:00", "2027-01-06T12:00", "2027-01-11T09:00"],
  [MONDAYS, "2027-01-04", "2027-01-11T23:00", "2027-01-11"],
  [MONDAYS, null, "2027-01-04T08:00", "2027-01-11T09:00"],
  [MONDAYS, "2027-03-08T09:00", "2027-03-08T12:00", "2027-03-15T09:00"],
  [{ ...MONDAYS, resumeTime: "17:30" }, "2027-01-06", "2027-01-06T20:00", "2027-01-11T17:30"],
  [{ freq: "monthly", monthDay: 31 }, "2027-02-28", "2027-02-28T12:00", "2027-03-31"],
  [{}, "2027-03-13T02:30", "2027-03-13T12:00", "2027-03-14T03:30"],
  [AFTER_3_DAYS, "2027-01-04T09:00", "2027-01-09T12:00", "2027-01-12T09:00"],
  [AFTER_3_DAYS, "2027-01-20", "2027-01-09T12:00", "2027-01-12"],
  [{ ...MONDAYS, afterCompletion: true }, "2027-01-04", "2027-01-06T12:00", "2027-01-13"],
  [
    { freq: "monthly", monthDay: 4, afterCompletion: true },
    "2027-01-04",
    "2027-01-31T12:00",
    "2027-02-28",
  ],
])("%j, due %s and completed at %s, is next due %s", (ruleFields, due, now, expected) => {
  expect(formatTestDue(findNext(ruleFields, due, now).due, TIME_ZONE)).toBe(expected);
});

test("a task returns to its own time after the day that skipped it", () => {
  const { due } = findNext({}, "2027-03-14T03:30", "2027-03-14T12:00", "2027-03-13T02:30");
  expect(formatTestDue(due, TIME_ZONE)).toBe("2027-03-15T02:30");
});

test.each([
  { ...MONDAYS, count: 1 },
  { ...MONDAYS, untilDate: "2027-01-10" },
  { ...AFTER_3_DAYS, count: 1 },
  { ...AFTER_3_DAYS, untilDate: "2027-01-06" },
])("%j ends with the task of 4 January", (ruleFields) => {
  expect(findNext(ruleFields, "2027-01-04", "2027-01-04T12:00")).toBeNull();
});

test("an after-completion rule restarts on the next due date with one occurrence fewer", () => {
  const { rule } = findNext({ ...AFTER_3_DAYS, count: 3 }, "2027-01-04", "2027-01-09T12:00");
  expect(rule).toMatchObject({ startDate: "2027-01-12", count: 2 });
});
