import type { SqlConnection } from "@/ports/sqlite";

import generated from "./migrations/migrations";
import { runInTransaction } from "./transaction";

export const MIGRATION_SCRIPTS: string[] = Object.values(generated.migrations);

export class NewerDatabaseError extends Error {
  override name = "NewerDatabaseError";
}

/** The number of migrations applied. 0 is a new database. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const rows = await connection.query("PRAGMA user_version", []);
  return Number(rows[0]?.[0]);
}

type MigrationOptions = {
  scripts?: string[];
  /** Writes initial rows, in the migration's transaction. */
  seedRows?(): Promise<void>;
};

/** Applies the pending `scripts` in one transaction. Foreign key enforcement must be off. */
export async function migrateSchema(
  connection: SqlConnection,
  fromVersion: number,
  { scripts = MIGRATION_SCRIPTS, seedRows }: MigrationOptions = {},
): Promise<void> {
  if (fromVersion >= scripts.length) return;

  await runInTransaction(connection, async () => {
    for (const script of scripts.slice(fromVersion)) await connection.execute(script);
    await seedRows?.();
    const violations = await connection.query("PRAGMA foreign_key_check", []);
    if (violations.length > 0) {
      throw new Error(`Migration left ${violations.length} foreign key violations.`);
    }
    await connection.execute(`PRAGMA user_version = ${scripts.length}`);
  });
}
