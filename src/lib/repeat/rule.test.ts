import { createRule } from "../../../test/support/rules";

test.each([
  [{ freq: "weekly", weekdays: [] }, "Pick at least one day."],
  [{ freq: "interval", intervalDays: 0 }, "Enter a number from 1 to 999."],
  [{ freq: "interval", intervalDays: 1.5 }, "Enter a number from 1 to 999."],
  [{ freq: "monthly", monthDay: 32 }, "Enter a number from 1 to 31."],
  [{ count: 0 }, "Enter a number from 1 to 9999."],
  [{ startDate: "2027-02-29" }, "This is not a possible date."],
  [{ time: "24:00" }, "This is not a possible time."],
])("%j is refused", (fields, expectedMessage) => {
  expect(() => createRule(fields)).toThrow(expectedMessage);
});

test("weekdays are sorted and unique", () => {
  expect(createRule({ freq: "weekly", weekdays: [5, 0, 5] }).weekdays).toEqual([0, 5]);
});
