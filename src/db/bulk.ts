import { getTableColumns, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { chunk } from "es-toolkit";

import type { Transaction } from "./transaction";

// A list is bound as one JSON parameter. That avoids SQLite's parameter limit and is much
// faster than binding each value across the native bridge.

export const INSERT_BATCH_SIZE = 500;

/** Inserts any number of rows. An omitted column is null. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const selection = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(", "));

  for (const batch of chunk<Record<string, unknown>>(rows, INSERT_BATCH_SIZE)) {
    const values = batch.map((row) =>
      columns.map(([key, column]) => {
        const value = row[key] ?? null;
        return value === null ? null : column.mapToDriverValue(value);
      }),
    );
    await transaction
      .insert(table)
      .select(sql`select ${selection} from json_each(${JSON.stringify(values)})`);
  }
}

/** Call it before inserting rows that can refer to a row of a later batch. It lasts until the commit. */
export async function deferForeignKeys(transaction: Transaction): Promise<void> {
  await transaction.values(sql`PRAGMA defer_foreign_keys = ON`);
}

export function isInList(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
