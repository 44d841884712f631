import { sql } from "drizzle-orm";
import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import type { CalendarDate } from "@/lib/date/calendar-date";
import type { EventSpan } from "@/lib/events/event";
import type { RepeatRule } from "@/lib/repeat/rule";

import { checkLength, createSparseIndex } from "./constraints";

export const events = sqliteTable(
  "events",
  {
    id: text().primaryKey(),
    title: text().notNull(),
    colour: text().notNull(),
    span: text({ mode: "json" }).$type<EventSpan>().notNull(),
    rule: text({ mode: "json" }).$type<RepeatRule>(),
    seriesId: text().references((): AnySQLiteColumn => events.id, { onDelete: "set null" }),
    originalDate: text(),
    groupId: text(),
    // Bounds on the dates that any occurrence touches in any time zone, for range queries.
    firstDate: text().notNull(),
    lastDate: text().notNull(),
    deletedAt: integer(),
    excludedDates: text({ mode: "json" }).$type<CalendarDate[]>().notNull(),
    searchText: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    checkLength("events_title", table.title, 1, 200),
    check(
      "events_span",
      sql`coalesce(${table.span} ->> 'endAt' >= ${table.span} ->> 'startAt', ${table.span} ->> 'endDate' >= ${table.span} ->> 'startDate', 0)`,
    ),
    index("events_by_dates")
      .on(table.lastDate, table.firstDate)
      .where(sql`${table.deletedAt} is null`),
    createSparseIndex("events_by_series", table.seriesId),
    createSparseIndex("events_by_group", table.groupId),
    createSparseIndex("events_by_deletion", table.deletedAt),
  ],
);
