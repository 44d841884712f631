import {
  countEntries,
  selectDiaryDays,
  selectEntriesOn,
  selectEntryDraft,
  selectEntryImages,
  selectEntryPage,
} from "@/db/diary/entries";
import type { Page } from "@/db/page";
import type { DiaryEntryDraft, EntryPreview } from "@/lib/diary/entry";

import { definePaging, type FreshReadInput } from "./api";
import { defineDiaryQuery, diaryApi } from "./diary-base-api";

export const {
  useListEntriesInfiniteQuery,
  useListEntriesOnQuery,
  useCountEntriesQuery,
  useListDiaryDaysQuery,
  useGetEntryQuery,
  useReadEntryDraftQuery,
  useListEntryImagesQuery,
} = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    listEntries: build.infiniteQuery<Page<EntryPreview>, void, number>({
      infiniteQueryOptions: definePaging(0),
      ...defineDiaryQuery(["diary"], (reader, { pageParam }) => selectEntryPage(reader, pageParam)),
    }),
    listEntriesOn: build.query(defineDiaryQuery(["diary"], selectEntriesOn)),
    countEntries: build.query<number, void>(defineDiaryQuery(["diary"], countEntries)),
    listDiaryDays: build.query(defineDiaryQuery(["diary"], selectDiaryDays)),
    getEntry: build.query(
      defineDiaryQuery(["diary"], (reader, id: string) => selectEntryDraft(reader, id, null)),
    ),
    readEntryDraft: build.query({
      ...defineDiaryQuery([], (reader, { id, emptyDraft }: FreshReadInput<DiaryEntryDraft>) =>
        selectEntryDraft(reader, id, emptyDraft),
      ),
      keepUnusedDataFor: 0,
    }),
    listEntryImages: build.query(defineDiaryQuery(["image"], selectEntryImages)),
  }),
});
