import { formatTestDue } from "../../../test/support/format-due";
import { createTimeContext } from "../../../test/support/test-clock";
import { repeatRuleSchema } from "../repeat/rule";

import { parseSchedulePhrase } from "./schedule";

// A Wednesday.
const timeContext = createTimeContext({ now: "2027-03-10T11:00" });

function parseDue(text, context = timeContext) {
  return formatTestDue(parseSchedulePhrase(text, context).due, context.timeZone);
}

test.each([
  ["today", "2027-03-10"],
  ["TOMORROW", "2027-03-11"],
  ["yesterday", "2027-03-09"],
  ["the day after tomorrow", "2027-03-12"],
  ["sat", "2027-03-13"],
  ["wednesday", "2027-03-17"],
  ["this wednesday", "2027-03-10"],
  ["next thursday", "2027-03-18"],
  ["tuesday next week", "2027-03-16"],
  ["next week", "2027-03-15"],
  ["this weekend", "2027-03-13"],
  ["next weekend", "2027-03-20"],
  ["next month", "2027-04-01"],
  ["by the end of the month", "2027-03-31"],
  ["in 4 days", "2027-03-14"],
  ["in two weeks", "2027-03-24"],
  ["in a year", "2028-03-10"],
  ["9 Apr", "2027-04-09"],
  ["Nov 26", "2027-11-26"],
  ["on the 3rd of June", "2027-06-03"],
  ["10 March", "2027-03-10"],
  ["9 March", "2028-03-09"],
  ["29 feb", "2028-02-29"],
  ["Sept 3, 2029", "2029-09-03"],
  ["2027-12-01", "2027-12-01"],
  ["25/12", "2027-12-25"],
  ["12/25/2028", "2028-12-25"],
  ["25.12.2028", "2028-12-25"],
  ["4/4/2028", "2028-04-04"],
  ["22nd", "2027-03-22"],
  ["the 2nd", "2027-04-02"],
])("%s is all day on %s", (text, expected) => {
  expect(parseDue(text)).toBe(expected);
});

test.each([
  ["2 Jan 2026 09:35", "2026-01-02T09:35"],
  ["9 Apr 10:15", "2027-04-09T10:15"],
  ["5pm", "2027-03-10T17:00"],
  ["9.15 a.m.", "2027-03-11T09:15"],
  ["12am", "2027-03-11T00:00"],
  ["at 3", "2027-03-10T15:00"],
  ["friday 7:45", "2027-03-12T07:45"],
  ["friday 2:30", "2027-03-12T14:30"],
  ["friday 02:30", "2027-03-12T02:30"],
  ["at 8 in the evening", "2027-03-10T20:00"],
  ["4 o'clock", "2027-03-10T16:00"],
  ["noon tomorrow", "2027-03-11T12:00"],
  ["friday at midnight", "2027-03-12T23:59"],
  ["today 9am", "2027-03-10T09:00"],
  ["tomorrow morning", "2027-03-11T09:00"],
  ["tomorrow morning at 6", "2027-03-11T06:00"],
  ["tonight", "2027-03-10T20:00"],
  ["tonight at 9", "2027-03-10T21:00"],
  ["in 45 mins", "2027-03-10T11:45"],
  ["in half an hour", "2027-03-10T11:30"],
  ["in 14 hours", "2027-03-11T01:00"],
])("%s is due at %s", (text, expected) => {
  expect(parseDue(text)).toBe(expected);
});

test.each([
  ["daily", "2027-03-10", { freq: "daily" }],
  ["every morning", "2027-03-11T09:00", { freq: "daily", time: "09:00" }],
  ["every other day", "2027-03-10", { freq: "interval", intervalDays: 2 }],
  ["every 4 days at 8am", "2027-03-11T08:00", { intervalDays: 4, startDate: "2027-03-11" }],
  ["every! 3 days", "2027-03-10", { intervalDays: 3, afterCompletion: true }],
  ["every 6 weeks after completion", "2027-03-10", { intervalWeeks: 6, afterCompletion: true }],
  ["ev sun", "2027-03-14", { freq: "weekly", weekdays: [0], afterCompletion: false }],
  ["every friday at 4pm", "2027-03-12T16:00", { weekdays: [5], time: "16:00" }],
  ["every fri, mon and wed", "2027-03-10", { weekdays: [1, 3, 5] }],
  ["on Tuesdays and Thursdays", "2027-03-11", { weekdays: [2, 4] }],
  ["every workday", "2027-03-10", { weekdays: [1, 2, 3, 4, 5] }],
  ["every weekend", "2027-03-13", { weekdays: [0, 6] }],
  ["every week at 9am", "2027-03-17T09:00", { weekdays: [3] }],
  ["every other monday", "2027-03-15", { weekdays: [1], intervalWeeks: 2 }],
  ["every 3 weeks on tue", "2027-03-16", { weekdays: [2], intervalWeeks: 3 }],
  ["every sunday evening", "2027-03-14T19:00", { weekdays: [0], time: "19:00" }],
  ["fortnightly", "2027-03-10", { weekdays: [3], intervalWeeks: 2 }],
  ["every 1st", "2027-04-01", { freq: "monthly", monthDay: 1 }],
  ["every last day", "2027-03-31", { monthDay: 31 }],
  ["on the 15th of every month", "2027-03-15", { monthDay: 15 }],
  ["every 2 months on the 5th", "2027-04-05", { monthDay: 5, intervalMonths: 2 }],
  ["every quarter", "2027-03-10", { monthDay: 10, intervalMonths: 3 }],
  ["every second tuesday", "2027-04-13", { freq: "monthlyWeekday", ordinal: 2, weekday: 2 }],
  ["monthly on the last friday", "2027-03-26", { ordinal: -1, weekday: 5 }],
  ["every 14 July", "2027-07-14", { freq: "yearly", month: 7, monthDay: 14 }],
  ["every year on 2 May", "2027-05-02", { freq: "yearly", month: 5, monthDay: 2 }],
  ["every week starting 1 April", "2027-04-01", { weekdays: [4], startDate: "2027-04-01" }],
  ["every day at 6pm until 20 March", "2027-03-10T18:00", { untilDate: "2027-03-20" }],
  ["every monday for 6 times", "2027-03-15", { count: 6 }],
])("%s repeats from %s", (text, expectedDue, expectedRule) => {
  const { rule } = parseSchedulePhrase(text, timeContext);
  expect(parseDue(text)).toBe(expectedDue);
  expect(rule).toMatchObject(expectedRule);
  expect(rule).toEqual(repeatRuleSchema.parse(rule));
});

test.each([
  "",
  "someday",
  "jeden Montag",
  "3/4",
  "03/04/2027",
  "31 February",
  "29 Feb 2027",
  "2027-13-01",
  "25:00",
  "13pm",
  "32nd",
  "in 999 years",
  "every 0 days",
  "every 1000 days",
  "every hour",
  "every 5th friday",
  "every 1st, 15th",
  "every friday except holidays",
  "every day until 1 Jan 2020",
  "tomorrow until friday",
  "monday tuesday",
  "tomorrow #home",
])("%j is not understood", (text) => {
  expect(parseSchedulePhrase(text, timeContext)).toBeNull();
});

test.each([
  ["tonight", "2027-03-10T22:00", "2027-03-10"],
  ["this weekend", "2027-03-14T10:00", "2027-03-14"],
  ["in 1 month", "2027-01-31T10:00", "2027-02-28"],
  ["30th", "2027-01-31T10:00", "2027-03-30"],
  ["tomorrow", "2027-12-31T23:59", "2028-01-01"],
])("%s typed at %s is %s", (text, now, expected) => {
  expect(parseDue(text, createTimeContext({ now }))).toBe(expected);
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kolkata"])(
  "phrases follow the wall clock of %s",
  (timeZone) => {
    const context = createTimeContext({ now: "2027-03-10T23:30", timeZone });
    expect(parseDue("tomorrow 2:30am", context)).toBe("2027-03-11T02:30");
    expect(parseDue("10 March", context)).toBe("2027-03-10");
  },
);

test("a delay in hours is elapsed time when the clocks go back", () => {
  const context = createTimeContext({ now: "2027-11-07T00:30", timeZone: "America/New_York" });
  expect(parseSchedulePhrase("in 2 hours", context).due.dueAt).toBe(context.now + 7_200_000);
});
