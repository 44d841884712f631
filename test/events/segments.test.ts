import fc from "fast-check";

import { undoEventChange } from "@/commands/events/event-undo";
import { purgeItem, restoreItem } from "@/commands/trash";
import { selectDeletedItemPage } from "@/db/queries/deleted-items";
import { selectEventOccurrence } from "@/db/queries/events";
import { addCalendarDays } from "@/lib/date/calendar-date";
import { buildRule } from "@/lib/repeat/build-rule";

import { readState } from "../support/backup";
import { createSpan, createTestCalendar, TUESDAYS } from "../support/events";
import { listPendingTimes } from "../support/notifications";
import { createReminder } from "../support/reminders";
import { parseWallClock } from "../support/test-clock";

let calendar;

const listTitles = async () => (await calendar.listItems()).map(({ title }) => title);
const listDeletedItems = async () =>
  (await calendar.services.database.read((reader) => selectDeletedItemPage(reader, 0))).items;

describe("a series that was renamed from its third occurrence on", () => {
  beforeEach(async () => {
    calendar = createTestCalendar();
    await calendar.addSeries();
    await calendar.editOccurrence("2027-03-30", "following", { title: "Maths" });
  });

  test.each([
    ["2027-03-16", "all", ["Art", "Art", "Art", "Art"]],
    ["2027-04-06", "all", ["Art", "Art", "Art", "Art"]],
    ["2027-03-23", "following", ["Stats", "Art", "Art", "Art"]],
    ["2027-03-30", "following", ["Stats", "Stats", "Art", "Art"]],
    ["2027-03-23", "this", ["Stats", "Art", "Maths", "Maths"]],
  ])("is renamed on %s with scope %s", async (date, scope, expected) => {
    await calendar.editOccurrence(date, scope, { title: "Art" });

    expect(await listTitles()).toEqual(expected);
  });

  test.each([
    ["2027-03-16", "all", []],
    ["2027-04-06", "all", []],
    ["2027-03-23", "following", ["Stats"]],
    ["2027-03-30", "following", ["Stats", "Stats"]],
  ])("is deleted on %s with scope %s", async (date, scope, expected) => {
    await calendar.deleteOccurrence(date, scope);

    expect(await listTitles()).toEqual(expected);
  });

  test("keeps both titles when all of it moves", async () => {
    await calendar.moveOccurrence("2027-04-06", "all", "2027-04-07T14:00");

    expect(await listTitles()).toEqual(["Stats", "Stats", "Maths", "Maths"]);
  });

  test("takes a new reminder for every occurrence", async () => {
    const reminders = [createReminder({ offsetMinutes: 10 })];
    await calendar.editOccurrence("2027-04-06", "all", { reminders });

    expect(await listPendingTimes(calendar.services)).toHaveLength(4);
  });

  test("takes a new weekday from its start", async () => {
    const rule = { ...TUESDAYS, weekdays: [2, 4], untilDate: "2027-04-08" };
    await calendar.editOccurrence("2027-03-30", "all", { rule });

    expect(await calendar.listStarts()).toHaveLength(8);
  });

  test("counts a new count from its first occurrence", async () => {
    await calendar.editOccurrence("2027-03-30", "all", { rule: { ...TUESDAYS, count: 7 } });

    expect(await calendar.listStarts()).toHaveLength(7);
  });

  test("keeps one occurrence when it stops repeating", async () => {
    await calendar.editOccurrence("2027-03-23", "all", { rule: null });

    expect(await calendar.listStarts()).toEqual(["03-23 09:00"]);
  });

  test("is unchanged after undoing an edit of all of it", async () => {
    const expectedState = await readState(calendar.services);
    const undo = await calendar.editOccurrence("2027-04-06", "all", {
      title: "Art",
      reminders: [createReminder({ offsetMinutes: 10 })],
    });
    await undoEventChange(calendar.services, undo);

    expect(await readState(calendar.services)).toEqual(expectedState);
  });

  describe("and then deleted with a moved occurrence", () => {
    beforeEach(async () => {
      await calendar.moveOccurrence("2027-04-06", "this", "2027-04-07T09:00");
      await calendar.deleteOccurrence("2027-03-23", "all");
    });

    test("is one item in Recently deleted", async () => {
      expect(await listDeletedItems()).toMatchObject([{ title: "Stats", date: "2027-03-16" }]);
    });

    test("is restored whole", async () => {
      await restoreItem(calendar.services, (await listDeletedItems())[0]);

      expect(await listTitles()).toEqual(["Stats", "Stats", "Maths", "Maths"]);
    });

    test("is purged whole", async () => {
      await purgeItem(calendar.services, (await listDeletedItems())[0]);

      expect((await readState(calendar.services)).events).toEqual([]);
    });
  });
});

describe("an endless series that moved to 14:00 from 6 April on", () => {
  beforeEach(async () => {
    calendar = createTestCalendar();
    await calendar.addSeries({ rule: TUESDAYS });
    await calendar.moveOccurrence("2027-04-06", "following", "2027-04-06T14:00");
  });

  test("shows no end on an earlier occurrence", async () => {
    const [first] = await calendar.listItems();
    const { draft } = await calendar.runQuery(selectEventOccurrence, first);

    expect(draft.rule).toEqual(TUESDAYS);
  });

  test.each([
    [{ untilDate: "2027-03-24" }, 2],
    [{ untilDate: "2027-04-20" }, 6],
    [{ count: 5 }, 5],
  ])("ends with %j, set on an earlier occurrence", async (end, expectedCount) => {
    await calendar.editOccurrence("2027-03-23", "all", { rule: { ...TUESDAYS, ...end } });

    expect(await calendar.listStarts()).toHaveLength(expectedCount);
  });

  test("keeps both start times when it is lengthened", async () => {
    const span = { ...createSpan("2027-03-16T09:00"), endAt: parseWallClock("2027-03-16T10:30") };
    await calendar.editOccurrence("2027-03-16", "all", { span });

    expect((await calendar.listItems())[3].span).toMatchObject({
      startAt: parseWallClock("2027-04-06T14:00"),
      endAt: parseWallClock("2027-04-06T15:30"),
    });
  });

  test("stays in step when it becomes fortnightly", async () => {
    await calendar.editOccurrence("2027-03-16", "all", { rule: { ...TUESDAYS, intervalWeeks: 2 } });

    expect((await calendar.listStarts()).slice(0, 3)).toEqual([
      "03-16 09:00",
      "03-30 09:00",
      "04-13 14:00",
    ]);
  });
});

test("deleting the following ones spares a segment that they have overtaken", async () => {
  calendar = createTestCalendar();
  await calendar.addSeries({ rule: { ...TUESDAYS, weekdays: [2, 4] } });
  await calendar.moveOccurrence("2027-03-18", "following", "2027-03-15T09:00");
  await calendar.deleteOccurrence("2027-03-29", "following");

  expect(await calendar.listStarts()).toContain("03-16 09:00");
});

test("restoring occurrences that the series was lengthened over does not double them", async () => {
  calendar = createTestCalendar();
  await calendar.addSeries();
  const { splitId } = await calendar.deleteOccurrence("2027-03-30", "following");
  await calendar.editOccurrence("2027-03-16", "all", { rule: { ...TUESDAYS, count: 6 } });
  const expectedStarts = await calendar.listStarts();
  await restoreItem(calendar.services, { type: "event", id: splitId });

  expect(await calendar.listStarts()).toEqual(expectedStarts);
});

test("a repeating reminder is removed from every segment", async () => {
  calendar = createTestCalendar();
  await calendar.addSeries({
    reminders: [createReminder({ rule: { ...TUESDAYS, weekdays: [1, 2] } })],
  });
  await calendar.editOccurrence("2027-03-30", "following", { title: "Maths" });
  await calendar.editOccurrence("2027-03-16", "all", { reminders: [] });

  expect(await listPendingTimes(calendar.services)).toEqual([]);
});

test("a segment on another weekday takes a new time and keeps its day", async () => {
  calendar = createTestCalendar();
  await calendar.addSeries();
  await calendar.moveOccurrence("2027-03-30", "following", "2027-04-01T11:00");
  await calendar.moveOccurrence("2027-03-16", "all", "2027-03-17T14:00");

  expect(await calendar.listStarts()).toEqual([
    "03-17 14:00",
    "03-24 14:00",
    "04-01 14:00",
    "04-08 14:00",
  ]);
});

test("a divided series moves like an undivided one", async () => {
  const rules = [
    TUESDAYS,
    { ...TUESDAYS, weekdays: [2, 4] },
    { ...TUESDAYS, weekdays: [2, 3, 6], intervalWeeks: 2 },
    { ...buildRule("interval", TUESDAYS), intervalDays: 10 },
    buildRule("monthly", TUESDAYS),
    buildRule("monthlyWeekday", TUESDAYS),
  ];

  async function listMovedStarts({ rule, movedIndex, dayCount }, splitIndex) {
    calendar = createTestCalendar();
    await calendar.addSeries({ rule });
    const dates = (await calendar.listItems()).map(({ date }) => date);
    await calendar.editOccurrence(dates[splitIndex], "following", { title: "Maths" });
    const toDate = addCalendarDays(dates[movedIndex], dayCount);
    await calendar.moveOccurrence(dates[movedIndex], "all", `${toDate}T14:00`);
    return calendar.listStarts();
  }

  const anyMove = fc.record({
    rule: fc.constantFrom(...rules),
    movedIndex: fc.nat(3),
    dayCount: fc.integer({ min: -7, max: 7 }),
  });
  await fc.assert(
    fc.asyncProperty(anyMove, fc.integer({ min: 1, max: 3 }), async (move, splitIndex) => {
      expect(await listMovedStarts(move, splitIndex)).toEqual(await listMovedStarts(move, 0));
    }),
    { numRuns: 40 },
  );
});

describe("a series whose last segment has a reminder of its own", () => {
  beforeEach(async () => {
    calendar = createTestCalendar();
    await calendar.addSeries();
    const reminders = [createReminder({ offsetMinutes: 60 })];
    await calendar.editOccurrence("2027-04-06", "following", { reminders });
  });

  test("keeps it when another is added to all", async () => {
    const reminders = [createReminder({ offsetMinutes: 10 })];
    await calendar.editOccurrence("2027-03-16", "all", { reminders });

    expect(await listPendingTimes(calendar.services)).toContain("2027-04-06T08:00");
  });

  test("does not pass it on with another that is added to all", async () => {
    const reminders = [60, 10].map((offsetMinutes) => createReminder({ offsetMinutes }));
    await calendar.editOccurrence("2027-04-06", "all", { reminders });

    expect(await listPendingTimes(calendar.services)).not.toContain("2027-03-16T08:00");
  });
});

test.each([
  ["first", 0],
  ["last", 2],
])("a new count set on the %s segment counts every segment", async (_name, index) => {
  calendar = createTestCalendar();
  await calendar.addSeries({ rule: TUESDAYS });
  await calendar.moveOccurrence("2027-03-30", "following", "2027-03-31T09:00");
  const item = (await calendar.listItems())[index];
  const { date, draft } = await calendar.runQuery(selectEventOccurrence, item);
  await calendar.editOccurrence(date, "all", { rule: { ...draft.rule, count: 5 } });

  expect(await calendar.listStarts()).toHaveLength(5);
});
