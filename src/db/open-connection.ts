import type { Ports } from "@/ports";
import type { SqlConnection } from "@/ports/sqlite";

import { migrateSchema, readSchemaVersion } from "./migrate";

export async function openConnection({ databaseFile }: Ports): Promise<SqlConnection> {
  const connection = await databaseFile.open();
  try {
    // With foreign keys on, a migration that rebuilds a table would cascade-delete its children.
    await connection.execute("PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = OFF");
    await migrateSchema(connection, await readSchemaVersion(connection));
    await connection.execute(
      "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON",
    );
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
