import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { restoreSnapshot } from "@/commands/backup/snapshots";
import { writeBytesFile } from "@/db/files";
import { MIGRATION_SCRIPTS } from "@/db/migrate";
import { getSnapshotFile } from "@/db/snapshots/snapshot-store";
import { EXPORT_VERSION } from "@/lib/backup/format";

import { CONFIRMED, exportText, importText } from "../support/backup";
import { createTestServices } from "../support/test-services";

// Released versions wrote these files. Add a new one for each version, and never change one.
const FIXTURE_DIRECTORY = join(__dirname, "../fixtures");
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY);

function readFixture(name) {
  return readFileSync(join(FIXTURE_DIRECTORY, name));
}

/** Every fixture holds at least the data of the first export. A database has no image bytes. */
async function expectOriginalData(services) {
  const ignoredKeys = ["version", "osNotificationId", "data"];
  const expected = JSON.parse(readFixture("export-v1.json"), (key, value) =>
    ignoredKeys.includes(key) ? undefined : value,
  );
  expect(JSON.parse(await exportText(services))).toMatchObject(expected);
}

test("the current export format and database schema each have a fixture", () => {
  expect(FIXTURE_NAMES).toEqual(
    expect.arrayContaining([
      `export-v${EXPORT_VERSION}.json`,
      `database-v${MIGRATION_SCRIPTS.length}.db`,
    ]),
  );
});

test.each(FIXTURE_NAMES.filter((name) => name.startsWith("export-")))(
  "%s imports",
  async (name) => {
    const services = createTestServices();
    await importText(services, readFixture(name));

    await expectOriginalData(services);
  },
);

describe.each(FIXTURE_NAMES.filter((name) => name.startsWith("database-")))("%s", (name) => {
  test("opens", async () => {
    const services = createTestServices();
    await services.ports.databaseFile.writeBytes(readFixture(name));

    await expectOriginalData(services);
  });

  test("is restored as a snapshot", async () => {
    const services = createTestServices();
    const snapshot = { sequence: 1, reason: "daily", createdAt: 0 };
    await writeBytesFile(services.ports.files, getSnapshotFile(snapshot), readFixture(name));
    await restoreSnapshot(services, snapshot, CONFIRMED);

    await expectOriginalData(services);
  });
});
