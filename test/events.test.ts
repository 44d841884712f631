import { deleteEvent, moveEvent, saveEvent } from "@/commands/events/edit-event";
import { undoEventChange } from "@/commands/events/event-undo";
import { saveGoal } from "@/commands/goals";
import { deleteItem, purgeItem, restoreItem } from "@/commands/trash";
import { selectCalendarItems } from "@/db/queries/calendar";
import { selectEventOccurrence } from "@/db/queries/events";
import { selectGoalSummaries } from "@/db/queries/goals";
import { readTimeContext } from "@/lib/date/time-context";
import { toWallClock } from "@/lib/date/time-zone";
import { createTimedSpan } from "@/lib/events/edit-event";
import { createReminderDraft } from "@/lib/reminders/reminder";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";

import { addTask, listTasks } from "./support/tasks";
import { DEFAULT_TIME_ZONE, parseWallClock } from "./support/test-clock";
import { createTestId, createTestServices } from "./support/test-services";

const TUESDAYS = buildRule("weekly", createEndlessSeries({ date: "2027-03-16", time: "09:00" }));
const ORIGINAL_STARTS = ["03-16 09:00", "03-23 09:00", "03-30 09:00", "04-06 09:00"];

let services;

const createSpan = (wallClock) => createTimedSpan(parseWallClock(wallClock), DEFAULT_TIME_ZONE);
const runQuery = (select, input) =>
  services.database.read((reader) => select(reader, input, readTimeContext(services.ports.clock)));
const listItems = () =>
  runQuery(selectCalendarItems, { range: { firstDate: "2027-03-01", lastDate: "2027-05-31" } });

async function listStarts() {
  const { timeZone } = services.ports.clock.getRegion();
  return (await listItems()).map(({ span }) =>
    Object.values(toWallClock(span.startAt, timeZone)).join(" ").slice(5),
  );
}

async function addEvent(rule) {
  const draft = {
    id: createTestId(),
    title: "Stats",
    notes: "",
    colour: "#2767A0",
    span: createSpan("2027-03-16T09:00"),
    rule,
    reminders: [],
  };
  await saveEvent(services, { draft, date: "2027-03-16", scope: "all" });
  return draft.id;
}

beforeEach(() => {
  services = createTestServices({ now: "2027-03-01T08:00" });
});

describe.each([
  ["a count", { count: 4 }],
  ["an end date", { untilDate: "2027-04-06" }],
])("a weekly event with %s", (_name, end) => {
  const date = "2027-03-23";
  let id;

  const moveSecondOccurrence = (scope) =>
    moveEvent(services, { id, date, scope, span: createSpan("2027-03-24T14:00") });

  beforeEach(async () => {
    id = await addEvent({ ...TUESDAYS, ...end });
  });

  test("keeps its wall-clock time across a clock change", async () => {
    expect(await listStarts()).toEqual(ORIGINAL_STARTS);
  });

  test("keeps the zone that it was made in", async () => {
    services.ports.clock.setTimeZone("America/New_York");

    expect(await listStarts()).toEqual([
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

    expect(await listStarts()).toEqual(expected);
  });

  test.each([
    ["this", ["03-16 09:00", "03-30 09:00", "04-06 09:00"]],
    ["following", ["03-16 09:00"]],
    ["all", []],
  ])("is deleted with scope %s", async (scope, expected) => {
    await deleteEvent(services, { id, date, scope });

    expect(await listStarts()).toEqual(expected);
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
      const { splitId } = await deleteEvent(services, { id, date, scope });
      await restoreItem(services, { type: "event", id: splitId });

      expect(await listStarts()).toEqual(ORIGINAL_STARTS);
    },
  );

  test("keeps a cancelled occurrence cancelled when the series moves", async () => {
    await deleteEvent(services, { id, date: "2027-03-30", scope: "this" });
    await moveSecondOccurrence("all");

    expect(await listStarts()).toEqual(["03-17 14:00", "03-24 14:00", "04-07 14:00"]);
  });

  test("deletes a moved occurrence together with the series", async () => {
    await moveSecondOccurrence("this");
    await deleteEvent(services, { id, date: "2027-03-16", scope: "all" });

    expect(await listStarts()).toEqual([]);
  });

  test("renames a moved occurrence together with the series", async () => {
    await moveSecondOccurrence("this");
    const occurrence = await runQuery(selectEventOccurrence, { id, date: "2027-03-30" });
    await saveEvent(services, {
      ...occurrence,
      draft: { ...occurrence.draft, title: "Maths" },
      scope: "all",
    });

    expect((await listItems()).map((item) => item.title)).toEqual(Array(4).fill("Maths"));
  });
});

test("a repeat that ends before the event is refused", async () => {
  await expect(addEvent({ ...TUESDAYS, untilDate: "2027-03-15" })).rejects.toThrow(
    "The repeat ends before the event starts.",
  );
});

test("the coming dates of a repeating task are projected", async () => {
  const reminders = [createReminderDraft(createTestId(), { rule: { ...TUESDAYS, count: 4 } })];
  await addTask(services, { dueAt: parseWallClock("2027-03-16T09:00"), reminders });

  expect(await listStarts()).toEqual(ORIGINAL_STARTS);
  expect((await listItems()).map((item) => item.status)).toEqual([
    "open",
    "projected",
    "projected",
    "projected",
  ]);
});

describe("deleting a goal", () => {
  const goal = { type: "goal", id: createTestId() };

  beforeEach(async () => {
    await saveGoal(services, {
      id: goal.id,
      title: "Run",
      targetDate: null,
      tasks: [{ id: createTestId(), title: "Buy shoes" }],
    });
    await deleteItem(services, goal);
  });

  test("keeps its tasks", async () => {
    await purgeItem(services, goal);

    expect(await listTasks(services)).toMatchObject([{ title: "Buy shoes" }]);
  });

  test("is undone with its links", async () => {
    await restoreItem(services, goal);

    expect(await runQuery(selectGoalSummaries)).toMatchObject([{ taskCount: 1 }]);
  });
});
