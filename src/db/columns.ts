import { getTableColumns, type Table } from "drizzle-orm";
import { pick } from "es-toolkit";

export function pickColumns<Source extends Table, Key extends keyof Source["_"]["columns"]>(
  table: Source,
  keys: Key[],
): NoInfer<Pick<Source["_"]["columns"], Key>> {
  return pick(getTableColumns(table), keys);
}
