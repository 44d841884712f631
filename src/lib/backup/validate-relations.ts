import { t } from "@lingui/core/macro";
import { memoize } from "es-toolkit";

import { COLLECTION_NAMES, type CollectionName, type Dataset } from "../dataset/dataset";
import { DIARY_PROMPT_ID } from "../reminders/reminder";
import { getNameKey } from "../tags/tag";

import { createRecordError } from "./validate-record";

type IdentifiedName = Exclude<CollectionName, "habitChecks">;
type Reference = {
  [Name in CollectionName]: [
    name: Name,
    field: keyof Dataset[Name][number],
    target: IdentifiedName,
  ];
}[CollectionName];

const REFERENCES: Reference[] = [
  ["tasks", "labelIds", "labels"],
  ["tasks", "assigneeId", "members"],
  ["tasks", "goalId", "goals"],
  ["tasks", "previousTaskId", "tasks"],
  ["subtasks", "taskId", "tasks"],
  ["subtasks", "assigneeId", "members"],
  ["events", "seriesId", "events"],
  ["habitChecks", "habitId", "habits"],
  ["diaryEntries", "imageIds", "images"],
  ["notes", "categoryId", "categories"],
  ["notes", "imageIds", "images"],
];

const COLLECTION_BY_ITEM_TYPE = {
  task: "tasks",
  event: "events",
  goal: "goals",
  habit: "habits",
  note: "notes",
  diary: "diaryEntries",
} as const;
const ITEM_COLLECTIONS: CollectionName[] = Object.values(COLLECTION_BY_ITEM_TYPE);

/** Returns a function that throws `problem` when it is given a key for the second time. */
function createUniqueCheck(field: string, problem: string) {
  const keys = new Set<string>();
  return function assertUnique(name: CollectionName, index: number, key: string) {
    if (keys.has(key)) throw createRecordError(name, index, field, problem);
    keys.add(key);
  };
}

function assertUniqueIds(dataset: Dataset) {
  const problem = t`It is a duplicate of another item's id.`;
  // Reminders are looked up by `targetId` alone, so items of different types cannot share an id.
  const assertUniqueItem = createUniqueCheck("id", problem);
  for (const name of COLLECTION_NAMES) {
    if (name === "habitChecks") continue;
    const assertUnique = ITEM_COLLECTIONS.includes(name)
      ? assertUniqueItem
      : createUniqueCheck("id", problem);
    dataset[name].forEach(({ id }, index) => assertUnique(name, index, id));
  }
}

function assertUniqueValues(dataset: Dataset) {
  for (const name of ["labels", "categories"] as const) {
    const assertUniqueName = createUniqueCheck("name", t`It is a duplicate of another name.`);
    dataset[name].forEach((tag, index) => assertUniqueName(name, index, getNameKey(tag.name)));
  }

  const assertUniqueDay = createUniqueCheck("date", t`It is a duplicate of another check-in.`);
  dataset.habitChecks.forEach(({ habitId, date }, index) =>
    assertUniqueDay("habitChecks", index, habitId + date),
  );

  const assertOneRule = createUniqueCheck("rule", t`Only one reminder can repeat.`);
  dataset.reminders.forEach(({ rule, targetId }, index) => {
    if (rule) assertOneRule("reminders", index, targetId);
  });
}

function assertReferencesExist(dataset: Dataset) {
  const getIds = memoize(
    (name: IdentifiedName) => new Set<unknown>(dataset[name].map(({ id }) => id)),
  );

  function assertExists([name, field, target]: Reference, index: number, id: unknown) {
    if (id === null || getIds(target).has(id)) return;
    throw createRecordError(name, index, field, t`It refers to an item that isn't in “${target}”.`);
  }

  for (const reference of REFERENCES) {
    const [name, field] = reference;
    dataset[name].forEach((record: Record<string, unknown>, index) => {
      const value = record[field];
      if (Array.isArray(value)) value.forEach((id) => assertExists(reference, index, id));
      else assertExists(reference, index, value);
    });
  }
  dataset.reminders.forEach(({ targetType, targetId }, index) => {
    if (targetType === "diary" && targetId === DIARY_PROMPT_ID) return;
    assertExists(["reminders", "targetId", COLLECTION_BY_ITEM_TYPE[targetType]], index, targetId);
  });
}

function assertOneOwnerPerImage(dataset: Dataset) {
  const problem = t`Each photo must belong to exactly one note or diary entry.`;
  const unownedIds = new Set(dataset.images.map(({ id }) => id));
  for (const name of ["diaryEntries", "notes"] as const) {
    dataset[name].forEach(({ imageIds }, index) => {
      for (const id of imageIds) {
        if (!unownedIds.delete(id)) throw createRecordError(name, index, "imageIds", problem);
      }
    });
  }
  const unownedIndex = dataset.images.findIndex(({ id }) => unownedIds.has(id));
  if (unownedIndex >= 0) throw createRecordError("images", unownedIndex, "", problem);
}

/** Throws an `InputError` for the first duplicate or dangling reference. */
export function validateRelations(dataset: Dataset): void {
  assertUniqueIds(dataset);
  assertUniqueValues(dataset);
  assertReferencesExist(dataset);
  assertOneOwnerPerImage(dataset);
}
