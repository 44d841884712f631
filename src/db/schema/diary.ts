import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Mood } from "@/lib/diary/entry";

import { checkCalendarDate, checkOneOf, createSparseIndex } from "./constraints";

export const diaryEntries = sqliteTable(
  "diary_entries",
  {
    id: text().primaryKey(),
    date: text().notNull(),
    mood: integer().$type<Mood>(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    deletedAt: integer(),
    previewMarkdown: text().notNull(),
    searchText: text().notNull(),
    bodyText: text().notNull(),
    bodyHtml: text().notNull(),
  },
  (table) => [
    checkCalendarDate("diary_entries_date", table.date),
    checkOneOf("diary_entries_mood", table.mood, [1, 2, 3, 4, 5]),
    index("diary_entries_by_date")
      .on(table.date, table.createdAt, table.mood)
      .where(sql`${table.deletedAt} is null`),
    createSparseIndex("diary_entries_by_deletion", table.deletedAt),
  ],
);
