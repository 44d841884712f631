import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { NOTE_COLOURS } from "@/theme/palette";

import { checkLength, checkOneOf, createSparseIndex } from "./constraints";
import { categories } from "./tags";

export const notes = sqliteTable(
  "notes",
  {
    id: text().primaryKey(),
    title: text().notNull(),
    colour: text({ enum: NOTE_COLOURS }).notNull(),
    categoryId: text().references(() => categories.id, { onDelete: "set null" }),
    pinned: integer({ mode: "boolean" }).notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    deletedAt: integer(),
    previewMarkdown: text().notNull(),
    searchText: text().notNull(),
    bodyText: text().notNull(),
    bodyHtml: text().notNull(),
  },
  (table) => {
    const isLive = sql`${table.deletedAt} is null`;
    return [
      checkLength("notes_title", table.title, 0, 200),
      checkOneOf("notes_colour", table.colour, NOTE_COLOURS),
      index("notes_by_update")
        .on(table.pinned, table.updatedAt, table.colour, table.categoryId)
        .where(isLive),
      index("notes_by_creation")
        .on(table.pinned, table.createdAt, table.colour, table.categoryId)
        .where(isLive),
      createSparseIndex("notes_by_deletion", table.deletedAt),
    ];
  },
);
