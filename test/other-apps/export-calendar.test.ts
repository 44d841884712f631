import ICAL from "ical.js";

import { runMaintenance } from "@/commands/maintenance";
import { exportCalendar } from "@/commands/other-apps";
import { rescheduleTask } from "@/commands/tasks/reschedule-task";
import { deleteItem } from "@/commands/trash";
import { readTextFile } from "@/db/files";
import { insertDataset } from "@/db/writes/dataset";
import { createEmptyDataset } from "@/lib/dataset/dataset";
import { eventSchema } from "@/lib/events/event";
import { createReminderDraft, reminderSchema } from "@/lib/reminders/reminder";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";
import { repeatRuleSchema } from "@/lib/repeat/rule";

import { addTask } from "../support/tasks";
import { parseWallClock } from "../support/test-clock";
import { createTestId, createTestServices } from "../support/test-services";

import { previewFile, SILENT_CONTROL } from "./import-steps";

const timeZone = "America/New_York";
const HOLIDAY = { span: { allDay: true, startDate: "2027-06-02", endDate: "2027-06-04" } };
const SERIES = {
  span: {
    allDay: false,
    startAt: parseWallClock("2027-03-01T09:00", timeZone),
    endAt: parseWallClock("2027-03-01T10:00", timeZone),
    timeZone,
  },
  rule: {
    freq: "weekly",
    weekdays: [1],
    startDate: "2027-03-01",
    time: "09:00",
    untilDate: "2027-03-15",
  },
  excludedDates: ["2027-03-08"],
};

let services;

beforeEach(() => {
  services = createTestServices();
});

async function addEvent(fields, timings = []) {
  const event = eventSchema.parse({
    id: createTestId(),
    title: "Choir",
    colour: "#2767A0",
    ...fields,
  });
  const reminders = timings.map((timing) =>
    reminderSchema.parse({
      ...createReminderDraft(createTestId(), timing),
      targetType: "event",
      targetId: event.id,
    }),
  );
  await services.database.write((transaction) =>
    insertDataset(transaction, { ...createEmptyDataset(), events: [event], reminders }),
  );
  return event;
}

async function exportText() {
  return readTextFile(services.ports.files, await exportCalendar(services, SILENT_CONTROL));
}

const reimportDataset = async () => (await previewFile("a.ics", await exportText())).dataset;

test.each([
  ["an all-day event", HOLIDAY],
  ["a series with an exception", SERIES],
  [
    "text that looks like iCalendar",
    {
      ...HOLIDAY,
      title: "A; B, C\\n 🎉".repeat(12),
      notes: "<b>Hi</b>\nEND:VEVENT\nRRULE:FREQ=DAILY",
    },
  ],
])("%s survives an export and an import", async (_kind, fields) => {
  const event = await addEvent(fields);
  expect((await reimportDataset()).events).toEqual([event]);
});

test("ical.js expands a series over a clock change from the file's own zone definition", async () => {
  await addEvent(SERIES);
  const calendar = ICAL.Component.fromString(await exportText());
  const iterator = new ICAL.Event(calendar.getFirstSubcomponent("vevent")).iterator();
  const starts = [iterator.next(), iterator.next(), iterator.next()].map((time) =>
    time?.toJSDate().toISOString(),
  );
  expect(starts).toEqual(["2027-03-01T14:00:00.000Z", "2027-03-15T13:00:00.000Z", undefined]);
});

test("an all-day reminder is written from midnight", async () => {
  await addEvent(HOLIDAY, [{ offsetMinutes: 1440 }]);
  expect(await exportText()).toContain("TRIGGER:-PT15H\r\n");
});

test("a repeating task restarts at its due date with the remaining count", async () => {
  const rule = repeatRuleSchema.parse({
    freq: "daily",
    startDate: "2027-01-05",
    time: "18:00",
    count: 10,
  });
  const dueAt = parseWallClock("2027-01-08T18:00");
  await addTask(services, {
    title: "Pills",
    priority: "high",
    dueAt,
    reminders: [createReminderDraft(createTestId(), { rule })],
  });
  expect(await reimportDataset()).toMatchObject({
    tasks: [{ title: "Pills", priority: "high", dueAt }],
    reminders: [{ enabled: true, rule: { ...rule, startDate: "2027-01-08", count: 7 } }],
  });
});

describe("a repeating task with a moved occurrence", () => {
  const dueAt = parseWallClock("2027-01-09T11:00");

  beforeEach(async () => {
    const rule = buildRule("weekly", createEndlessSeries({ date: "2027-01-08", time: "18:00" }));
    const { id } = await addTask(services, {
      dueAt: parseWallClock("2027-01-08T18:00"),
      reminders: [createReminderDraft(createTestId(), { rule })],
    });
    await rescheduleTask(services, { id, dueAt, dueDate: null });
  });

  test("is written with an override at the new time", async () => {
    const calendar = ICAL.Component.fromString(await exportText());
    const [, override] = calendar.getAllSubcomponents("vtodo");
    const readInstant = (name) => override.getFirstPropertyValue(name).toJSDate().getTime();

    expect(readInstant("recurrence-id")).toBe(parseWallClock("2027-01-08T18:00"));
    expect(readInstant("due")).toBe(dueAt);
  });

  test("is imported as one task that then returns to its series", async () => {
    expect(await reimportDataset()).toMatchObject({
      tasks: [{ dueAt }],
      reminders: [{ rule: { weekdays: [5], resumeTime: "18:00", movedFiring: { time: "11:00" } } }],
    });
  });
});

test("the dates that a task was postponed past are excluded", async () => {
  const rule = buildRule("daily", createEndlessSeries({ date: "2027-01-08", time: "09:00" }));
  const reminders = [createReminderDraft(createTestId(), { rule })];
  const { id } = await addTask(services, { dueDate: "2027-01-08", reminders });
  await rescheduleTask(services, { id, dueAt: null, dueDate: "2027-01-10" });

  expect((await exportText()).match(/EXDATE.*/g)).toEqual([
    "EXDATE;VALUE=DATE:20270109",
    "EXDATE;VALUE=DATE:20270110",
  ]);
});

test("the .ics file outlasts the cleanup that follows the share sheet", async () => {
  await addEvent(HOLIDAY);
  await exportCalendar(services, SILENT_CONTROL);
  await runMaintenance(services);
  expect(await services.ports.files.list("temporary")).toEqual([expect.stringMatching(/\.ics$/)]);
});

test("importing the app's own export adds nothing", async () => {
  await addEvent(SERIES);
  expect(await previewFile("a.ics", await exportText(), services)).toMatchObject({
    duplicateCount: 1,
    dataset: { events: [] },
  });
});

test("deleted events and undated tasks leave nothing to export", async () => {
  await deleteItem(services, { type: "event", id: (await addEvent(HOLIDAY)).id });
  await addTask(services, { title: "Someday" });
  await expect(exportText()).rejects.toThrow("nothing on your calendar");
});
