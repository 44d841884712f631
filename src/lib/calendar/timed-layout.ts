import { sortBy } from "es-toolkit";

import type { EventSpan } from "../events/event";

import type { CalendarItem } from "./calendar-item";
import { getPosition, type GridDay } from "./time-axis";

/** In hours. Shorter blocks could not be read or pressed. */
const MIN_HEIGHTS = { event: 0.5, task: 0.75, goal: 0.5 };
/** Rounding must not make back-to-back items overlap. */
const TOLERANCE = 0.001;

type Interval = { top: number; bottom: number };

/** One item, or several that a "+N more" block stands for. */
export type TimedBlock = Interval & { items: CalendarItem[]; column: number; columnCount: number };

function hasOverlap(first: Interval, second: Interval): boolean {
  return first.top < second.bottom - TOLERANCE && second.top < first.bottom - TOLERANCE;
}

/** Groups intervals that overlap directly or through others. Each group keeps the input order. */
function groupOverlapping<Member extends Interval>(
  intervals: Member[],
): (Interval & { members: Member[] })[] {
  const groups: Interval[] = [];
  for (const { top, bottom } of sortBy(intervals, [(interval) => interval.top])) {
    const lastGroup = groups.at(-1);
    if (lastGroup && hasOverlap(lastGroup, { top, bottom }))
      lastGroup.bottom = Math.max(lastGroup.bottom, bottom);
    else groups.push({ top, bottom });
  }
  return groups.map((group) => ({
    ...group,
    members: intervals.filter((interval) => hasOverlap(group, interval)),
  }));
}

/** Puts each interval in the first column that is free, up to `lastColumn`, which takes the rest. */
function assignColumns<Member extends Interval>(
  intervals: Member[],
  lastColumn: number,
): Member[][] {
  const columns: Member[][] = [];
  for (const interval of intervals) {
    const freeColumn = columns.find(
      (column, index) =>
        index === lastColumn || !column.some((other) => hasOverlap(other, interval)),
    );
    if (freeColumn) freeColumn.push(interval);
    else columns.push([interval]);
  }
  return columns;
}

/** The part of a timed span that falls on `day`, or null if none does. */
export function getSpanInterval(
  span: EventSpan,
  type: CalendarItem["type"],
  day: GridDay,
): Interval | null {
  if (span.allDay) return null;
  const lastInstant = Math.max(span.startAt, span.endAt - 1);
  if (span.startAt >= day.endAt || lastInstant < day.startAt) return null;

  const top = Math.min(
    getPosition(day, span.startAt),
    getPosition(day, day.endAt) - MIN_HEIGHTS[type],
  );
  return { top, bottom: Math.max(getPosition(day, lastInstant), top + MIN_HEIGHTS[type]) };
}

/** Lays out the timed items that touch `day`. Earlier `items` are the last to be hidden. */
export function layoutTimedItems(
  items: CalendarItem[],
  day: GridDay,
  maxColumnCount: number,
): TimedBlock[] {
  const intervals = items.flatMap((item) => {
    const interval = getSpanInterval(item.span, item.type, day);
    return interval ? { ...interval, item } : [];
  });

  const blocks = groupOverlapping(intervals).flatMap((cluster) => {
    const columns = assignColumns(cluster.members, maxColumnCount - 1);
    return columns.flatMap((columnIntervals, column) =>
      groupOverlapping(columnIntervals).map(({ top, bottom, members }) => ({
        top,
        bottom,
        column,
        columnCount: columns.length,
        items: members.map(({ item }) => item),
      })),
    );
  });
  // Screen readers follow this order.
  return sortBy(blocks, ["top"]);
}
