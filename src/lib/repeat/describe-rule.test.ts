import { createRule } from "../../../test/support/rules";
import { createTimeContext } from "../../../test/support/test-clock";

import { describeRule, describeRuleWithTime } from "./describe-rule";

const region = createTimeContext();

test.each([
  [{}, "Every day"],
  [{ freq: "interval", intervalDays: 3 }, "Every 3 days"],
  [{ freq: "weekly", weekdays: [5] }, "Fridays"],
  [{ freq: "weekly", weekdays: [1, 2, 3, 4, 5] }, "Weekdays"],
  [{ freq: "weekly", weekdays: [0, 6] }, "Weekends"],
  [{ freq: "weekly", weekdays: [0, 2] }, "Tue, Sun"],
  [{ freq: "weekly", weekdays: [1], intervalWeeks: 2 }, "Every 2 weeks on Mondays"],
  [{ freq: "weekly", weekdays: [1], afterCompletion: true }, "Weekly after completion"],
  [{ freq: "monthly", monthDay: 22 }, "Monthly on the 22nd"],
  [{ freq: "monthly", monthDay: 11, intervalMonths: 3 }, "Every 3 months on the 11th"],
  [{ freq: "monthlyWeekday", ordinal: -1, weekday: 4 }, "Monthly on the last Thursday"],
  [{ freq: "yearly", month: 2, monthDay: 29 }, "Yearly on 29 Feb"],
  [{ count: 1 }, "Every day, once"],
  [{ untilDate: "2027-06-02" }, "Every day, until 2 Jun 2027"],
])("%j reads %j", (fields, expected) => {
  expect(describeRule(createRule(fields), region)).toBe(expected);
});

test("the time precedes the end", () => {
  expect(describeRuleWithTime(createRule({ count: 5 }), region)).toBe(
    "Every day at 09:00, 5 times",
  );
});
