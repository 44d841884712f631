import { range } from "es-toolkit";

import { findLastGoodSnapshot, recoverDatabase } from "@/commands/backup/recovery";
import { restoreSnapshot } from "@/commands/backup/snapshots";
import { runMaintenance } from "@/commands/maintenance";
import { INSERT_BATCH_SIZE } from "@/db/bulk";
import { readBytesFile, writeTextFile } from "@/db/files";
import { MIGRATION_SCRIPTS, NewerDatabaseError } from "@/db/migrate";
import { openConnection } from "@/db/open-connection";
import { selectSettings } from "@/db/queries/settings";
import { UnfinishedRecoveryError } from "@/db/snapshots/recovery-marker";
import { setDatabaseAside } from "@/db/snapshots/set-aside";
import { createSnapshot, getSnapshotFile, listSnapshots } from "@/db/snapshots/snapshot-store";
import { updateSettings } from "@/db/writes/settings";
import { DAY_MS } from "@/lib/date/calendar-date";
import { isCorruptionError } from "@/lib/errors/corruption";
import { createServices } from "@/services";

import { CONFIRMED, createSeededServices, exportText, readState } from "../support/backup";
import { createSampleDataset } from "../support/sample-dataset";
import { addTask } from "../support/tasks";
import { createTestId } from "../support/test-services";

const HEADER_SIZE = 100;
const PAGE_SIZE = 4096;

let services, ports, snapshot, snapshotState;

beforeEach(async () => {
  services = await createSeededServices();
  ports = services.ports;
  await runMaintenance(services);
  [snapshot] = await listSnapshots(ports.files);
  snapshotState = await readState(services);
});

/** Overwrites part of the database file, restarts the app, and returns the damaged bytes. */
async function damageDatabase(start = HEADER_SIZE, end = PAGE_SIZE) {
  await services.syncSettings();
  const bytes = ports.databaseFile.readBytes().fill(0xff, start, end);
  await ports.databaseFile.writeBytes(bytes);
  services = createServices(ports);
  return bytes;
}

async function readSnapshotBytes(reason) {
  const found = (await listSnapshots(ports.files)).find((candidate) => candidate.reason === reason);
  return Buffer.from(await readBytesFile(ports.files, getSnapshotFile(found)));
}

async function runNextDay() {
  ports.clock.advanceBy(DAY_MS);
  await runMaintenance(services);
}

describe("a database that will not open", () => {
  test.each([
    ["header", 0],
    ["schema", HEADER_SIZE],
  ])("is recognized by its damaged %s", async (_description, start) => {
    await damageDatabase(start);

    expect(await services.startApp().catch(isCorruptionError)).toBe(true);
  });

  test("is replaced by the snapshot's data", async () => {
    await damageDatabase();
    await recoverDatabase(services, await findLastGoodSnapshot(services));

    expect(await readState(services)).toEqual(snapshotState);
  });

  test("is kept byte for byte after the daily snapshots have rotated", async () => {
    const damagedBytes = await damageDatabase();
    await recoverDatabase(services, snapshot);
    for (let day = 0; day < 8; day += 1) await runNextDay();

    expect((await readSnapshotBytes("damaged")).equals(damagedBytes)).toBe(true);
  });

  test("keeps the images that were added after the last snapshot", async () => {
    await writeTextFile(ports.files, { directory: "images", name: "new.jpg" }, "photo");
    await damageDatabase();
    await recoverDatabase(services, snapshot);
    await runNextDay();

    expect(await ports.files.list("images")).toContain("new.jpg");
  });

  test("is offered an older snapshot if the newest is damaged too", async () => {
    await runNextDay();
    const [newest] = await listSnapshots(ports.files);
    await writeTextFile(ports.files, getSnapshotFile(newest), "not a database".repeat(100));
    await damageDatabase();

    expect(await findLastGoodSnapshot(services)).toEqual(snapshot);
  });

  test("is replaced by an empty one if there is no snapshot", async () => {
    await damageDatabase();
    await recoverDatabase(services, null);

    expect((await readState(services)).tasks).toEqual([]);
  });

  test("stays locked if the lock was switched on after the snapshot", async () => {
    await services.database.write((transaction) =>
      updateSettings(transaction, { diaryLock: true }),
    );
    await damageDatabase();
    await recoverDatabase(services, snapshot);

    expect((await services.database.read(selectSettings)).diaryLock).toBe(true);
  });

  test("counts as locked if the settings mirror is lost too", async () => {
    await damageDatabase();
    ports.files.bytesByPath.delete("state/settings.json");
    await recoverDatabase(services, snapshot);

    expect((await services.database.read(selectSettings)).diaryLock).toBe(true);
  });
});

describe("after the app is killed with the damaged database set aside", () => {
  beforeEach(async () => {
    await damageDatabase();
    await setDatabaseAside(ports, services.database);
    services = createServices(ports);
  });

  test("it does not start empty", async () => {
    await expect(services.startApp()).rejects.toThrow(UnfinishedRecoveryError);
  });

  test("it starts with the snapshot's data once recovery has finished", async () => {
    await recoverDatabase(services, await findLastGoodSnapshot(services));
    await services.startApp();

    expect(await readState(services)).toEqual(snapshotState);
  });

  test("it starts empty if the user chooses to", async () => {
    await recoverDatabase(services, null);

    await expect(services.startApp()).resolves.toBeUndefined();
  });
});

test("recovery leaves a database that opens after all unchanged", async () => {
  await addTask(services);
  const expectedState = await readState(services);
  await recoverDatabase(services, snapshot);

  expect(await readState(services)).toEqual(expectedState);
});

test("a snapshot can be restored over a database that opens but has a damaged table", async () => {
  const [[rootPage]] = ports.databaseFile.runQuery(
    "select rootpage from sqlite_schema where name = 'notes'",
  );
  await damageDatabase((rootPage - 1) * PAGE_SIZE, rootPage * PAGE_SIZE);
  await restoreSnapshot(services, snapshot, CONFIRMED);

  expect(await readState(services)).toEqual(snapshotState);
});

test.each([
  new Error("database is locked"),
  new Error("disk I/O error"),
  new Error("unable to open database file"),
  new Error("params: file is not a database", { cause: new Error("database or disk is full") }),
])("%p is not corruption", (error) => {
  expect(isCorruptionError(error)).toBe(false);
});

test("a database from a newer version is left untouched", async () => {
  ports.databaseFile.runQuery(`PRAGMA user_version = ${MIGRATION_SCRIPTS.length + 1}`);
  const bytes = Buffer.from(ports.databaseFile.readBytes());

  await expect(createServices(ports).startApp()).rejects.toThrow(NewerDatabaseError);
  expect(bytes.equals(ports.databaseFile.readBytes())).toBe(true);
});

test("a snapshot is taken before a migration", async () => {
  const bytes = ports.databaseFile.readBytes();
  await openConnection(ports, [...MIGRATION_SCRIPTS, "delete from subtasks"]);

  expect((await readSnapshotBytes("migration")).equals(bytes)).toBe(true);
});

test("a snapshot is restored although a row refers to one in a later batch", async () => {
  const dataset = createSampleDataset();
  const detached = dataset.events.find((event) => event.seriesId);
  const earlierEvents = range(INSERT_BATCH_SIZE).map(() => ({ ...detached, id: createTestId() }));
  dataset.events.unshift(...earlierEvents);
  const seeded = await createSeededServices({ dataset });
  const snapshot = await createSnapshot(seeded.ports, seeded.database.read, "daily");

  await restoreSnapshot(seeded, snapshot, CONFIRMED);

  expect(JSON.parse(await exportText(seeded)).events).toHaveLength(dataset.events.length);
});
