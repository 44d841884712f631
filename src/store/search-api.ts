import { selectDiaryHits } from "@/db/diary/search";
import { selectSearchHits } from "@/db/queries/search";

import { api, defineQuery } from "./api";
import { defineDiaryQuery, diaryApi } from "./diary-base-api";

export const { useSearchQuery, endpoints: searchEndpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    search: build.query({
      ...defineQuery([], selectSearchHits),
      providesTags: (_hits, _error, { kind }) =>
        kind === "subtask" || kind === "label" ? ["task", "label"] : [kind],
    }),
  }),
});

export const { useSearchDiaryQuery, endpoints: diarySearchEndpoints } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    searchDiary: build.query(defineDiaryQuery(["diary"], selectDiaryHits)),
  }),
});
