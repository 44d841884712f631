import { sql } from "drizzle-orm";
import {
  type AnySQLiteColumn,
  check,
  customType,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import { PRIORITIES, type Priority } from "@/lib/tasks/priority";

import { checkCalendarDate, checkLength, checkOneOf, createSparseIndex } from "./constraints";
import { goals } from "./goals";
import { labels, members } from "./tags";

const priorityColumn = customType<{ data: Priority; driverData: number }>({
  dataType: () => "integer",
  toDriver: (priority) => PRIORITIES.indexOf(priority),
  fromDriver: (rank) => PRIORITIES[rank] ?? "none",
});

export const tasks = sqliteTable(
  "tasks",
  {
    id: text().primaryKey(),
    title: text().notNull(),
    priority: priorityColumn().notNull(),
    dueAt: integer(),
    dueDate: text(),
    isChecklist: integer({ mode: "boolean" }).notNull(),
    assigneeId: text().references(() => members.id, { onDelete: "set null" }),
    goalId: text().references(() => goals.id, { onDelete: "set null" }),
    previousTaskId: text().references((): AnySQLiteColumn => tasks.id, { onDelete: "set null" }),
    completedAt: integer(),
    sortOrder: integer().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    deletedAt: integer(),
    // Long text comes last, so that reading the other columns skips its overflow pages.
    searchText: text().notNull(),
    notes: text().notNull(),
  },
  (table) => {
    const isOpen = sql`${table.completedAt} is null and ${table.deletedAt} is null`;
    const priorityDescending = sql`${table.priority} desc`;
    const newestFirst = sql`${table.sortOrder} desc`;
    return [
      checkLength("tasks_title", table.title, 1, 200),
      checkOneOf("tasks_priority", table.priority, [...PRIORITIES.keys()]),
      checkCalendarDate("tasks_due_date", table.dueDate),
      check("tasks_one_due", sql`${table.dueAt} is null or ${table.dueDate} is null`),
      index("tasks_open_by_due")
        .on(table.dueDate, table.dueAt, priorityDescending, newestFirst)
        .where(isOpen),
      index("tasks_open_by_priority")
        .on(priorityDescending, table.dueDate, table.dueAt, newestFirst)
        .where(isOpen),
      index("tasks_by_completion")
        .on(table.completedAt, table.sortOrder)
        .where(sql`${table.completedAt} is not null and ${table.deletedAt} is null`),
      index("tasks_completed_by_due")
        .on(table.dueDate, table.dueAt)
        .where(sql`${table.completedAt} is not null and ${table.deletedAt} is null`),
      index("tasks_by_sort_order").on(table.sortOrder),
      createSparseIndex("tasks_by_assignee", table.assigneeId),
      createSparseIndex("tasks_by_goal", table.goalId),
      createSparseIndex("tasks_by_previous_task", table.previousTaskId),
      createSparseIndex("tasks_by_deletion", table.deletedAt),
    ];
  },
);

export const subtasks = sqliteTable(
  "subtasks",
  {
    id: text().primaryKey(),
    taskId: text()
      .notNull()
      .references(() => tasks.id, { onDelete: "cascade" }),
    title: text().notNull(),
    done: integer({ mode: "boolean" }).notNull(),
    assigneeId: text().references(() => members.id, { onDelete: "set null" }),
    sortOrder: integer().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    checkLength("subtasks_title", table.title, 1, 200),
    index("subtasks_by_task").on(table.taskId, table.sortOrder, table.done),
    createSparseIndex("subtasks_by_assignee", table.assigneeId),
  ],
);

export const taskLabels = sqliteTable(
  "task_labels",
  {
    taskId: text()
      .notNull()
      .references(() => tasks.id, { onDelete: "cascade" }),
    labelId: text()
      .notNull()
      .references(() => labels.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.labelId] }),
    index("task_labels_by_label").on(table.labelId),
  ],
);
