import fc from "fast-check";

import { HOUR_MS, MINUTE_MS } from "./calendar-date";
import { getDayEnd, getDayStart, toInstant, toWallClock } from "./time-zone";

test.each([
  ["an ordinary time", "America/New_York", "2027-03-08", "09:00", "2027-03-08T14:00Z"],
  [
    "a time after the clocks go forward",
    "America/New_York",
    "2027-03-15",
    "09:00",
    "2027-03-15T13:00Z",
  ],
  ["a skipped time", "America/New_York", "2027-03-14", "02:30", "2027-03-14T07:30Z"],
  ["a repeated time", "America/New_York", "2027-11-07", "01:30", "2027-11-07T05:30Z"],
  ["a skipped midnight", "America/Santiago", "2027-09-05", "00:00", "2027-09-05T04:00Z"],
  ["a half-hour offset", "Asia/Kolkata", "2027-06-02", "00:00", "2027-06-01T18:30Z"],
])("toInstant resolves %s", (_name, timeZone, date, time, expected) => {
  expect(toInstant({ date, time }, timeZone)).toBe(Date.parse(expected));
});

test.each([
  ["2027-03-28", 23],
  ["2027-06-02", 24],
  ["2027-10-31", 25],
])("%s in London has %i hours", (date, hourCount) => {
  expect(getDayEnd(date, "Europe/London") - getDayStart(date, "Europe/London")).toBe(
    hourCount * HOUR_MS,
  );
});

test("toWallClock agrees with the platform's formatter", () => {
  const timeZones = fc.constantFrom(
    "America/New_York",
    "Europe/London",
    "Pacific/Auckland",
    "America/Santiago",
    "Asia/Kolkata",
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 40_000_000 }), timeZones, (epochMinute, timeZone) => {
      const instant = epochMinute * MINUTE_MS;
      const { date, time } = toWallClock(instant, timeZone);

      expect(`${date} ${time}:00`).toBe(new Date(instant).toLocaleString("sv-SE", { timeZone }));
    }),
  );
});

test("a zone that the device knows only by its other name is converted", () => {
  const spy = jest.spyOn(Intl, "DateTimeFormat").mockImplementationOnce(() => {
    throw new RangeError("Incorrect timeZone information provided");
  });
  const wallClock = toWallClock(Date.parse("2027-06-01T00:00Z"), "Asia/Kathmandu");
  const [, { timeZone }] = spy.mock.lastCall;
  spy.mockRestore();

  expect([timeZone, wallClock.time]).toEqual(["Asia/Katmandu", "05:45"]);
});
