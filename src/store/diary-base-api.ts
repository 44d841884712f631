import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import type { DiaryReader } from "@/db/diary/diary-reader";
import { readTimeContext, type TimeContext } from "@/lib/date/time-context";

import { CACHE_TAGS, type CacheTag, createQueryFn, type JobError } from "./api";

/** The cache for diary content. It is separate so that locking the diary can clear all of it. */
export const diaryApi = createApi({
  reducerPath: "diaryApi",
  baseQuery: fakeBaseQuery<JobError>(),
  tagTypes: CACHE_TAGS,
  endpoints: () => ({}),
});

export function defineDiaryQuery<Output, Input = void>(
  providesTags: CacheTag[],
  select: (reader: DiaryReader, input: Input, timeContext: TimeContext) => Promise<Output>,
) {
  const queryFn = createQueryFn(({ diaryGate, ports }, input: Input) =>
    diaryGate.read((reader) => select(reader, input, readTimeContext(ports.clock))),
  );
  return { queryFn, providesTags };
}
