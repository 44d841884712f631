import { eq, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable, SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core";

import type { Transaction } from "./transaction";

/**
 * Gives each of `rows` its own values for the columns in `keys`, in one statement. Values bypass the
 * columns' own mapping: an object is written as JSON text.
 */
export async function updateRows<
  Table extends SQLiteTable & { id: SQLiteColumn },
  Key extends keyof Table["$inferSelect"],
>(
  transaction: Transaction,
  table: Table,
  keys: readonly Key[],
  rows: (Pick<Table["$inferSelect"], Key> & { id: string })[],
): Promise<void> {
  const values = rows.map((row) => [row.id, ...keys.map((key) => row[key])]);
  const selectValue = (index: number) => sql.raw(`change.value ->> ${index}`);
  const assignments = keys.map((key, index) => [key, selectValue(index + 1)]);
  await transaction
    .update(table)
    .set(Object.fromEntries(assignments) as SQLiteUpdateSetSource<Table>)
    .from(sql`json_each(${JSON.stringify(values)}) as change`)
    .where(eq(table.id, selectValue(0)));
}
