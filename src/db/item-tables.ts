import type { ItemType } from "@/lib/items/item";

import { diaryEntries } from "./schema/diary";
import { events } from "./schema/events";
import { goals } from "./schema/goals";
import { habits } from "./schema/habits";
import { notes } from "./schema/notes";
import { tasks } from "./schema/tasks";

export function getImageOwnerTable(type: "note" | "diary") {
  return type === "note" ? notes : diaryEntries;
}

/** For code that needs only `id` and `deletedAt`, the columns that all of these tables share. */
export function getItemTable(type: ItemType) {
  return {
    task: tasks,
    event: events,
    goal: goals,
    habit: habits,
    note: notes,
    diary: diaryEntries,
  }[type];
}
