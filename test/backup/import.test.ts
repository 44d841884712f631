import { importData } from "@/commands/backup/import-data";
import { restoreSnapshot } from "@/commands/backup/snapshots";
import { DiaryLockedError } from "@/commands/diary/diary-gate";
import { runMaintenance } from "@/commands/maintenance";
import { selectSettings } from "@/db/queries/settings";
import { createEmptyDataset } from "@/lib/dataset/dataset";
import { JobCancelledError } from "@/lib/jobs/job";

import {
  CONFIRMED,
  createCancellingControl,
  createSeededServices,
  exportText,
  importText,
  readState,
} from "../support/backup";
import { createReadableFile } from "../support/memory-files";
import { createSampleDataset, SAMPLE_IDS } from "../support/sample-dataset";
import { addTask, readTask } from "../support/tasks";
import { parseWallClock } from "../support/test-clock";
import { createTestServices } from "../support/test-services";

async function createExport(options) {
  const source = await createSeededServices(options);
  await source.diaryGate.unlockDiary();
  return exportText(source);
}

function createExportWithOtherImages(bytes = [1, 2, 3]) {
  const dataset = createSampleDataset();
  for (const image of dataset.images) image.bytes = bytes;
  return createExport({ dataset });
}

test("the confirmation compares the file with the current data", async () => {
  const services = createTestServices();
  await addTask(services);
  const confirm = jest.fn(async () => true);
  await importText(services, await createExport(), { confirm });

  expect(confirm).toHaveBeenCalledWith({
    current: { task: 1, event: 0, goal: 0, habit: 0, note: 0, diary: 0, image: 0 },
    incoming: { task: 3, event: 3, goal: 1, habit: 1, note: 1, diary: 1, image: 2 },
  });
});

test.each([
  ["declining", { confirm: async () => false }],
  ["cancelling while reading", { control: createCancellingControl(0) }],
  ["cancelling while writing", { control: createCancellingControl(0.8) }],
])("%s changes no row and no file", async (_description, options) => {
  const services = await createSeededServices();
  const initialState = await readState(services);
  const initialFiles = new Map(services.ports.files.bytesByPath);

  await expect(importText(services, await createExportWithOtherImages(), options)).rejects.toThrow(
    JobCancelledError,
  );
  expect(await readState(services)).toEqual(initialState);
  expect(services.ports.files.bytesByPath).toEqual(initialFiles);
});

test.each([
  ["no images", () => createExport({ dataset: createEmptyDataset() })],
  ["other images under the same names", createExportWithOtherImages],
])(
  "undoing an import with %s brings back every row and image",
  async (_description, createText) => {
    const services = await createSeededServices();
    const initialState = await readState(services);
    const undoSnapshot = await importText(services, await createText());
    await runMaintenance(services);
    await restoreSnapshot(services, undoSnapshot, CONFIRMED);

    expect(await readState(services)).toEqual(initialState);
  },
);

test("an image whose name is taken keeps its own bytes", async () => {
  const services = await createSeededServices();
  await importText(services, await createExportWithOtherImages());

  expect((await readState(services)).imageFiles).toEqual(["010203", "010203"]);
});

test("an image that is already stored is not stored again", async () => {
  const services = await createSeededServices();
  await importText(services, await exportText(services));

  expect(await services.ports.files.list("images")).toHaveLength(2);
});

test("an image is stored before the rest of the file is read", async () => {
  const services = createTestServices();
  const file = createReadableFile(
    "export.json",
    await createExportWithOtherImages(new Uint8Array(600_000)),
  );
  const read = jest.spyOn(file, "read");
  let readCountAtFirstImage;
  services.ports.files.onWrite = (path) => {
    if (path.startsWith("images/")) readCountAtFirstImage ??= read.mock.calls.length;
  };
  await importData(services, file, CONFIRMED);

  expect(readCountAtFirstImage).toBeLessThan(read.mock.calls.length);
});

test("the old phone's notification ids are replaced by newly scheduled ones", async () => {
  const services = createTestServices();
  const content = JSON.parse(await createExport());
  for (const reminder of content.reminders) reminder.osNotificationId = "old-phone";
  await importText(services, JSON.stringify(content));

  expect(JSON.stringify(await readState(services))).not.toContain("old-phone");
  expect(await services.ports.reminderScheduler.pending()).toContainEqual(
    expect.objectContaining({ title: "Weekly shop", fireAt: parseWallClock("2027-01-11T09:00") }),
  );
});

describe.each(["America/Los_Angeles", "Pacific/Auckland"])("imported in %s", (timeZone) => {
  async function readImportedTask(id) {
    const services = createTestServices({ timeZone });
    await importText(services, await createExport());
    await services.reminderReconciler.reconcileQueue();
    return (await readTask(services, id)).draft;
  }

  test("an all-day task keeps its date", async () => {
    expect((await readImportedTask(SAMPLE_IDS.allDayTask)).dueDate).toBe("2027-06-02");
  });

  test("a repeating task keeps its wall-clock time", async () => {
    expect((await readImportedTask(SAMPLE_IDS.task)).dueAt).toBe(
      parseWallClock("2027-01-11T09:00", timeZone),
    );
  });
});

describe("the diary lock", () => {
  test("refuses an import while locked", async () => {
    const services = await createSeededServices({ settings: { diaryLock: true } });

    await expect(importText(services, await createExport())).rejects.toThrow(DiaryLockedError);
  });

  test("refuses an import if it closes during the confirmation", async () => {
    const services = await createSeededServices({ settings: { diaryLock: true } });
    await services.diaryGate.unlockDiary();
    async function confirmImport() {
      services.diaryGate.lockDiary();
      return true;
    }

    await expect(
      importText(services, await createExport(), { confirm: confirmImport }),
    ).rejects.toThrow(DiaryLockedError);
  });

  test.each([
    { current: true, imported: false, hasPasscode: true, expected: true },
    { current: false, imported: true, hasPasscode: true, expected: true },
    { current: false, imported: true, hasPasscode: false, expected: false },
  ])("follows %j", async ({ current, imported, hasPasscode, expected }) => {
    const services = await createSeededServices({ settings: { diaryLock: current } });
    await services.diaryGate.unlockDiary();
    services.ports.deviceLock.isAvailable.mockResolvedValue(hasPasscode);
    await importText(services, await createExport({ settings: { diaryLock: imported } }));

    expect((await services.database.read(selectSettings)).diaryLock).toBe(expected);
  });

  test("stays on when the import that switched it on is undone", async () => {
    const services = await createSeededServices();
    const undoSnapshot = await importText(
      services,
      await createExport({ settings: { diaryLock: true } }),
    );
    await services.diaryGate.authenticateUser();
    await restoreSnapshot(services, undoSnapshot, CONFIRMED);

    expect((await services.database.read(selectSettings)).diaryLock).toBe(true);
  });
});
