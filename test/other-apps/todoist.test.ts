import { parseWallClock } from "../support/test-clock";

import { createTodoistCsv, createZip } from "./fixtures";
import { listWarningCodes, previewFile } from "./import-steps";

const previewRows = (...rows) => previewFile("Inbox.csv", createTodoistCsv(rows));
const readTask = async (...rows) => (await previewRows(...rows)).dataset.tasks[0];

test.each([
  [1, "high"],
  [2, "medium"],
  [3, "low"],
  [4, "none"],
])("priority %i is %s", async (level, expected) => {
  expect((await readTask({ PRIORITY: level })).priority).toBe(expected);
});

test("a backup's file names become labels, except for the inbox", async () => {
  const { dataset } = await previewFile(
    "backup.zip",
    createZip({
      "Garden 🌱 [6Xv2].csv": createTodoistCsv([{ CONTENT: "Prune" }]),
      "Inbox [220].csv": createTodoistCsv([{ CONTENT: "Post letter" }]),
    }),
  );
  expect(dataset.labels).toMatchObject([{ name: "Garden 🌱" }]);
  expect(dataset.tasks.map(({ labelIds }) => labelIds)).toEqual([[dataset.labels[0].id], []]);
});

test("an inline label leaves the title, and an email address stays", async () => {
  const { dataset } = await previewRows({ CONTENT: "Write to jo@example.org @büro" });
  expect(dataset.tasks[0].title).toBe("Write to jo@example.org");
  expect(dataset.labels).toMatchObject([{ name: "büro" }]);
});

test("the responsible person becomes the assignee", async () => {
  const { dataset } = await previewRows({ RESPONSIBLE: "Noor (4471)" });
  expect(dataset.members).toMatchObject([{ id: dataset.tasks[0].assigneeId, name: "Noor" }]);
});

test("deeper nesting is flattened, and the notes name each parent", async () => {
  const plan = await previewRows(
    { CONTENT: "Move" },
    { CONTENT: "Pack", INDENT: 2 },
    { CONTENT: "Books", INDENT: 3 },
    { CONTENT: "Clean", INDENT: 2 },
  );
  expect(plan.dataset.subtasks.map(({ title }) => title)).toEqual(["Pack", "Books", "Clean"]);
  expect(plan.dataset.tasks).toMatchObject([{ notes: "• Books\nPart of: Pack" }]);
  expect(plan.warnings).toContainEqual({ code: "deepNesting", title: "Move" });
});

test("a subtask's date and description go to its task's notes", async () => {
  const task = await readTask(
    {},
    { CONTENT: "Sign", INDENT: 2, DATE: "9 Apr 2027", DESCRIPTION: "In ink" },
  );
  expect(task.notes).toBe("• Sign\nDate: 9 Apr 2027\nIn ink");
});

test("a comment's attachment is kept as its name and link", async () => {
  const CONTENT = 'Scan [[file {"file_name":"lease.pdf","file_url":"https://example.org/1"}]]';
  expect((await readTask({}, { TYPE: "note", CONTENT })).notes).toBe(
    "Scan\nlease.pdf\nhttps://example.org/1",
  );
});

test("a project's description becomes a note", async () => {
  const { dataset } = await previewRows({
    TYPE: "meta",
    CONTENT: "view_style=list",
    DESCRIPTION: "Monthly bills",
  });
  expect(dataset.notes).toMatchObject([{ bodyHtml: "<p>Monthly bills</p>" }]);
});

test("a relative reminder row belongs to the task above", async () => {
  const { dataset } = await previewRows(
    { DATE: "9 Apr 2027 14:00" },
    { TYPE: "reminder", CONTENT: "", REMINDER_TYPE: "relative", REMINDER_OFFSET: 30 },
  );
  expect(dataset.reminders).toMatchObject([{ offsetMinutes: 30, targetId: dataset.tasks[0].id }]);
});

describe("dates, read on 7 January 2027", () => {
  test.each([
    ["today", "2027-01-07"],
    ["9 Apr", "2027-04-09"],
    ["2 Jan", "2027-01-02"],
    ["Dec 18", "2026-12-18"],
    ["18-Dec", "2026-12-18"],
    ["3 Mar 2025", "2025-03-03"],
    ["2028-02-29", "2028-02-29"],
  ])("%s is %s", async (DATE, expected) => {
    expect((await readTask({ DATE })).dueDate).toBe(expected);
  });

  test.each(["9 Apr 2:30", "9 Apr 2027 02:30"])(
    "%s is in the row's zone, on the 24-hour clock",
    async (DATE) => {
      const task = await readTask({ DATE, TIMEZONE: "America/Denver" });
      expect(task.dueAt).toBe(parseWallClock("2027-04-09T02:30", "America/Denver"));
    },
  );

  test("a repeat recurs without firing", async () => {
    const { dataset } = await previewRows({ DATE: "every monday at 4pm" });
    expect(dataset.tasks[0].dueAt).toBe(parseWallClock("2027-01-11T16:00"));
    expect(dataset.reminders).toMatchObject([
      { enabled: false, rule: { weekdays: [1], time: "16:00" } },
    ]);
  });

  test("text in another language is kept in the notes", async () => {
    const plan = await previewRows({ DATE: "jeden Montag", DATE_LANG: "de" });
    expect(plan.dataset.tasks).toMatchObject([{ dueDate: null, notes: "Due: jeden Montag" }]);
    expect(listWarningCodes(plan)).toEqual(["unreadableDate"]);
  });
});
