import { deleteEvent, moveEvent, saveEvent } from "@/commands/events/edit-event";
import { undoEventChange } from "@/commands/events/event-undo";
import { selectCalendarItems } from "@/db/queries/calendar";
import { selectEventOccurrence } from "@/db/queries/events";
import { readTimeContext } from "@/lib/date/time-context";
import { toWallClock } from "@/lib/date/time-zone";
import { createTimedSpan } from "@/lib/events/edit-event";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";

import {
  listPendingTimes,
  pressNotificationButton,
  settleReminders,
} from "./support/notifications";
import { createReminder } from "./support/reminders";
import { DEFAULT_TIME_ZONE, parseWallClock } from "./support/test-clock";
import { createTestId, createTestServices } from "./support/test-services";

const FOUR_TUESDAYS = {
  ...buildRule("weekly", createEndlessSeries({ date: "2027-03-16", time: "09:00" })),
  count: 4,
};

let services;
let id;

const createSpan = (wallClock) => createTimedSpan(parseWallClock(wallClock), DEFAULT_TIME_ZONE);
const runQuery = (select, input) =>
  services.database.read((reader) => select(reader, input, readTimeContext(services.ports.clock)));

async function listStarts() {
  const range = { firstDate: "2027-03-01", lastDate: "2027-06-30" };
  return (await runQuery(selectCalendarItems, { range })).map(({ span }) =>
    Object.values(toWallClock(span.startAt, DEFAULT_TIME_ZONE)).join(" ").slice(5),
  );
}

function addSeries(fields) {
  const draft = {
    id,
    title: "Stats",
    notes: "",
    colour: "#2767A0",
    span: createSpan("2027-03-16T09:00"),
    rule: FOUR_TUESDAYS,
    reminders: [],
    ...fields,
  };
  return saveEvent(services, { draft, date: "2027-03-16", scope: "all" });
}

async function editOccurrence(date, scope, fields) {
  const occurrence = await runQuery(selectEventOccurrence, { id, date });
  await saveEvent(services, { ...occurrence, draft: { ...occurrence.draft, ...fields }, scope });
}

beforeEach(() => {
  services = createTestServices({ now: "2027-03-01T08:00" });
  id = createTestId();
});

describe("an occurrence with its own notes", () => {
  beforeEach(async () => {
    await addSeries();
    await editOccurrence("2027-03-23", "this", { notes: "Bring a calculator" });
  });

  test("takes the series' new time", async () => {
    await editOccurrence("2027-03-16", "all", { span: createSpan("2027-03-16T11:00") });

    expect(await listStarts()).toContain("03-23 11:00");
  });

  test("takes the series' new reminder", async () => {
    await editOccurrence("2027-03-16", "all", {
      reminders: [createReminder({ offsetMinutes: 10 })],
    });

    expect(await listPendingTimes(services)).toContain("2027-03-23T08:50");
  });

  test("stays when later occurrences are deleted", async () => {
    await deleteEvent(services, { id, date: "2027-03-30", scope: "following" });

    expect(await listStarts()).toEqual(["03-16 09:00", "03-23 09:00"]);
  });
});

test("splitting a series does not double its repeating reminder", async () => {
  await addSeries({ reminders: [createReminder({ rule: FOUR_TUESDAYS })] });
  await editOccurrence("2027-03-30", "following", { title: "Maths" });

  expect(await listPendingTimes(services)).toEqual([
    "2027-03-16T09:00",
    "2027-03-23T09:00",
    "2027-03-30T09:00",
    "2027-04-06T09:00",
  ]);
});

test("the last occurrence can move past the end of the series", async () => {
  await addSeries({ rule: { ...FOUR_TUESDAYS, count: null, untilDate: "2027-04-06" } });
  const span = createSpan("2027-04-08T09:00");
  await moveEvent(services, { id, date: "2027-04-06", scope: "this", span });

  expect((await listStarts()).at(-1)).toBe("04-08 09:00");
});

test("a monthly series that moves into the next month keeps its last occurrence", async () => {
  const rule = buildRule("monthly", createEndlessSeries({ date: "2027-02-28", time: "09:00" }));
  await addSeries({
    span: createSpan("2027-02-28T09:00"),
    rule: { ...rule, untilDate: "2027-05-28" },
  });
  const span = createSpan("2027-03-01T09:00");
  await moveEvent(services, { id, date: "2027-02-28", scope: "all", span });

  expect((await listStarts()).at(-1)).toBe("06-01 09:00");
});

test("a snooze survives an edit of its occurrence", async () => {
  await addSeries({ reminders: [createReminder({ offsetMinutes: 60 })] });
  await settleReminders(services);
  services.ports.clock.setWallClock("2027-03-16T08:01");
  await pressNotificationButton(services, "snooze");
  await editOccurrence("2027-03-16", "this", { notes: "Bring a calculator" });

  expect((await listPendingTimes(services))[0]).toBe("2027-03-16T08:11");
});

test("removing the repeat of a series can be undone", async () => {
  await addSeries();
  const undo = await addSeries({ rule: null });
  await undoEventChange(services, undo);

  expect(await listStarts()).toHaveLength(4);
});

describe("in a Tuesday and Thursday series", () => {
  beforeEach(() => addSeries({ rule: { ...FOUR_TUESDAYS, weekdays: [2, 4] } }));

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
      await moveEvent(services, { id, date, scope, span: createSpan(`${toDate}T09:00`) });

      expect(await listStarts()).toEqual(expected.map((day) => `${day} 09:00`));
    },
  );

  test("a cancelled Thursday stays cancelled when the Tuesdays move", async () => {
    await deleteEvent(services, { id, date: "2027-03-25", scope: "this" });
    await moveEvent(services, {
      id,
      date: "2027-03-16",
      scope: "all",
      span: createSpan("2027-03-17T09:00"),
    });

    expect(await listStarts()).toEqual(["03-17 09:00", "03-18 09:00", "03-24 09:00"]);
  });
});

test.each([
  ["end date", { count: null, untilDate: "2027-03-25" }, ["03-14", "03-16", "03-21", "03-23"]],
  ["alternate weeks", { intervalWeeks: 2 }, ["03-14", "03-16", "03-28", "03-30"]],
])(
  "moving Thursdays to the Sunday before keeps the Tuesdays' %s",
  async (_name, fields, expected) => {
    await addSeries({ rule: { ...FOUR_TUESDAYS, weekdays: [2, 4], ...fields } });
    await moveEvent(services, {
      id,
      date: "2027-03-18",
      scope: "all",
      span: createSpan("2027-03-14T09:00"),
    });

    expect(await listStarts()).toEqual(expected.map((day) => `${day} 09:00`));
  },
);
