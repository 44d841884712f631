import { and, desc } from "drizzle-orm";

import { createSearchHit, type SearchHit, type SearchRequest } from "@/lib/search/search-hit";

import { diaryEntries } from "../schema/diary";
import { matchesSearch } from "../search";

import type { DiaryReader } from "./diary-reader";
import { IS_LIVE_ENTRY } from "./entries";

export async function selectDiaryHits(
  reader: DiaryReader,
  { query, limit }: SearchRequest,
): Promise<SearchHit[]> {
  const entries = await reader
    .select({ id: diaryEntries.id, date: diaryEntries.date, body: diaryEntries.bodyText })
    .from(diaryEntries)
    .where(and(IS_LIVE_ENTRY, matchesSearch(diaryEntries.searchText, query)))
    .orderBy(desc(diaryEntries.date))
    .limit(limit);
  return entries.map((entry) => createSearchHit("diary", { ...entry, title: "" }, query));
}
