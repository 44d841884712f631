import { uniq } from "es-toolkit";

import {
  type CollectionName,
  createEmptyDataset,
  type Dataset,
  RECORD_SCHEMAS,
} from "../dataset/dataset";
import type { TimeContext } from "../date/time-context";
import type { JobControl } from "../jobs/job";
import { toPlainText } from "../rich-text/document";
import type { Tag, TagKind } from "../tags/tag";

import type { SourceFile } from "./files/source-file";
import type { ReadResult } from "./formats";
import type { ImportedItem, ReadItem } from "./imported-item";
import { mapWithProgress } from "./map-with-progress";
import { fitTitle } from "./records/fit-text";
import { buildItemRecords } from "./records/item-records";
import { createTagResolver } from "./records/tag-resolver";
import type { ImportWarning, WarningCode } from "./warnings";

const MAX_WARNING_TITLE_LENGTH = 60;

/** Everything that an import would add. Making one changes nothing. */
export type ImportPlan = {
  sourceName: string;
  /** Without images, which stay in the picked file until the import is committed. */
  dataset: Dataset;
  images: { ownerId: string; ownerTitle: string; file: SourceFile }[];
  customMoodByEntryId: Map<string, string>;
  /** A changed occurrence belongs to its series, and a note of overflowing text to its item. */
  ownerIdByItemId: Record<string, string>;
  warnings: ImportWarning[];
  /** The number of the file's items that the app already has. */
  duplicateCount: number;
};

type PlanOptions = {
  existingIds: string[];
  existingTags: Record<TagKind, Tag[]>;
  timeContext: TimeContext;
  createId(): string;
};

function listCollections(records: Partial<Dataset>) {
  return Object.entries(records) as [CollectionName, unknown[]][];
}

function areRecordsValid(records: Partial<Dataset>): boolean {
  return listCollections(records).every(([name, collection]) =>
    collection.every((record) => RECORD_SCHEMAS[name].safeParse(record).success),
  );
}

function describeItem(item: ReadItem): string {
  const text = item.title.trim() || (item.type === "note" ? toPlainText(item.body) : "");
  return fitTitle(text, { maxLength: MAX_WARNING_TITLE_LENGTH }).title;
}

function addWarnings(plan: ImportPlan, item: ReadItem, codes: WarningCode[]) {
  for (const code of uniq(codes)) plan.warnings.push({ code, title: describeItem(item) });
}

function addRecords(plan: ImportPlan, item: ImportedItem, records: Partial<Dataset>) {
  for (const [name, collection] of listCollections(records)) {
    const target: unknown[] = plan.dataset[name];
    for (const record of collection) target.push(record);
  }
  const ownerId = (item.type === "event" && item.seriesId) || item.id;
  for (const { id } of [item, ...(records.notes ?? [])]) {
    if (id !== ownerId) plan.ownerIdByItemId[id] = ownerId;
  }
  for (const file of "images" in item ? item.images : []) {
    plan.images.push({ ownerId: item.id, ownerTitle: describeItem(item), file });
  }
  if (item.type === "diary" && item.customMood)
    plan.customMoodByEntryId.set(item.id, item.customMood);
}

/** Turns a reader's items into validated records, leaving out those that the app already has. */
export async function createImportPlan(
  { sourceName, items }: ReadResult,
  { existingIds, existingTags, timeContext, createId }: PlanOptions,
  control: JobControl,
): Promise<ImportPlan> {
  const dataset = createEmptyDataset();
  const plan: ImportPlan = {
    sourceName,
    dataset,
    images: [],
    customMoodByEntryId: new Map(),
    ownerIdByItemId: {},
    warnings: [],
    duplicateCount: 0,
  };
  const { resolveTag, newTags } = createTagResolver(existingTags, createId);
  const knownIds = new Set(existingIds);

  await mapWithProgress(items, control, (item) => {
    if (item.type === "skipped") return addWarnings(plan, item, item.warnings);
    if (knownIds.has(item.id)) {
      plan.duplicateCount += 1;
      return;
    }
    const { records, warnings } = buildItemRecords(item, { timeContext, createId, resolveTag });
    if (!areRecordsValid(records)) return addWarnings(plan, item, ["unreadableItem"]);
    knownIds.add(item.id);
    addRecords(plan, item, records);
    addWarnings(plan, item, [...item.warnings, ...warnings]);
  });

  for (const event of dataset.events) {
    if (event.seriesId && !knownIds.has(event.seriesId)) event.seriesId = null;
  }
  dataset.labels = newTags.label;
  dataset.members = newTags.member;
  dataset.categories = newTags.category;
  return plan;
}
