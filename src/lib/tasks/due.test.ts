import { createTimeContext, parseWallClock } from "../../../test/support/test-clock";

import { getDueGroup } from "./due";

describe.each(["America/Los_Angeles", "Pacific/Auckland"])("an all-day task in %s", (timeZone) => {
  test.each([
    ["2027-05-25T12:00", "later"],
    ["2027-05-26T12:00", "week"],
    ["2027-06-01T23:59", "tomorrow"],
    ["2027-06-02T00:01", "today"],
    ["2027-06-02T23:59", "today"],
    ["2027-06-03T00:00", "overdue"],
  ])("due 2 June is, at %s, in the group %s", (now, expected) => {
    expect(
      getDueGroup({ dueAt: null, dueDate: "2027-06-02" }, createTimeContext({ now, timeZone })),
    ).toBe(expected);
  });
});

test.each([
  ["2027-06-02T09:00", "today"],
  ["2027-06-02T09:01", "overdue"],
])("a task due at 09:00 is, at %s, in the group %s", (now, expected) => {
  const due = { dueAt: parseWallClock("2027-06-02T09:00"), dueDate: null };

  expect(getDueGroup(due, createTimeContext({ now }))).toBe(expected);
});
