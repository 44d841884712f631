import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { diaryEntries } from "./diary";
import { notes } from "./notes";

export const images = sqliteTable(
  "images",
  {
    id: text().primaryKey(),
    noteId: text().references(() => notes.id, { onDelete: "cascade" }),
    entryId: text().references(() => diaryEntries.id, { onDelete: "cascade" }),
    sortOrder: integer().notNull(),
    fileName: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    check("images_one_owner", sql`(${table.noteId} is null) <> (${table.entryId} is null)`),
    index("images_by_note").on(table.noteId, table.sortOrder),
    index("images_by_entry").on(table.entryId, table.sortOrder),
  ],
);
