import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Habit } from "@/lib/habits/habit";

import { checkCalendarDate, checkLength } from "./constraints";

export const habits = sqliteTable(
  "habits",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    weekdays: text({ mode: "json" }).$type<number[]>().notNull(),
    pastSchedules: text({ mode: "json" }).$type<Habit["pastSchedules"]>().notNull(),
    archived: integer({ mode: "boolean" }).notNull(),
    createdAt: integer().notNull(),
    deletedAt: integer(),
    searchText: text().notNull(),
  },
  (table) => [checkLength("habits_name", table.name, 1, 60)],
);

export const habitChecks = sqliteTable(
  "habit_checks",
  {
    habitId: text()
      .notNull()
      .references(() => habits.id, { onDelete: "cascade" }),
    date: text().notNull(),
    skipped: integer({ mode: "boolean" }).notNull(),
    // The streak as of `date`, so that the current streak is read from one row.
    streak: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.habitId, table.date] }),
    checkCalendarDate("habit_checks_date", table.date),
    index("habit_checks_by_date").on(table.date),
  ],
);
