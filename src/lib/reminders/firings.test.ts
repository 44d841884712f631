import { createActiveReminder } from "../../../test/support/active-reminder";
import { formatWallClock } from "../../../test/support/format-due";
import { createRule } from "../../../test/support/rules";
import { DEFAULT_TIME_ZONE, parseWallClock } from "../../../test/support/test-clock";

import { listEarliestFirings } from "./firings";

const NOW = parseWallClock("2027-01-04T08:00");

function createDailyReminder(id, fields) {
  return createActiveReminder(id, { rule: createRule(), ...fields });
}

/** The first three firings, as the day of January and the time. */
function listFirings(...reminders) {
  return listEarliestFirings(reminders, NOW, DEFAULT_TIME_ZONE, 3).map(({ fireAt }) =>
    formatWallClock(fireAt).slice(8),
  );
}

function snoozeUntil(wallClock) {
  return { snooze: { fireAt: parseWallClock(wallClock), date: "2027-01-03" } };
}

test.each([
  [
    "is silent through a date",
    { silentThrough: "2027-01-05" },
    ["06T09:00", "07T09:00", "08T09:00"],
  ],
  [
    "fires at the midnight that ends its silence",
    { silentThrough: "2027-01-05", rule: createRule({ time: "00:00" }) },
    ["06T00:00", "07T00:00", "08T00:00"],
  ],
  ["skips a checked day", { checkedDates: ["2027-01-04"] }, ["05T09:00", "06T09:00", "07T09:00"]],
  ["adds an earlier snooze", snoozeUntil("2027-01-04T08:10"), ["04T08:10", "04T09:00", "05T09:00"]],
  ["adds a later snooze", snoozeUntil("2027-01-04T09:05"), ["04T09:00", "04T09:05", "05T09:00"]],
  [
    "merges a simultaneous snooze",
    snoozeUntil("2027-01-04T09:00"),
    ["04T09:00", "05T09:00", "06T09:00"],
  ],
  ["ignores a past snooze", snoozeUntil("2027-01-04T07:00"), ["04T09:00", "05T09:00", "06T09:00"]],
])("a daily reminder %s", (_name, fields, expected) => {
  expect(listFirings(createDailyReminder("a", fields))).toEqual(expected);
});

test("firings of several reminders are merged in time order", () => {
  const once = createActiveReminder("b", { fireAt: parseWallClock("2027-01-04T12:00") });
  expect(listFirings(once, createDailyReminder("a"))).toEqual(["04T09:00", "04T12:00", "05T09:00"]);
});

test("two targets both fire at the same instant", () => {
  expect(listFirings(createDailyReminder("a"), createDailyReminder("b"))).toEqual([
    "04T09:00",
    "04T09:00",
    "05T09:00",
  ]);
});

test("one target fires once per instant", () => {
  const daily = createDailyReminder("a");
  const once = createActiveReminder("b", {
    targetId: daily.targetId,
    fireAt: parseWallClock("2027-01-04T09:00"),
  });
  expect(listFirings(daily, once)).toEqual(["04T09:00", "05T09:00", "06T09:00"]);
});
