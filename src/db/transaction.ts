import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection } from "@/ports/sqlite";

export type Reader = Pick<SqliteRemoteDatabase, "select" | "selectDistinct" | "values">;
export type Transaction = Reader & Pick<SqliteRemoteDatabase, "insert" | "update" | "delete">;

export function createQueryBuilder(connection: SqlConnection): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.query(sql, parameters);
      // For "get", Drizzle expects the first row itself, or undefined.
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: "snake_case" },
  );
}

/** Returns a view of `builder` that calls `onWrite` with each table it writes to. */
export function trackWrites(
  builder: SqliteRemoteDatabase,
  onWrite: (table: SQLiteTable) => void,
): Transaction {
  function trackTable<Table extends SQLiteTable>(table: Table): Table {
    onWrite(table);
    return table;
  }
  return {
    select: builder.select.bind(builder),
    selectDistinct: builder.selectDistinct.bind(builder),
    values: builder.values.bind(builder),
    insert: (table) => builder.insert(trackTable(table)),
    update: (table) => builder.update(trackTable(table)),
    delete: (table) => builder.delete(trackTable(table)),
  };
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  job: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("BEGIN IMMEDIATE");
  try {
    const result = await job();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has rolled back already and ROLLBACK fails.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
