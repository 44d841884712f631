import { getTableName, type Table } from "drizzle-orm";

export const DATA_KINDS = [
  "task",
  "label",
  "member",
  "goal",
  "event",
  "habit",
  "diary",
  "note",
  "category",
  "image",
  "reminder",
  "settings",
] as const;

export type DataKind = (typeof DATA_KINDS)[number];

const KIND_BY_TABLE_NAME: Record<string, DataKind> = {
  tasks: "task",
  subtasks: "task",
  task_labels: "task",
  labels: "label",
  members: "member",
  goals: "goal",
  events: "event",
  habits: "habit",
  habit_checks: "habit",
  diary_entries: "diary",
  notes: "note",
  categories: "category",
  images: "image",
  reminders: "reminder",
  settings: "settings",
  device_state: "settings",
};

export function getDataKind(table: Table): DataKind {
  const tableName = getTableName(table);
  const kind = KIND_BY_TABLE_NAME[tableName];
  if (!kind) throw new Error(`KIND_BY_TABLE_NAME has no entry for table "${tableName}".`);
  return kind;
}
