import { clamp } from "es-toolkit";

import { addCalendarDays } from "../date/calendar-date";
import { createTimedSpan } from "../events/edit-event";
import type { EventSpan } from "../events/event";
import { getSpanStart, moveSpanToDate } from "../events/span";

import type { AllDayBar } from "./all-day-layout";
import { type CalendarItem, isMovable } from "./calendar-item";
import { getInstantAt, type TimeAxis } from "./time-axis";
import type { TimedBlock } from "./timed-layout";

const STEPS_PER_HOUR = 4;

/** `x` counts days from the left edge. `y` counts hour rows or all-day lanes from the top. */
export type GridPoint = { x: number; y: number };

/** Where a dragged item would land. A null `item` is a new event. */
export type GridDrop = { item: CalendarItem | null; span: EventSpan };

function getMovableItem([item, ...otherItems]: CalendarItem[]): CalendarItem | null {
  return item && otherItems.length === 0 && isMovable(item) ? item : null;
}

function findBlockAt(blocksByDay: TimedBlock[][], { x, y }: GridPoint): TimedBlock | undefined {
  return blocksByDay[Math.floor(x)]?.find(
    ({ top, bottom, column, columnCount }) =>
      y >= top && y < bottom && Math.floor((x % 1) * columnCount) === column,
  );
}

export function resolveTimedDrop(
  axis: TimeAxis,
  blocksByDay: TimedBlock[][],
  origin: GridPoint,
  point: GridPoint,
  timeZone: string,
): GridDrop | null {
  const originDay = axis.days[Math.floor(origin.x)];
  const targetDay = axis.days[clamp(Math.floor(point.x), 0, axis.days.length - 1)];
  if (!originDay || !targetDay) return null;

  const originStep = Math.floor(origin.y * STEPS_PER_HOUR);
  const targetStep = clamp(
    originStep + Math.round((point.y - origin.y) * STEPS_PER_HOUR),
    0,
    axis.hours.length * STEPS_PER_HOUR - 1,
  );
  const targetInstant = getInstantAt(targetDay, targetStep / STEPS_PER_HOUR);
  const block = findBlockAt(blocksByDay, origin);
  if (!block) return { item: null, span: createTimedSpan(targetInstant, timeZone) };

  const item = getMovableItem(block.items);
  if (!item || item.span.allDay) return null;
  const shiftMs = targetInstant - getInstantAt(originDay, originStep / STEPS_PER_HOUR);
  return {
    item,
    span: { ...item.span, startAt: item.span.startAt + shiftMs, endAt: item.span.endAt + shiftMs },
  };
}

export function resolveAllDayDrop(
  bars: AllDayBar[],
  dayCount: number,
  origin: GridPoint,
  point: GridPoint,
): GridDrop | null {
  const originIndex = Math.floor(origin.x);
  const bar = bars.find(
    ({ lane, firstDayIndex, lastDayIndex }) =>
      lane === Math.floor(origin.y) && originIndex >= firstDayIndex && originIndex <= lastDayIndex,
  );
  const item = bar && getMovableItem(bar.items);
  if (!item) return null;

  const dayShift = clamp(Math.floor(point.x), 0, dayCount - 1) - originIndex;
  return {
    item,
    span: moveSpanToDate(item.span, addCalendarDays(getSpanStart(item.span).date, dayShift)),
  };
}
