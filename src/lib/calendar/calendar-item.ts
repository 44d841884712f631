import { sortBy } from "es-toolkit";

import { type CalendarDate, type DateRange, listDates } from "../date/calendar-date";
import type { EventSpan } from "../events/event";
import { getSpanDates, getSpanStart } from "../events/span";
import { getItemPath } from "../items/item";
import type { RepeatRule } from "../repeat/rule";

type ItemBase = {
  key: string;
  id: string;
  title: string;
  span: EventSpan;
};

export type CalendarTask = ItemBase & {
  type: "task";
  /** A `projected` task is a coming date of a repeating task. */
  status: "open" | "completed" | "projected";
  openSubtaskCount: number;
};

export type CalendarItem =
  | CalendarTask
  | (ItemBase & { type: "event"; date: CalendarDate; colour: string; rule: RepeatRule | null })
  | (ItemBase & { type: "goal" });

/** The items that matter most come first, as they are the last to be hidden on a crowded day. */
export function sortByImportance(items: CalendarItem[]): CalendarItem[] {
  const ranks = ["goal", "event", "open", "projected", "completed"];
  return sortBy(items, [
    (item) => ranks.indexOf(item.type === "task" ? item.status : item.type),
    ({ span }) => (span.allDay ? -Infinity : span.startAt),
  ]);
}

export function groupItemsByDate(
  items: CalendarItem[],
  range: DateRange,
  timeZone: string,
): Map<CalendarDate, CalendarItem[]> {
  const itemsByDate = new Map(
    listDates(range).map((date): [CalendarDate, CalendarItem[]] => [date, []]),
  );
  for (const item of items) {
    const { firstDate, lastDate } = getSpanDates(item.span, timeZone);
    for (const [date, dayItems] of itemsByDate) {
      if (date >= firstDate && date <= lastDate) dayItems.push(item);
    }
  }
  return itemsByDate;
}

export function isMovable(item: CalendarItem): boolean {
  return item.type === "event" || (item.type === "task" && item.status === "open");
}

export function getCalendarItemPath(item: CalendarItem) {
  if (item.type === "event") return `/event/${item.id}?date=${item.date}` as const;
  if (item.type === "task" && item.status === "projected")
    return `/task/${item.id}?date=${getSpanStart(item.span).date}` as const;
  return getItemPath(item);
}
