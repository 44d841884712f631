import { set } from "es-toolkit/compat";

import { importData } from "@/commands/backup/import-data";
import { GIGABYTE, MEGABYTE } from "@/lib/validation/file-input";

import {
  CONFIRMED,
  createSeededServices,
  exportText,
  importText,
  readState,
} from "../support/backup";
import { SAMPLE_IDS } from "../support/sample-dataset";
import { createTestId, createTestServices } from "../support/test-services";

let services, validText, initialState;

// No test changes these services, which each refusal verifies.
beforeAll(async () => {
  services = await createSeededServices();
  validText = await exportText(services);
  initialState = await readState(services);
});

async function expectRefusal(importing, cause) {
  await expect(importing).rejects.toMatchObject({
    name: "InputError",
    message: expect.stringMatching(cause),
  });
  expect(await readState(services)).toEqual(initialState);
}

function editExport(path, value) {
  return JSON.stringify(set(JSON.parse(validText), path, value));
}

function reverseKeys(text) {
  return JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()));
}

test.each([
  ["an empty file", () => "", /is empty/],
  ["broken JSON", () => '{"app": nope}', /isn't valid JSON/],
  ["a truncated file", () => validText.slice(0, -20), /ends too early/],
  ["two exports in one file", () => validText + validText, /isn't valid JSON/],
  ["UTF-16", () => Buffer.from(`\ufeff${validText}`, "utf16le"), /UTF-8/],
  ["{}", () => "{}", /isn't a Do List Diary export/],
  ["an array", () => "[1]", /isn't a Do List Diary export/],
  ["another app's JSON", () => '{"tasks":[{"name":"Milk"}]}', /isn't a Do List Diary export/],
  ["a repeated list", () => validText.replace("{", '{"notes":[],'), /exactly one “notes” list/],
  ["deep nesting", () => '{"a":'.repeat(100_000), /nested more than 32 levels/],
  ["a huge list in one item", () => editExport("habits.0.weekdays", Array(1e6).fill(1)), /values/],
])("refuses %s", (_description, createContent, cause) =>
  expectRefusal(importText(services, createContent()), cause),
);

test.each([
  ["version", 2, /newer version/],
  ["version", "1", /“version”/],
  ["settings", undefined, /“settings”.*missing/],
  ["timeZone", "Mars/Olympus", /time zone is unknown/],
  ["diaryEntries", undefined, /exactly one “diaryEntries” list/],
  ["habitChecks", {}, /exactly one “habitChecks” list/],
  ["tasks.0", null, /item 1 of “tasks”/],
  ["tasks.0.title", " ", /“title” in item 1 of “tasks”/],
  ["tasks.0.dueAt", "2027-02-30T09:00:00Z", /“dueAt” in item 1.*not a possible date/],
  ["tasks.0.dueAt", "2027-01-11T09:00:00", /“dueAt” in item 1.*not a possible date/],
  ["tasks.1.dueAt", "2027-02-29", /“dueAt” in item 2.*not a possible date/],
  ["diaryEntries.0.date", "2027-13-01", /not a possible date/],
  ["diaryEntries.0.mood", 6, /“mood”/],
  ["events.2.endAt", "2027-06-01", /“endAt”.*can't end before it starts/],
  ["tasks.1.id", SAMPLE_IDS.task, /item 2 of “tasks”.*duplicate/],
  ["habitChecks.1.date", "2027-01-05", /duplicate/],
  ["categories.1", { id: createTestId(), name: " RECIPES" }, /“name”.*duplicate/],
  ["subtasks.0.taskId", createTestId(), /“taskId”.*isn't in “tasks”/],
  ["tasks.0.labelIds", [createTestId()], /isn't in “labels”/],
  ["reminders.0.targetType", "habit", /isn't in “habits”/],
  ["notes.0.imageIds", [], /exactly one note or diary entry/],
  ["notes.0.imageIds.1", SAMPLE_IDS.entryImage, /exactly one note or diary entry/],
  ["images.0.localUri", "../photo.jpg", /“localUri”.*without a path/],
  ["images.0.localUri", "album\\photo.jpg", /without a path/],
  ["images.0.data", "not base64!", /base64/],
  ["images.0.data", undefined, /base64/],
])("refuses %s set to %j", (path, value, cause) =>
  expectRefusal(importText(services, editExport(path, value)), cause),
);

test("a newer version is the stated cause even when it follows records of the newer format", () => {
  const content = { tasks: [{}], padding: " ".repeat(MEGABYTE), app: "do-list-diary", version: 2 };
  return expectRefusal(importText(services, JSON.stringify(content)), /newer version/);
});

test("a file over the size limit is refused unread", async () => {
  const file = { size: 65 * GIGABYTE, read: jest.fn() };

  await expectRefusal(importData(services, file, CONFIRMED), /larger than 64 GB/);
  expect(file.read).not.toHaveBeenCalled();
});

test("an endless string is refused at the limit for one item", () => {
  const read = async (offset, length) =>
    new Uint8Array(length).fill(0x61).fill(0x22, 0, offset === 0 ? 1 : 0);
  return expectRefusal(
    importData(services, { size: GIGABYTE, read }, CONFIRMED),
    /larger than 64 MB/,
  );
});

test.each([
  ["a byte order mark", () => `\ufeff${validText}`],
  ["CRLF", () => validText.replaceAll("\n", "\r\n")],
  ["re-indented JSON", () => JSON.stringify(JSON.parse(validText), null, "\t")],
  ["keys in another order", () => reverseKeys(validText)],
  ["a UTC offset", () => editExport("tasks.0.dueAt", "2027-01-11T10:00:00+01:00")],
  ["an unknown field", () => editExport("tasks.0.comment", "Added by hand")],
])("accepts %s", async (_description, createContent) => {
  const target = createTestServices();
  await importText(target, createContent());

  expect(await readState(target)).toEqual(initialState);
});

test("markup outside the toolbar's formats is dropped", async () => {
  const target = createTestServices();
  await importText(target, editExport("notes.0.bodyHtml", '<p onclick="x">Hi<img src="x"></p>'));

  expect(target.ports.databaseFile.runQuery("select body_html from notes")).toEqual([
    ["<p>Hi</p>"],
  ]);
});
