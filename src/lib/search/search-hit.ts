import type { CalendarDate } from "../date/calendar-date";
import type { ItemRef } from "../items/item";
import { findSnippet, type Snippet } from "../text/snippet";

export const SEARCH_KINDS = ["task", "subtask", "label", "event", "goal", "habit", "note"] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];
export type SearchRequest = { query: string; limit: number };

/** `item` is what a press opens: for a subtask or a label, its task. */
export type SearchHit = {
  key: string;
  item: ItemRef;
  title: string;
  bodySnippet: Snippet | null;
  date: CalendarDate | null;
  isCompleted: boolean;
};

type MatchedRecord = { id: string; title: string; body?: string } & Partial<
  Pick<SearchHit, "key" | "date" | "isCompleted">
>;

export function createSearchHit(
  type: ItemRef["type"],
  record: MatchedRecord,
  query: string,
): SearchHit {
  const { id, key = id, title, body = "", date = null, isCompleted = false } = record;
  return {
    key,
    item: { type, id },
    title,
    bodySnippet: findSnippet(body, query),
    date,
    isCompleted,
  };
}
