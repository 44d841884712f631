import type { QueryStatus } from "./LoadFailure";

/** The part of an RTK Query infinite query result that lists use. */
export type PagedQuery<Item> = QueryStatus & {
  data?: { pages: { items: Item[] }[] };
  hasNextPage: boolean;
  fetchNextPage(): unknown;
};

export function listLoadedItems<Item>(data: PagedQuery<Item>["data"]): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** FlashList props that load the next page one screen before the end. */
export function getPagingProps({ hasNextPage, fetchNextPage }: PagedQuery<unknown>) {
  return { onEndReached: hasNextPage ? fetchNextPage : undefined, onEndReachedThreshold: 1 };
}
