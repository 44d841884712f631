import { countDaysBetween, type DateRange } from "../date/calendar-date";

import type { CalendarItem } from "./calendar-item";

/** One item across one or more days, or several that a "+N more" bar stands for. */
export type AllDayBar = {
  items: CalendarItem[];
  lane: number;
  firstDayIndex: number;
  lastDayIndex: number;
};

type Segment = Omit<AllDayBar, "lane">;

function sharesDay(first: Segment, second: Segment): boolean {
  return first.firstDayIndex <= second.lastDayIndex && second.firstDayIndex <= first.lastDayIndex;
}

/** Lays out the all-day items. The last lane holds, day by day, those that fit no other lane. */
export function layoutAllDayItems(
  items: CalendarItem[],
  { firstDate, lastDate }: DateRange,
  laneCount: number,
): AllDayBar[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  const lanes = Array.from({ length: laneCount - 1 }, (): Segment[] => []);
  const overflowLane = Array.from({ length: dayCount }, (_, index): Segment => ({
    items: [],
    firstDayIndex: index,
    lastDayIndex: index,
  }));

  for (const item of items) {
    if (!item.span.allDay) continue;
    const segment = {
      items: [item],
      firstDayIndex: Math.max(0, countDaysBetween(firstDate, item.span.startDate)),
      lastDayIndex: Math.min(dayCount - 1, countDaysBetween(firstDate, item.span.endDate)),
    };
    const freeLane = lanes.find((lane) => !lane.some((other) => sharesDay(other, segment)));
    if (freeLane) freeLane.push(segment);
    else
      for (const cell of overflowLane.filter((other) => sharesDay(other, segment)))
        cell.items.push(item);
  }

  return [...lanes, overflowLane].flatMap((segments, lane) =>
    segments.filter((segment) => segment.items.length > 0).map((segment) => ({ ...segment, lane })),
  );
}
