import { t } from "@lingui/core/macro";
import { useState } from "react";

import { useIsDiaryOpen } from "@/components/diary-lock/use-diary-lock";
import { useAppDispatch } from "@/hooks/use-store";
import { SEARCH_KINDS, type SearchKind } from "@/lib/search/search-hit";
import {
  diarySearchEndpoints,
  searchEndpoints,
  useSearchDiaryQuery,
  useSearchQuery,
} from "@/store/search-api";

const INITIAL_HIT_COUNT = 4;
const HIT_COUNT_STEP = 20;

type GroupKind = SearchKind | "diary";

/** One extra hit shows whether there are more. */
function buildRequest<Kind extends GroupKind>(
  kind: Kind,
  query: string,
  shownCount = INITIAL_HIT_COUNT,
) {
  return { kind, query, limit: shownCount + 1 };
}

/** Returns a function that loads the first hits of `useSearchGroups` into the cache. */
export function usePrefetchSearchGroups() {
  const dispatch = useAppDispatch();
  const isDiaryOpen = useIsDiaryOpen();
  const options = { subscribe: false };
  return (query: string) =>
    Promise.all([
      ...SEARCH_KINDS.map((kind) =>
        dispatch(searchEndpoints.search.initiate(buildRequest(kind, query), options)),
      ),
      isDiaryOpen &&
        dispatch(diarySearchEndpoints.searchDiary.initiate(buildRequest("diary", query), options)),
    ]);
}

/** Searches each kind separately, so that the first results do not wait for the last. */
export function useSearchGroups(query: string) {
  const isDiaryOpen = useIsDiaryOpen();
  const [shownCounts, setShownCounts] = useState(new Map<string, number>());
  const getShownCount = (kind: GroupKind) =>
    shownCounts.get(`${kind} ${query}`) ?? INITIAL_HIT_COUNT;
  const getRequest = <Kind extends GroupKind>(kind: Kind) =>
    buildRequest(kind, query, getShownCount(kind));

  const groups = [
    { kind: "task", title: t`Tasks`, result: useSearchQuery(getRequest("task")) },
    { kind: "subtask", title: t`Subtasks`, result: useSearchQuery(getRequest("subtask")) },
    { kind: "label", title: t`Tasks by label`, result: useSearchQuery(getRequest("label")) },
    { kind: "event", title: t`Events`, result: useSearchQuery(getRequest("event")) },
    { kind: "goal", title: t`Goals`, result: useSearchQuery(getRequest("goal")) },
    { kind: "habit", title: t`Habits`, result: useSearchQuery(getRequest("habit")) },
    { kind: "note", title: t`Notes`, result: useSearchQuery(getRequest("note")) },
    {
      kind: "diary",
      title: t`Diary`,
      result: useSearchDiaryQuery(getRequest("diary"), { skip: !isDiaryOpen }),
    },
  ] as const;

  return groups
    .filter(({ kind }) => kind !== "diary" || isDiaryOpen)
    .map(({ kind, title, result }) => {
      const shownCount = getShownCount(kind);
      const hits = result.data ?? [];
      const showMore = () =>
        setShownCounts(new Map(shownCounts).set(`${kind} ${query}`, shownCount + HIT_COUNT_STEP));
      return {
        title,
        result,
        hits: hits.slice(0, shownCount),
        showMore: hits.length > shownCount ? showMore : undefined,
      };
    });
}
