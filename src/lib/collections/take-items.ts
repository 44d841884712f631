/** The first `limit` of `items`, which can be endless. Hermes has no `Iterator.prototype.take`. */
export function takeItems<Item>(items: Iterable<Item>, limit: number): Item[] {
  const firstItems: Item[] = [];
  for (const item of items) {
    if (firstItems.length === limit) break;
    firstItems.push(item);
  }
  return firstItems;
}
