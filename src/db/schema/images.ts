import { sql } from "drizzle-orm";
import { check, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { createSparseIndex } from "./constraints";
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
    createSparseIndex("images_by_note", table.noteId),
    createSparseIndex("images_by_entry", table.entryId),
  ],
);
