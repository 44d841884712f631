import { foldForSearch } from "./fold";

const CONTEXT_BEFORE = 24;
const CONTEXT_AFTER = 90;

export type Snippet = { before: string; match: string; after: string };

/** The number of leading `characters` that fold to at most `foldedLength` UTF-16 units. */
function countCharactersWithin(characters: string[], foldedLength: number): number {
  let low = 0;
  let high = characters.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldForSearch(characters.slice(0, middle).join("")).length <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The first match of `query` in `text`, as it was written, with the text around it. */
export function findSnippet(text: string, query: string): Snippet | null {
  const foldedQuery = foldForSearch(query.trim());
  const line = text.split("\n").find((candidate) => foldForSearch(candidate).includes(foldedQuery));
  if (line === undefined) return null;

  // Folding changes lengths ("ß" becomes "ss"), so offsets are mapped back by binary search.
  const characters = Array.from(line);
  const foldedStart = foldForSearch(line).indexOf(foldedQuery);
  const start = countCharactersWithin(characters, foldedStart);
  const end = Math.max(
    start + 1,
    countCharactersWithin(characters, foldedStart + foldedQuery.length),
  );
  const contextStart = Math.max(0, start - CONTEXT_BEFORE);
  const contextEnd = end + CONTEXT_AFTER;
  return {
    before: (contextStart > 0 ? "…" : "") + characters.slice(contextStart, start).join(""),
    match: characters.slice(start, end).join(""),
    after: characters.slice(end, contextEnd).join("") + (contextEnd < characters.length ? "…" : ""),
  };
}
