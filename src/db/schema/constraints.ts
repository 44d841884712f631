import { sql } from "drizzle-orm";
import { type AnySQLiteColumn, check, index } from "drizzle-orm/sqlite-core";

export function checkLength(name: string, column: AnySQLiteColumn, min: number, max: number) {
  return check(name, sql`length(${column}) between ${min} and ${max}`.inlineParams());
}

export function checkOneOf(
  name: string,
  column: AnySQLiteColumn,
  values: readonly (string | number)[],
) {
  return check(name, sql`${column} in ${values}`.inlineParams());
}

/** The modifier makes SQLite normalise an impossible date, which then differs from the value. */
export function checkCalendarDate(name: string, column: AnySQLiteColumn) {
  return check(name, sql`${column} is date(${column}, '+0 days')`);
}

/** An index that leaves out the rows where `column` is null. */
export function createSparseIndex(name: string, column: AnySQLiteColumn) {
  return index(name)
    .on(column)
    .where(sql`${column} is not null`);
}
