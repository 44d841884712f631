import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import type { ReminderUndoState } from "@/lib/reminders/reminder";
import type { RepeatRule } from "@/lib/repeat/rule";
import { REMINDER_TARGET_TYPES } from "@/ports/reminder-scheduler";

import { checkOneOf, createSparseIndex } from "./constraints";

export const reminders = sqliteTable(
  "reminders",
  {
    id: text().primaryKey(),
    targetType: text({ enum: REMINDER_TARGET_TYPES }).notNull(),
    targetId: text().notNull(),
    fireAt: integer(),
    offsetMinutes: integer(),
    rule: text({ mode: "json" }).$type<RepeatRule>(),
    enabled: integer({ mode: "boolean" }).notNull(),
    silentThrough: text(),
    /** One state for each recent completion of the series, newest first. */
    undoStates: text({ mode: "json" }).$type<ReminderUndoState[]>(),
    snoozedUntil: integer(),
    /** The occurrence that the snoozed firing belongs to. */
    snoozedDate: text(),
    osNotificationId: text(),
  },
  (table) => [
    checkOneOf("reminders_target_type", table.targetType, REMINDER_TARGET_TYPES),
    check(
      "reminders_one_timing",
      sql`(${table.fireAt} is not null) + (${table.offsetMinutes} is not null) + (${table.rule} is not null) = 1`,
    ),
    index("reminders_by_target").on(table.targetId),
    uniqueIndex("reminders_one_rule_per_target")
      .on(table.targetId)
      .where(sql`${table.rule} is not null`),
    createSparseIndex("reminders_by_snooze", table.snoozedUntil),
    createSparseIndex("reminders_by_notification", table.osNotificationId),
  ],
);
