import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { checkCalendarDate, checkLength, createSparseIndex } from "./constraints";

export const goals = sqliteTable(
  "goals",
  {
    id: text().primaryKey(),
    title: text().notNull(),
    targetDate: text(),
    createdAt: integer().notNull(),
    deletedAt: integer(),
    searchText: text().notNull(),
  },
  (table) => [
    checkLength("goals_title", table.title, 1, 200),
    checkCalendarDate("goals_target_date", table.targetDate),
    createSparseIndex("goals_by_target_date", table.targetDate),
  ],
);
