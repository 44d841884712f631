import { range } from "es-toolkit";

import { createTimeContext, parseWallClock } from "../../../test/support/test-clock";
import { MINUTE_MS } from "../date/calendar-date";
import { createReminderDraft, DIARY_PROMPT_ID } from "../reminders/reminder";
import { repeatRuleSchema } from "../repeat/rule";

import { buildReminderTimeline } from "./reminder-timeline";
import { getCurrentEntry } from "./timeline";

const NOON = parseWallClock("2027-01-07T12:00");

function createReminder(targetTitle, fields) {
  return createReminderDraft(targetTitle, {
    targetType: "task",
    targetId: targetTitle,
    targetTitle,
    anchor: null,
    checkedDates: [],
    ...fields,
  });
}

/** Builds the timeline on 7 January at 10:00. */
function getEntryAt(wallClock, reminders) {
  const timeline = buildReminderTimeline(reminders, createTimeContext());
  return getCurrentEntry(timeline, parseWallClock(wallClock));
}

test.each([
  ["2027-01-07T11:59", ["Vet, Today 12:00", "Walk, Tomorrow 08:00", "Walk, Sat 9 Jan 08:00"]],
  ["2027-01-07T12:00", ["Walk, Tomorrow 08:00", "Walk, Sat 9 Jan 08:00", "Tax, Mon 1 Mar 09:00"]],
  ["2027-01-08T00:00", ["Walk, Today 08:00", "Walk, Tomorrow 08:00", "Tax, Mon 1 Mar 09:00"]],
  ["2027-01-14T23:59", ["Tax, Mon 1 Mar 09:00"]],
])("at %s the rows are %j", (wallClock, expected) => {
  const rule = { freq: "daily", startDate: "2027-01-07", time: "08:00", count: 3 };
  const reminders = [
    createReminder("Tax", { fireAt: parseWallClock("2027-03-01T09:00") }),
    createReminder("Walk", { rule: repeatRuleSchema.parse(rule) }),
    createReminder("Vet", { fireAt: NOON }),
  ];

  expect(getEntryAt(wallClock, reminders).rows.map((row) => row.link.label)).toEqual(expected);
});

test.each([
  ["task", "1", "/task/1"],
  ["habit", "1", "/habit/1"],
  ["event", "1", "/event/1?date=2027-01-07"],
  ["diary", DIARY_PROMPT_ID, "/entry/day?date=2027-01-07"],
])("the row of a %s reminder opens its target", (targetType, targetId, expected) => {
  const reminder = createReminder("Title", { targetType, targetId, fireAt: NOON });

  expect(getEntryAt("2027-01-07T10:00", [reminder]).rows[0].link.path).toBe(expected);
});

test("after the last firing the widget shows its empty state", () => {
  expect(getEntryAt("2027-01-07T12:00", [createReminder("Vet", { fireAt: NOON })])).toMatchObject({
    rows: [],
    emptyText: expect.stringContaining("No reminders"),
  });
});

describe("with more firings than the timeline holds", () => {
  const reminders = range(60).map((index) =>
    createReminder(`${index + 1}`, { fireAt: NOON + index * MINUTE_MS }),
  );

  test("the last entry with rows is full", () => {
    const { rows } = getEntryAt("2027-01-07T12:48", reminders);

    expect(rows.map((row) => row.title)).toEqual(["50", "51", "52"]);
  });

  test("the widget then asks for an update instead of claiming that none are left", () => {
    expect(getEntryAt("2027-01-07T12:49", reminders)).toMatchObject({
      rows: [],
      emptyText: "Open the app to update this widget.",
    });
  });
});
