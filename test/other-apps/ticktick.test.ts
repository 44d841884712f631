import { parseWallClock } from "../support/test-clock";

import { createTickTickCsv } from "./fixtures";
import { listWarningCodes, previewFile } from "./import-steps";

const previewRows = (...rows) => previewFile("backup.csv", createTickTickCsv(rows));
const readTask = async (row) => (await previewRows(row)).dataset.tasks[0];

test.each(["true", "TRUE", ""])(
  "local midnight is that day when Is All Day is %j",
  async (flag) => {
    const task = await readTask({
      "Due Date": "2027-06-01T12:00:00+0000",
      Timezone: "Pacific/Auckland",
      "Is All Day": flag,
    });
    expect(task).toMatchObject({ dueDate: "2027-06-02", dueAt: null });
  },
);

test.each(["2027-06-01T17:00:00+0000", "2027-06-01 17:00:00"])("%s is in UTC", async (text) => {
  const task = await readTask({
    "Due Date": text,
    Timezone: "America/Toronto",
    "Is All Day": "false",
  });
  expect(task.dueAt).toBe(Date.parse("2027-06-01T17:00Z"));
});

test("a floating time keeps its wall clock", async () => {
  const task = await readTask({
    "Due Date": "2027-06-01T17:00:00+0000",
    Timezone: "America/Toronto",
    "Is Floating": "true",
  });
  expect(task.dueAt).toBe(parseWallClock("2027-06-01T13:00"));
});

test.each([
  [0, false],
  [1, true],
  [2, true],
  [-1, true],
])("status %i decides completion over the completion time", async (Status, isCompleted) => {
  const task = await readTask({ Status, "Completed Time": "2027-01-02T09:00:00+0000" });
  expect(task.completedAt).toBe(isCompleted ? Date.parse("2027-01-02T09:00Z") : null);
});

test.each([
  [0, "none"],
  [1, "low"],
  [3, "medium"],
  [5, "high"],
])("priority %i is %s", async (Priority, expected) => {
  expect((await readTask({ Priority })).priority).toBe(expected);
});

test("an unknown priority is kept as text", async () => {
  const plan = await previewRows({ Priority: "urgent" });
  expect(plan.dataset.tasks[0].notes).toBe("Priority: urgent");
  expect(listWarningCodes(plan)).toEqual(["unreadableValue"]);
});

test("marked lines are checklist items, and the rest is notes", async () => {
  const { dataset } = await previewRows({
    Kind: "CHECKLIST",
    Content: "Market first\n▫Leeks\n▪Oats",
  });
  expect(dataset.tasks).toMatchObject([{ isChecklist: true, notes: "Market first" }]);
  expect(dataset.subtasks).toMatchObject([
    { title: "Leeks", done: false },
    { title: "Oats", done: true },
  ]);
});

test("a child can precede its parent", async () => {
  const { dataset } = await previewRows(
    { Title: "Child", taskId: 2, parentId: 1 },
    { Title: "Parent", taskId: 1 },
  );
  expect(dataset.tasks).toMatchObject([{ title: "Parent" }]);
  expect(dataset.subtasks).toMatchObject([{ title: "Child" }]);
});

test("tasks with a missing or circular parent all arrive", async () => {
  const { dataset } = await previewRows(
    { Title: "Orphan", taskId: 1, parentId: 99 },
    { Title: "First", taskId: 2, parentId: 3 },
    { Title: "Second", taskId: 3, parentId: 2 },
  );
  expect([...dataset.tasks, ...dataset.subtasks].map(({ title }) => title)).toEqual([
    "Orphan",
    "First",
    "Second",
  ]);
});

test("a note row becomes a note in its list's category", async () => {
  const { dataset } = await previewRows({
    Kind: "NOTE",
    "List Name": "Ideas",
    Content: "A **bold** plan",
  });
  expect(dataset.notes).toMatchObject([{ bodyHtml: "<p>A <strong>bold</strong> plan</p>" }]);
  expect(dataset.categories).toMatchObject([{ id: dataset.notes[0].categoryId, name: "Ideas" }]);
});

test("a repeat moves to the weekday that it has on the device", async () => {
  const { dataset } = await previewRows({
    "Due Date": "2027-01-10T20:00:00+0000",
    Timezone: "Pacific/Auckland",
    Repeat: "RRULE:FREQ=WEEKLY;BYDAY=MO",
  });
  expect(dataset.reminders[0].rule).toMatchObject({
    weekdays: [0],
    startDate: "2027-01-10",
    time: "20:00",
  });
});

test("an unsupported repeat is kept as text", async () => {
  const plan = await previewRows({ Repeat: "FREQ=DAILY;TT_SKIP=HOLIDAY" });
  expect(plan.dataset.tasks[0].notes).toBe("Repeat: FREQ=DAILY;TT_SKIP=HOLIDAY");
  expect(listWarningCodes(plan)).toEqual(["unsupportedRule"]);
});

test("a negative reminder duration is before the due time", async () => {
  const { dataset } = await previewRows({
    "Due Date": "2027-02-01T15:00:00+0000",
    Reminder: "PT0S\n-PT1440M",
  });
  expect(dataset.reminders.map(({ offsetMinutes }) => offsetMinutes)).toEqual([0, 1440]);
});
