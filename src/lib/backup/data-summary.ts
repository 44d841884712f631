import type { Dataset } from "../dataset/dataset";
import type { Instant } from "../date/time-zone";
import type { ItemType } from "../items/item";

/** How many there are of each, not counting deleted items. */
export type DataSummary = Record<ItemType | "image", number>;

/** `current` is null if the database is too damaged to count. */
export type DataComparison = { current: DataSummary | null; incoming: DataSummary };

function countLiveItems(items: { deletedAt: Instant | null }[]): number {
  return items.filter((item) => item.deletedAt === null).length;
}

export function summarizeDataset(dataset: Dataset): DataSummary {
  return {
    task: countLiveItems(dataset.tasks),
    event: countLiveItems(dataset.events),
    goal: countLiveItems(dataset.goals),
    habit: countLiveItems(dataset.habits),
    note: countLiveItems(dataset.notes),
    diary: countLiveItems(dataset.diaryEntries),
    image: dataset.images.length,
  };
}
