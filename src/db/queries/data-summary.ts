import { count, isNull, or, type SQL, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { DataSummary } from "@/lib/backup/data-summary";
import type { ItemType } from "@/lib/items/item";

import { DATA_TABLES } from "../data-tables";
import { getItemTable } from "../item-tables";
import { images } from "../schema/images";
import type { Reader } from "../transaction";

export async function countRows(reader: Reader, tables: SQLiteTable[], where?: SQL) {
  let total = 0;
  for (const table of tables) {
    const row = await reader.select({ rowCount: count() }).from(table).where(where).get();
    total += row?.rowCount ?? 0;
  }
  return total;
}

export async function hasData(reader: Reader): Promise<boolean> {
  const conditions = DATA_TABLES.map((table) => sql`exists (select 1 from ${table})`);
  return (await reader.values(sql`select 1 where ${or(...conditions)}`)).length > 0;
}

export async function selectDataSummary(reader: Reader): Promise<DataSummary> {
  function countLiveItems(type: ItemType) {
    const table = getItemTable(type);
    return countRows(reader, [table], isNull(table.deletedAt));
  }
  return {
    task: await countLiveItems("task"),
    event: await countLiveItems("event"),
    goal: await countLiveItems("goal"),
    habit: await countLiveItems("habit"),
    note: await countLiveItems("note"),
    diary: await countLiveItems("diary"),
    image: await countRows(reader, [images]),
  };
}

/** Includes the images of deleted notes and entries. */
export async function selectImageFileNames(reader: Reader): Promise<string[]> {
  const rows = await reader.select({ fileName: images.fileName }).from(images);
  return rows.map((row) => row.fileName);
}
