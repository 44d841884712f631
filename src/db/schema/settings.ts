import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Settings } from "@/lib/settings/settings";

import { checkOneOf } from "./constraints";

export const SINGLETON_ID = 1;

export const settings = sqliteTable(
  "settings",
  {
    id: integer().primaryKey(),
    theme: text().$type<Settings["theme"]>().notNull(),
    mode: text().$type<Settings["mode"]>().notNull(),
    diaryLock: integer({ mode: "boolean" }).notNull(),
    crashReports: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [checkOneOf("settings_singleton", table.id, [SINGLETON_ID])],
);

/** State of this installation, which the user does not edit. */
export const deviceState = sqliteTable(
  "device_state",
  {
    id: integer().primaryKey(),
    /** The zone that repeating tasks' `dueAt` values were computed in. */
    timeZone: text(),
    lastExportAt: integer(),
    diaryLockOffered: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [checkOneOf("device_state_singleton", table.id, [SINGLETON_ID])],
);
