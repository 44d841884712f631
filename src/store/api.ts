import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";

import { DiaryLockedError } from "@/commands/diary/diary-gate";
import { DATA_KINDS } from "@/db/data-kinds";
import type { Page } from "@/db/page";
import type { Reader } from "@/db/transaction";
import { readTimeContext, type TimeContext } from "@/lib/date/time-context";
import { type FieldErrors, InputError } from "@/lib/validation/input-error";
import type { Services } from "@/services";

/** `minute` is invalidated each minute, and `day` when the date or the time zone changes. */
export const CACHE_TAGS = [...DATA_KINDS, "minute", "day"] as const;

export type CacheTag = (typeof CACHE_TAGS)[number];
/** `fieldErrors` is null when the failure was not caused by the input. */
export type JobError = { fieldErrors: FieldErrors | null };

/** A `readKey` that is unique to the caller makes the query bypass the cache. */
export type FreshReadInput<Draft> = { id: string; emptyDraft: Draft | null; readKey: string };

export const api = createApi({
  baseQuery: fakeBaseQuery<JobError>(),
  tagTypes: CACHE_TAGS,
  endpoints: () => ({}),
});

export function createQueryFn<Input, Output>(
  job: (services: Services, input: Input) => Promise<Output>,
) {
  return async (
    input: Input,
    { extra }: { extra: unknown },
  ): Promise<{ data: Output } | { error: JobError }> => {
    const services = extra as Services;
    try {
      // RTK Query treats `undefined` data as a mistake.
      return { data: ((await job(services, input)) ?? null) as Output };
    } catch (error) {
      if (error instanceof InputError) return { error: { fieldErrors: error.fieldErrors } };
      if (!(error instanceof DiaryLockedError)) void services.errorLog.recordError(error);
      return { error: { fieldErrors: null } };
    }
  };
}

export function defineCommand<Output, Input = void>(
  command: (services: Services, input: Input) => Promise<Output>,
) {
  return { queryFn: createQueryFn(command) };
}

export function defineQuery<Output, Input = void>(
  providesTags: CacheTag[],
  select: (reader: Reader, input: Input, timeContext: TimeContext) => Promise<Output>,
) {
  const queryFn = createQueryFn(({ database, ports }, input: Input) =>
    database.read((reader) => select(reader, input, readTimeContext(ports.clock))),
  );
  return { queryFn, providesTags };
}

export function definePaging<Cursor>(initialPageParam: Cursor) {
  return { initialPageParam, getNextPageParam: (page: Page<unknown, Cursor>) => page.nextCursor };
}
