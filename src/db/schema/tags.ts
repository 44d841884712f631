import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { checkLength } from "./constraints";

export const labels = sqliteTable(
  "labels",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    nameKey: text().notNull().unique("labels_name_key"),
    colour: text().notNull(),
  },
  (table) => [checkLength("labels_name", table.name, 1, 30)],
);

export const members = sqliteTable(
  "members",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    colour: text().notNull(),
  },
  (table) => [checkLength("members_name", table.name, 1, 40)],
);

export const categories = sqliteTable(
  "categories",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    nameKey: text().notNull().unique("categories_name_key"),
  },
  (table) => [checkLength("categories_name", table.name, 1, 30)],
);
