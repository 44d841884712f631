import { undoEventChange } from "@/commands/events/event-undo";
import { restoreItem } from "@/commands/trash";

import { createTestCalendar, FOUR_TUESDAYS, TUESDAYS } from "../support/events";
import { createReminder } from "../support/reminders";
import { addTask } from "../support/tasks";
import { parseWallClock } from "../support/test-clock";

const ORIGINAL_STARTS = ["03-16 09:00", "03-23 09:00", "03-30 09:00", "04-06 09:00"];

let calendar, services;

beforeEach(() => {
  calendar = createTestCalendar();
  services = calendar.services;
});

describe.each([
  ["a count", { count: 4 }],
  ["an end date", { untilDate: "2027-04-06" }],
])("a weekly event with %s", (_name, end) => {
  const date = "2027-03-23";
  const moveSecondOccurrence = (scope) => calendar.moveOccurrence(date, scope, "2027-03-24T14:00");

  beforeEach(() => calendar.addSeries({ rule: { ...TUESDAYS, ...end } }));

  test("keeps its wall-clock time across a clock change", async () => {
    expect(await calendar.listStarts()).toEqual(ORIGINAL_STARTS);
  });

  test("keeps the zone that it was made in", async () => {
    services.ports.clock.setTimeZone("America/New_York");

    expect(await calendar.listStarts()).toEqual([
      "03-16 05:00",
      "03-23 05:00",
      "03-30 04:00",
      "04-06 04:00",
    ]);
  });

  test.each([
    ["this", ["03-16 09:00", "03-24 14:00", "03-30 09:00", "04-06 09:00"]],
    ["following", ["03-16 09:00", "03-24 14:00", "03-31 14:00", "04-07 14:00"]],
    ["all", ["03-17 14:00", "03-24 14:00", "03-31 14:00", "04-07 14:00"]],
  ])("moves with scope %s", async (scope, expected) => {
    await moveSecondOccurrence(scope);

    expect(await calendar.listStarts()).toEqual(expected);
  });

  test.each([
    ["this", ["03-16 09:00", "03-30 09:00", "04-06 09:00"]],
    ["following", ["03-16 09:00"]],
    ["all", []],
  ])("is deleted with scope %s", async (scope, expected) => {
    await calendar.deleteOccurrence(date, scope);

    expect(await calendar.listStarts()).toEqual(expected);
  });

  test.each(["this", "following", "all"])(
    "is unchanged after undoing a move with scope %s",
    async (scope) => {
      const { events: eventsBefore } = services.ports.databaseFile.dumpTables();
      await undoEventChange(services, await moveSecondOccurrence(scope));

      expect(services.ports.databaseFile.dumpTables().events).toEqual(eventsBefore);
    },
  );

  test.each(["this", "following"])(
    "is whole again after restoring a deletion with scope %s",
    async (scope) => {
      const { splitId } = await calendar.deleteOccurrence(date, scope);
      await restoreItem(services, { type: "event", id: splitId });

      expect(await calendar.listStarts()).toEqual(ORIGINAL_STARTS);
    },
  );

  test("keeps a cancelled occurrence cancelled when the series moves", async () => {
    await calendar.deleteOccurrence("2027-03-30", "this");
    await moveSecondOccurrence("all");

    expect(await calendar.listStarts()).toEqual(["03-17 14:00", "03-24 14:00", "04-07 14:00"]);
  });

  test("deletes a moved occurrence together with the series", async () => {
    await moveSecondOccurrence("this");
    await calendar.deleteOccurrence("2027-03-16", "all");

    expect(await calendar.listStarts()).toEqual([]);
  });

  test("renames a moved occurrence together with the series", async () => {
    await moveSecondOccurrence("this");
    await calendar.editOccurrence("2027-03-30", "all", { title: "Maths" });

    expect((await calendar.listItems()).map((item) => item.title)).toEqual(Array(4).fill("Maths"));
  });
});

test("a repeat that ends before the event is refused", async () => {
  await expect(
    calendar.addSeries({ rule: { ...TUESDAYS, untilDate: "2027-03-15" } }),
  ).rejects.toThrow("The repeat ends before the event starts.");
});

test("the coming dates of a repeating task are projected", async () => {
  const reminders = [createReminder({ rule: FOUR_TUESDAYS })];
  await addTask(services, { dueAt: parseWallClock("2027-03-16T09:00"), reminders });

  expect(await calendar.listStarts()).toEqual(ORIGINAL_STARTS);
  expect((await calendar.listItems()).map((item) => item.status)).toEqual([
    "open",
    "projected",
    "projected",
    "projected",
  ]);
});
