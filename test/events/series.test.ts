import { moveEvent } from "@/commands/events/edit-event";
import { undoEventChange } from "@/commands/events/event-undo";
import { selectEventOccurrence } from "@/db/queries/events";
import { rescheduleDraft } from "@/lib/events/edit-event";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";

import { createSpan, createTestCalendar, FOUR_TUESDAYS, TUESDAYS } from "../support/events";
import { listPendingTimes } from "../support/notifications";
import { createReminder } from "../support/reminders";
import { createTestId } from "../support/test-services";

let calendar;

beforeEach(() => {
  calendar = createTestCalendar();
});

describe("an occurrence with its own notes", () => {
  beforeEach(async () => {
    await calendar.addSeries();
    await calendar.editOccurrence("2027-03-23", "this", { notes: "Bring a calculator" });
  });

  test("takes the series' new time", async () => {
    await calendar.editOccurrence("2027-03-16", "all", { span: createSpan("2027-03-16T11:00") });

    expect(await calendar.listStarts()).toContain("03-23 11:00");
  });

  test("takes the series' new reminder", async () => {
    await calendar.editOccurrence("2027-03-16", "all", {
      reminders: [createReminder({ offsetMinutes: 10 })],
    });

    expect(await listPendingTimes(calendar.services)).toContain("2027-03-23T08:50");
  });

  test("keeps its own reminder beside the series' new one", async () => {
    const createFields = (offsetMinutes) => ({ reminders: [createReminder({ offsetMinutes })] });
    await calendar.editOccurrence("2027-03-23", "all", createFields(60));
    await calendar.editOccurrence("2027-03-16", "all", createFields(10));

    expect((await listPendingTimes(calendar.services)).slice(1, 3)).toEqual([
      "2027-03-23T08:00",
      "2027-03-23T08:50",
    ]);
  });

  test("stays when later occurrences are deleted", async () => {
    await calendar.deleteOccurrence("2027-03-30", "following");

    expect(await calendar.listStarts()).toEqual(["03-16 09:00", "03-23 09:00"]);
  });
});

test("the last occurrence can move past the end of the series", async () => {
  await calendar.addSeries({ rule: { ...TUESDAYS, untilDate: "2027-04-06" } });
  await calendar.moveOccurrence("2027-04-06", "this", "2027-04-08T09:00");

  expect((await calendar.listStarts()).at(-1)).toBe("04-08 09:00");
});

test("a monthly series that moves into the next month keeps its last occurrence", async () => {
  const rule = buildRule("monthly", createEndlessSeries({ date: "2027-02-28", time: "09:00" }));
  const id = createTestId();
  await calendar.addSeries({
    id,
    span: createSpan("2027-02-28T09:00"),
    rule: { ...rule, untilDate: "2027-05-28" },
  });
  const span = createSpan("2027-03-01T09:00");
  await moveEvent(calendar.services, { id, date: "2027-02-28", scope: "all", span });

  expect((await calendar.listStarts()).at(-1)).toBe("06-01 09:00");
});

test("an occurrence that was moved past later ones is not deleted with them", async () => {
  await calendar.addSeries();
  await calendar.moveOccurrence("2027-03-23", "this", "2027-04-01T09:00");
  await calendar.deleteOccurrence("2027-03-30", "following");

  expect(await calendar.listStarts()).toEqual(["03-16 09:00", "04-01 09:00"]);
});

test("removing the repeat of a series can be undone", async () => {
  await calendar.addSeries();
  const undo = await calendar.editOccurrence("2027-03-16", "all", { rule: null });
  await undoEventChange(calendar.services, undo);

  expect(await calendar.listStarts()).toHaveLength(4);
});

describe("in a Tuesday and Thursday series", () => {
  beforeEach(() => calendar.addSeries({ rule: { ...FOUR_TUESDAYS, weekdays: [2, 4] } }));

  test.each([
    ["following", "2027-03-18", "2027-03-19", ["03-16", "03-19", "03-23", "03-26"]],
    ["following", "2027-03-23", "2027-03-26", ["03-16", "03-18", "03-25", "03-26"]],
    ["following", "2027-03-25", "2027-03-22", ["03-16", "03-18", "03-22", "03-23"]],
    ["following", "2027-03-18", "2027-03-30", ["03-16", "03-23", "03-25", "03-30"]],
    ["all", "2027-03-23", "2027-03-26", ["03-18", "03-19", "03-25", "03-26"]],
    ["all", "2027-03-25", "2027-03-22", ["03-15", "03-16", "03-22", "03-23"]],
  ])(
    "moving %s from %s to %s leaves the other weekday alone",
    async (scope, date, toDate, expected) => {
      await calendar.moveOccurrence(date, scope, `${toDate}T09:00`);

      expect(await calendar.listStarts()).toEqual(expected.map((day) => `${day} 09:00`));
    },
  );

  test("a cancelled Thursday stays cancelled when the Tuesdays move", async () => {
    await calendar.deleteOccurrence("2027-03-25", "this");
    await calendar.moveOccurrence("2027-03-16", "all", "2027-03-17T09:00");

    expect(await calendar.listStarts()).toEqual(["03-17 09:00", "03-18 09:00", "03-24 09:00"]);
  });
});

test.each([
  ["end date", { count: null, untilDate: "2027-03-25" }, ["03-14", "03-16", "03-21", "03-23"]],
  ["alternate weeks", { intervalWeeks: 2 }, ["03-14", "03-16", "03-28", "03-30"]],
])(
  "moving Thursdays to the Sunday before keeps the Tuesdays' %s",
  async (_name, fields, expected) => {
    await calendar.addSeries({ rule: { ...FOUR_TUESDAYS, weekdays: [2, 4], ...fields } });
    await calendar.moveOccurrence("2027-03-18", "all", "2027-03-14T09:00");

    expect(await calendar.listStarts()).toEqual(expected.map((day) => `${day} 09:00`));
  },
);

test("the form moves a series from its last occurrence past the end date", async () => {
  await calendar.addSeries({ rule: { ...TUESDAYS, untilDate: "2027-03-23" } });
  const lastItem = (await calendar.listItems()).at(-1);
  const { draft } = await calendar.runQuery(selectEventOccurrence, lastItem);
  const fields = rescheduleDraft(draft, createSpan("2027-03-24T09:00"));
  await calendar.editOccurrence("2027-03-23", "all", fields);

  expect(await calendar.listStarts()).toEqual(["03-17 09:00", "03-24 09:00"]);
});

describe("in a Tuesday and Thursday series with an end date", () => {
  const rule = { ...TUESDAYS, weekdays: [2, 4], untilDate: "2027-03-25" };

  beforeEach(() => calendar.addSeries({ rule }));

  test("the last Thursday moves past the end date with the others", async () => {
    await calendar.moveOccurrence("2027-03-18", "all", "2027-03-19T09:00");

    expect((await calendar.listStarts()).at(-1)).toBe("03-26 09:00");
  });

  test("a deleted last Thursday stays deleted when the Thursdays move earlier", async () => {
    await calendar.deleteOccurrence("2027-03-25", "following");
    await calendar.moveOccurrence("2027-03-18", "all", "2027-03-17T09:00");

    expect(await calendar.listStarts()).toEqual(["03-16 09:00", "03-17 09:00", "03-23 09:00"]);
  });
});
