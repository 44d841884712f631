import fc from "fast-check";

import { parseWallClock } from "../../../test/support/test-clock";
import { HOUR_MS, MINUTE_MS } from "../date/calendar-date";
import { toWallClock } from "../date/time-zone";

import { layoutAllDayItems } from "./all-day-layout";
import { resolveTimedDrop } from "./grid-drag";
import { buildTimeAxis, getPosition } from "./time-axis";
import { layoutTimedItems } from "./timed-layout";

const timeZone = "Europe/London";
const getDay = (date) => buildTimeAxis([date], timeZone).days[0];

function createEvent(title, start, end) {
  return {
    type: "event",
    title,
    span: { allDay: false, startAt: parseWallClock(start), endAt: parseWallClock(end), timeZone },
  };
}

describe("the time axis", () => {
  test.each([
    ["2027-03-28", ["00:00", "02:00", "03:00"], 23],
    ["2027-10-31", ["00:00", "01:00", "01:00"], 25],
  ])("of %s starts %j and has %i rows", (date, firstHours, rowCount) => {
    const { hours } = buildTimeAxis([date], timeZone);

    expect([hours.slice(0, 3), hours.length]).toEqual([firstHours, rowCount]);
  });

  test.each([
    [["2027-03-27", "2027-03-28"], 9],
    [["2027-10-30", "2027-10-31"], 10],
  ])("puts 09:00 on %j in one row", (dates, row) => {
    const { days } = buildTimeAxis(dates, timeZone);

    expect(days.map((day) => getPosition(day, parseWallClock(`${day.date}T09:00`)))).toEqual([
      row,
      row,
    ]);
  });
});

describe("timed items", () => {
  const layoutDay = (times, maxColumnCount = 4) =>
    layoutTimedItems(
      times.map(([start, end]) => createEvent(start, `2027-06-07T${start}`, `2027-06-07T${end}`)),
      getDay("2027-06-07"),
      maxColumnCount,
    );

  test("that overlap stand side by side", () => {
    expect(
      layoutDay([
        ["09:00", "10:00"],
        ["09:30", "11:00"],
      ]),
    ).toMatchObject([
      { column: 0, columnCount: 2 },
      { column: 1, columnCount: 2 },
    ]);
  });

  test("that are back to back take the full width", () => {
    expect(
      layoutDay([
        ["09:10", "09:40"],
        ["09:40", "11:00"],
      ]),
    ).toMatchObject([{ columnCount: 1 }, { columnCount: 1 }]);
  });

  test("beyond the last column merge into one block", () => {
    const blocks = layoutDay(Array(5).fill(["09:00", "10:00"]), 2);

    expect(blocks.map((block) => block.items.length)).toEqual([1, 4]);
  });

  test.each([
    ["2027-06-08T06:00", [1, 1]],
    ["2027-06-08T00:00", [1, 0]],
  ])("from 22:00 to %s give %j blocks on the two days", (end, expected) => {
    const event = createEvent("Shift", "2027-06-07T22:00", end);

    expect(
      ["2027-06-07", "2027-06-08"].map((date) => layoutTimedItems([event], getDay(date), 4).length),
    ).toEqual(expected);
  });

  test("are each in exactly one block", () => {
    const day = getDay("2027-10-31");
    const property = fc.property(fc.array(fc.tuple(fc.nat(24 * 60), fc.nat(300))), (spans) => {
      const items = spans.map(([startMinute, duration], title) => {
        const startAt = day.startAt + startMinute * MINUTE_MS;
        return {
          type: "event",
          title,
          span: { allDay: false, startAt, endAt: startAt + duration * MINUTE_MS },
        };
      });

      const titles = layoutTimedItems(items, day, 3).flatMap((block) =>
        block.items.map((item) => item.title),
      );
      expect(titles.sort((first, second) => first - second)).toEqual([...spans.keys()]);
    });
    fc.assert(property);
  });
});

test("all-day items that fit no lane are counted day by day", () => {
  const createItem = (startDate, endDate) => ({ span: { allDay: true, startDate, endDate } });
  const items = [
    createItem("2027-06-01", "2027-06-08"),
    createItem("2027-06-08", "2027-06-09"),
    createItem("2027-06-08", "2027-06-08"),
  ];
  const bars = layoutAllDayItems(items, { firstDate: "2027-06-07", lastDate: "2027-06-13" }, 2);

  expect(bars).toEqual([
    { lane: 0, firstDayIndex: 0, lastDayIndex: 1, items: [items[0]] },
    { lane: 1, firstDayIndex: 1, lastDayIndex: 1, items: [items[1], items[2]] },
    { lane: 1, firstDayIndex: 2, lastDayIndex: 2, items: [items[1]] },
  ]);
});

test("a drag across a clock change lands on the wall-clock time shown, in 15-minute steps", () => {
  const axis = buildTimeAxis(["2027-03-27", "2027-03-28"], timeZone);
  const event = createEvent("Swim", "2027-03-27T09:00", "2027-03-27T10:00");
  const blocksByDay = axis.days.map((day) => layoutTimedItems([event], day, 2));
  const { span } = resolveTimedDrop(
    axis,
    blocksByDay,
    { x: 0.5, y: 9.4 },
    { x: 1.5, y: 9.7 },
    timeZone,
  );

  expect(toWallClock(span.startAt, timeZone)).toEqual({ date: "2027-03-28", time: "09:15" });
  expect(span.endAt - span.startAt).toBe(HOUR_MS);
});
