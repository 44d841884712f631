import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { foldForSearch } from "@/lib/text/fold";

/** A literal substring match on a `searchText` column. An empty query matches every row. */
export function matchesSearch(searchText: SQLWrapper, query: string): SQL | undefined {
  const foldedQuery = foldForSearch(query.trim());
  return foldedQuery === "" ? undefined : sql`instr(${searchText}, ${foldedQuery}) > 0`;
}
