import { exportData, shareExport } from "@/commands/backup/export-data";
import { DiaryLockedError } from "@/commands/diary/diary-gate";
import { deleteTag } from "@/commands/tags";
import { selectDeviceState } from "@/db/queries/settings";
import { JobCancelledError } from "@/lib/jobs/job";

import {
  createCancellingControl,
  createSeededServices,
  exportText,
  IDLE_CONTROL,
} from "../support/backup";
import { SAMPLE_IDS } from "../support/sample-dataset";

describe("the file", () => {
  let content;
  beforeAll(async () => {
    content = JSON.parse(await exportText(await createSeededServices()));
  });

  test("names the app, the format version and the time zone", () => {
    expect(content).toMatchObject({ app: "do-list-diary", version: 1, timeZone: "Europe/London" });
  });

  test.each([
    [
      "a timed task",
      "tasks",
      { dueAt: "2027-01-11T09:00:00.000Z", allDay: false, labelIds: [SAMPLE_IDS.label] },
    ],
    ["an all-day task", "tasks", { dueAt: "2027-06-02", allDay: true }],
    ["a deleted task", "tasks", { title: "Old task", deletedAt: "2027-01-04T08:00:00.000Z" }],
    ["a timed event", "events", { startAt: "2027-01-04T09:00:00.000Z", allDay: false }],
    ["an all-day event", "events", { startAt: "2027-06-02", endAt: "2027-06-05", allDay: true }],
    ["a one-time reminder", "reminders", { kind: "once", fireAt: "2027-01-04T08:00:00.000Z" }],
    ["a repeating reminder", "reminders", { kind: "repeat", fireAt: null }],
    ["a note's plain text", "notes", { bodyText: "Lentils\n超市 & salt" }],
    ["an image's bytes", "images", { localUri: `${SAMPLE_IDS.noteImage}.jpg`, data: "/9gA" }],
  ])("holds %s", (_description, name, fields) => {
    expect(content[name]).toContainEqual(expect.objectContaining(fields));
  });
});

test("a change made during an export is not in it", async () => {
  const services = await createSeededServices();
  const expectedText = await exportText(services);
  let deletion;
  services.ports.databaseFile.onStatement = (sql) => {
    if (sql.includes('from "labels"'))
      deletion ??= deleteTag(services, { kind: "label", id: SAMPLE_IDS.label });
  };

  expect(await exportText(services)).toBe(expectedText);
  await expect(deletion).resolves.toBeUndefined();
});

test("a reminder without a target is left out, because an import would refuse it", async () => {
  const services = await createSeededServices();
  services.ports.databaseFile.runQuery("delete from notes");

  expect(await exportText(services)).not.toContain(SAMPLE_IDS.noteReminder);
});

test("a locked diary refuses the export", async () => {
  const services = await createSeededServices({ settings: { diaryLock: true } });

  await expect(exportText(services)).rejects.toThrow(DiaryLockedError);
  expect(await services.ports.files.list("temporary")).toEqual([]);
});

test("an export is not shared once the diary has locked again", async () => {
  const services = await createSeededServices({ settings: { diaryLock: true } });
  await services.diaryGate.unlockDiary();
  const file = await exportData(services, IDLE_CONTROL);
  services.diaryGate.lockDiary();

  await expect(shareExport(services, file)).rejects.toThrow(DiaryLockedError);
  expect(services.ports.documents.shareFile).not.toHaveBeenCalled();
});

test.each([0.1, 0.6])("cancelling at progress %d leaves no file", async (fraction) => {
  const services = await createSeededServices();

  await expect(exportData(services, createCancellingControl(fraction))).rejects.toThrow(
    JobCancelledError,
  );
  expect(await services.ports.files.list("temporary")).toEqual([]);
});

test("sharing records the time of the last export", async () => {
  const services = await createSeededServices();
  await shareExport(services, await exportData(services, IDLE_CONTROL));

  const { lastExportAt } = await services.database.read(selectDeviceState);
  expect(lastExportAt).toBe(services.ports.clock.now());
});
