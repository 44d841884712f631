/** The kinds of record that have a screen of their own and can be deleted and restored. */
export const ITEM_TYPES = ["task", "event", "goal", "habit", "note", "diary"] as const;

export type ItemType = (typeof ITEM_TYPES)[number];
export type ItemRef = { type: ItemType; id: string };

export const DELETED_ITEM_RETENTION_DAYS = 30;

const ROUTE_SEGMENTS = {
  task: "task",
  event: "event",
  goal: "goal",
  habit: "habit",
  note: "note",
  diary: "entry",
} as const;

export function getItemPath({ type, id }: ItemRef) {
  return `/${ROUTE_SEGMENTS[type]}/${id}` as const;
}
