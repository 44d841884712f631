export const PAGE_SIZE = 30;

/** `nextCursor` is null on the last page. */
export type Page<Item, Cursor = number> = { items: Item[]; nextCursor: Cursor | null };

export function createOffsetPage<Item>(items: Item[], offset: number): Page<Item> {
  return { items, nextCursor: items.length < PAGE_SIZE ? null : offset + PAGE_SIZE };
}
