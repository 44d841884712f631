import { recoverDatabase } from "@/commands/backup/recovery";
import { runMaintenance } from "@/commands/maintenance";
import { MIGRATION_SCRIPTS } from "@/db/migrate";
import { openConnection } from "@/db/open-connection";
import { listSnapshots } from "@/db/snapshots/snapshot-store";
import { createServices } from "@/services";

import { createSeededServices, readState } from "../support/backup";
import { createTestPorts } from "../support/test-services";

import { runWithFailure } from "./inject-failure";

const LATER_SCRIPTS = [
  ...MIGRATION_SCRIPTS,
  "alter table tasks add column former_title text",
  "update tasks set former_title = title, title = 'Migrated'",
];

function dumpVersionedTables({ databaseFile }) {
  return [databaseFile.runQuery("PRAGMA user_version"), databaseFile.dumpTables()];
}

test.each([
  ["a new database", async () => createTestPorts()],
  ["a database with data", async () => (await createSeededServices()).ports],
])(
  "a failure at any step of migrating %s leaves it wholly before or wholly after",
  async (_description, createPorts) => {
    const referencePorts = await createPorts();
    await referencePorts.databaseFile.open();
    const stateBefore = dumpVersionedTables(referencePorts);
    await openConnection(referencePorts, LATER_SCRIPTS);
    const stateAfter = dumpVersionedTables(referencePorts);

    for (let step = 1; ; step += 1) {
      const ports = await createPorts();
      const { wasInjected } = await runWithFailure(ports, step, () =>
        openConnection(ports, LATER_SCRIPTS),
      );
      if (!wasInjected) break;
      expect([stateBefore, stateAfter]).toContainEqual(dumpVersionedTables(ports));
    }
  },
);

test("after a failure at any step of recovery, another attempt restores the snapshot", async () => {
  const seededServices = await createSeededServices({ settings: { diaryLock: true } });
  const { ports } = seededServices;
  await runMaintenance(seededServices);
  const [snapshot] = await listSnapshots(ports.files);
  const expectedState = await readState(seededServices);

  for (let step = 1; ; step += 1) {
    await ports.databaseFile.writeBytes(Buffer.alloc(4096, "damaged"));
    const services = createServices(ports);
    const runRecovery = () => recoverDatabase(services, snapshot);
    const { wasInjected } = await runWithFailure(ports, step, runRecovery);
    await runRecovery();

    expect(await readState(services)).toEqual(expectedState);
    if (!wasInjected) break;
  }
});
