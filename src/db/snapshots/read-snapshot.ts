import { t } from "@lingui/core/macro";

import type { Snapshot } from "@/lib/backup/snapshot";
import { ignoreCorruption } from "@/lib/errors/corruption";
import { InputError } from "@/lib/validation/input-error";
import type { Ports } from "@/ports";
import type { SqlConnection } from "@/ports/sqlite";

import { MIGRATION_SCRIPTS, migrateSchema, readSchemaVersion } from "../migrate";
import { createQueryBuilder, type Reader } from "../transaction";

import { getSnapshotFile } from "./snapshot-store";

function createDamageError() {
  return new InputError({ snapshot: t`This snapshot is damaged and can't be restored.` });
}

async function isIntact(connection: SqlConnection): Promise<boolean> {
  const rows = await connection.query("PRAGMA quick_check(1)", []).catch(ignoreCorruption);
  // SQLite takes an empty file for a valid new database.
  return rows?.[0]?.[0] === "ok" && (await readSchemaVersion(connection)) > 0;
}

/**
 * Runs `job` on a verified copy of `snapshot`, migrated to the current schema. Throws an
 * `InputError` if the snapshot is damaged or from a newer version.
 */
export async function readSnapshot<Result>(
  { databaseFile, files }: Ports,
  snapshot: Snapshot,
  job: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  const file = getSnapshotFile(snapshot);
  if (!(await files.open(file))) throw createDamageError();

  const connection = await databaseFile.openCopy(file);
  try {
    if (!(await isIntact(connection))) throw createDamageError();
    const version = await readSchemaVersion(connection);
    if (version > MIGRATION_SCRIPTS.length) {
      throw new InputError({
        snapshot: t`This snapshot is from a newer version of the app. Update the app to restore it.`,
      });
    }
    await migrateSchema(connection, version);
    return await job(createQueryBuilder(connection));
  } finally {
    await connection.close();
  }
}
