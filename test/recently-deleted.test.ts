import { DiaryLockedError } from "@/commands/diary/diary-gate";
import { deleteItem, purgeExpiredItems, purgeItem, restoreItem } from "@/commands/trash";
import { selectDeletedItemPageWithDiary } from "@/db/diary/deleted-entries";
import { selectDeletedItemPage } from "@/db/queries/deleted-items";
import { DAY_MS } from "@/lib/date/calendar-date";
import { ITEM_TYPES } from "@/lib/items/item";

import { createSeededServices, readState } from "./support/backup";
import { SAMPLE_IDS } from "./support/sample-dataset";
import { readAllPages } from "./support/tasks";

let services;

beforeEach(async () => {
  services = await createSeededServices();
});

function getSampleItem(type) {
  return { type, id: SAMPLE_IDS[type === "diary" ? "entry" : type] };
}

async function listTitles(selectPage = selectDeletedItemPageWithDiary) {
  const items = await readAllPages(services, (reader, offset) => selectPage(reader, offset), 0);
  return items.map((item) => item.title);
}

test("lists each deleted item once, newest first", async () => {
  for (const type of ITEM_TYPES) {
    services.ports.clock.advanceBy(1);
    await deleteItem(services, getSampleItem(type));
  }

  expect(await listTitles()).toEqual([
    "A private day 🌧",
    "Soup",
    "Walk",
    "Move house",
    "Stand-up",
    "Weekly shop",
    "Old task",
  ]);
});

test("the list for a locked diary leaves entries out", async () => {
  await deleteItem(services, getSampleItem("diary"));

  expect(await listTitles(selectDeletedItemPage)).toEqual(["Old task"]);
});

test.each(ITEM_TYPES)("restoring a %s item brings it back whole", async (type) => {
  const initialState = await readState(services);
  await deleteItem(services, getSampleItem(type));
  await restoreItem(services, getSampleItem(type));

  expect(await readState(services)).toEqual(initialState);
});

test.each([
  [30 * DAY_MS - 1, ["Soup"]],
  [30 * DAY_MS, []],
])("%i ms after a deletion the list is %j", async (elapsedMs, expectedTitles) => {
  await deleteItem(services, getSampleItem("note"));
  services.ports.clock.advanceBy(elapsedMs);
  await purgeExpiredItems(services);

  expect(await listTitles()).toEqual(expectedTitles);
});

test("purging a series purges the occurrences that were deleted with it", async () => {
  await deleteItem(services, getSampleItem("event"));
  await purgeItem(services, getSampleItem("event"));

  expect(services.ports.databaseFile.runQuery("select title from events")).toEqual([["Lisbon"]]);
});

test("an entry cannot be purged while the diary is locked", async () => {
  services = await createSeededServices({ settings: { diaryLock: true } });

  await expect(purgeItem(services, getSampleItem("diary"))).rejects.toThrow(DiaryLockedError);
});
