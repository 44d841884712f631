import type { Ports } from "@/ports";
import type { SqlConnection } from "@/ports/sqlite";

import { migrateSchema, MIGRATION_SCRIPTS, NewerDatabaseError, readSchemaVersion } from "./migrate";
import { readSettingsMirror } from "./settings-mirror";
import { runAfterSnapshot } from "./snapshots/snapshot-store";
import { createQueryBuilder } from "./transaction";
import { updateSettings } from "./writes/settings";

async function prepareSchema(ports: Ports, connection: SqlConnection, scripts: string[]) {
  const builder = createQueryBuilder(connection);
  const version = await readSchemaVersion(connection);

  // A new database that replaces a lost one keeps its settings, so the diary stays locked.
  async function seedRows() {
    const settings = await readSettingsMirror(ports.files);
    if (settings) await updateSettings(builder, settings);
  }

  if (version === 0) {
    await migrateSchema(connection, version, { scripts, seedRows });
  } else if (version < scripts.length) {
    const runMigration = () => migrateSchema(connection, version, { scripts });
    await runAfterSnapshot(ports, (job) => job(builder), "migration", runMigration);
  } else if (version > scripts.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds ${scripts.length}.`);
  }
}

export async function openConnection(
  ports: Ports,
  scripts = MIGRATION_SCRIPTS,
): Promise<SqlConnection> {
  const connection = await ports.databaseFile.open();
  try {
    // Large pages hold several notes each, so a search reads fewer. With foreign keys on, a
    // migration that rebuilds a table would cascade-delete its children.
    await connection.execute(
      "PRAGMA busy_timeout = 5000; PRAGMA page_size = 16384; PRAGMA foreign_keys = OFF",
    );
    await prepareSchema(ports, connection, scripts);
    await connection.execute(
      "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON",
    );
    return connection;
  } catch (error) {
    // A failure to close would replace the error that says whether the file is damaged.
    await connection.close().catch(() => undefined);
    throw error;
  }
}
