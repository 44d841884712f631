import { deleteItem, purgeItem, restoreItem } from "@/commands/trash";
import { selectDeletedItemPageWithDiary } from "@/db/diary/deleted-entries";
import type { Page } from "@/db/page";
import { type DeletedItem, selectDeletedItemPage } from "@/db/queries/deleted-items";
import { ITEM_TYPES } from "@/lib/items/item";

import { api, defineCommand, definePaging, defineQuery } from "./api";
import { defineDiaryQuery, diaryApi } from "./diary-base-api";

export const { useListDeletedItemsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listDeletedItems: build.infiniteQuery<Page<DeletedItem>, void, number>({
      infiniteQueryOptions: definePaging(0),
      ...defineQuery([...ITEM_TYPES], (reader, { pageParam }) =>
        selectDeletedItemPage(reader, pageParam),
      ),
    }),
  }),
});

export const { useListDeletedItemsWithDiaryInfiniteQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    listDeletedItemsWithDiary: build.infiniteQuery<Page<DeletedItem>, void, number>({
      infiniteQueryOptions: definePaging(0),
      ...defineDiaryQuery([...ITEM_TYPES], (reader, { pageParam }) =>
        selectDeletedItemPageWithDiary(reader, pageParam),
      ),
    }),
  }),
});

export const trashCommands = api.injectEndpoints({
  endpoints: (build) => ({
    deleteItem: build.mutation(defineCommand(deleteItem)),
    restoreItem: build.mutation(defineCommand(restoreItem)),
    purgeItem: build.mutation(defineCommand(purgeItem)),
  }),
}).endpoints;
