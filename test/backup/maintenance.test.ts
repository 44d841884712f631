import { deleteSnapshot, restoreSnapshot } from "@/commands/backup/snapshots";
import { DiaryLockedError } from "@/commands/diary/diary-gate";
import { runMaintenance } from "@/commands/maintenance";
import { deleteItem, purgeItem } from "@/commands/trash";
import { listSnapshots } from "@/db/snapshots/snapshot-store";
import { getSnapshotName } from "@/lib/backup/snapshot";
import { DAY_MS } from "@/lib/date/calendar-date";

import { CONFIRMED, createSeededServices, exportText, readState } from "../support/backup";
import { SAMPLE_IDS } from "../support/sample-dataset";
import { createTestServices } from "../support/test-services";

const NOTE = { type: "note", id: SAMPLE_IDS.note };
const NOTE_IMAGE_NAME = `${SAMPLE_IDS.noteImage}.jpg`;

let services, files;

beforeEach(async () => {
  services = await createSeededServices();
  files = services.ports.files;
  await runMaintenance(services);
});

async function runDays(dayCount, stepMs = DAY_MS) {
  for (let day = 0; day < dayCount; day += 1) {
    services.ports.clock.advanceBy(stepMs);
    await runMaintenance(services);
  }
}

async function purgeNote() {
  await deleteItem(services, NOTE);
  await purgeItem(services, NOTE);
}

describe("daily snapshots", () => {
  test("are taken once a day", async () => {
    await runMaintenance(services);

    expect(await listSnapshots(files)).toHaveLength(1);
  });

  test("are limited to the newest seven", async () => {
    await runDays(9);

    expect((await listSnapshots(files)).map(({ sequence }) => sequence)).toEqual([
      10, 9, 8, 7, 6, 5, 4,
    ]);
    expect(await files.list("snapshots")).toHaveLength(14);
  });

  test("keep the newest one after the clock is set back", async () => {
    await runDays(7);
    await runDays(1, -100 * DAY_MS);

    expect((await listSnapshots(files))[0].createdAt).toBe(services.ports.clock.now());
  });

  test("are not taken of an empty database", async () => {
    const emptyServices = createTestServices();
    await runMaintenance(emptyServices);

    expect(await listSnapshots(emptyServices.ports.files)).toEqual([]);
  });
});

describe("restoring a snapshot", () => {
  test("brings back a purged note with its image", async () => {
    const initialState = await readState(services);
    const [snapshot] = await listSnapshots(files);
    await purgeNote();
    await runDays(1);
    await restoreSnapshot(services, snapshot, CONFIRMED);

    expect(await readState(services)).toEqual(initialState);
  });

  test("can be undone", async () => {
    const [snapshot] = await listSnapshots(files);
    await purgeNote();
    const expectedState = await readState(services);
    await restoreSnapshot(
      services,
      await restoreSnapshot(services, snapshot, CONFIRMED),
      CONFIRMED,
    );

    expect(await readState(services)).toEqual(expectedState);
  });

  test.each([
    ["empty", () => Buffer.alloc(0)],
    ["truncated", (bytes) => bytes.subarray(0, bytes.length / 2)],
    ["partly overwritten", (bytes) => bytes.fill(0xff, bytes.length / 2)],
  ])("is refused if its file is %s", async (_description, damageBytes) => {
    const initialState = await readState(services);
    const [snapshot] = await listSnapshots(files);
    const path = `snapshots/${getSnapshotName(snapshot)}.db`;
    files.bytesByPath.set(path, damageBytes(files.bytesByPath.get(path)));

    await expect(restoreSnapshot(services, snapshot, CONFIRMED)).rejects.toThrow(/is damaged/);
    expect(await readState(services)).toEqual(initialState);
  });
});

test.each([restoreSnapshot, deleteSnapshot])(
  "%p is refused while the diary is locked",
  async (command) => {
    const lockedServices = await createSeededServices({ settings: { diaryLock: true } });
    await runMaintenance(lockedServices);
    const [snapshot] = await listSnapshots(lockedServices.ports.files);

    await expect(command(lockedServices, snapshot, CONFIRMED)).rejects.toThrow(DiaryLockedError);
  },
);

describe("an image file", () => {
  test("is kept while its note is in Recently deleted", async () => {
    await deleteItem(services, NOTE);
    await runDays(29);

    expect(await files.list("images")).toContain(NOTE_IMAGE_NAME);
  });

  test("is kept while a snapshot names it", async () => {
    await purgeNote();
    await runDays(6);

    expect(await files.list("images")).toContain(NOTE_IMAGE_NAME);
  });

  test("is removed with the last snapshot that names it", async () => {
    await purgeNote();
    await runDays(7);

    expect(await files.list("images")).toEqual([`${SAMPLE_IDS.entryImage}.jpg`]);
  });

  test("is kept while a snapshot's manifest is unreadable", async () => {
    const [snapshot] = await listSnapshots(files);
    files.bytesByPath.set(`snapshots/${getSnapshotName(snapshot)}.json`, Buffer.alloc(0));
    await purgeNote();
    await runDays(1);

    expect(await files.list("images")).toContain(NOTE_IMAGE_NAME);
  });
});

test.each([
  ["kept on the resume that follows sharing", 60_000, 1],
  ["removed after two days", 2 * DAY_MS, 0],
])("a temporary export is %s", async (_description, elapsedMs, expectedCount) => {
  await exportText(services);
  await runDays(1, elapsedMs);

  expect(await files.list("temporary")).toHaveLength(expectedCount);
});

test("the file of an interrupted snapshot is removed", async () => {
  files.bytesByPath.set("snapshots/2-daily-1.db", Buffer.alloc(1));
  await runDays(1);

  expect(await files.list("snapshots")).not.toContain("2-daily-1.db");
});
