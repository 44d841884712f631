import { createDateCellParser, getCellInstant, parseTimeCell } from "./date-cell";

const parseCell = (text) => createDateCellParser([text])(text);

test.each([
  "2027-03-25",
  "2027/3/25",
  "25/03/2027",
  "3/25/27",
  "25.03.2027",
  "25-Mar-27",
  "March 25, 2027",
  "46471",
])("%s is 25 March 2027", (text) => {
  expect(parseCell(text)).toEqual({ date: "2027-03-25", time: null, offsetMinutes: null });
});

test.each(["", "soon", "2027-02-29", "25/25/2027", "2027-03-25 25:00"])(
  "%j is not a date",
  (text) => {
    expect(parseCell(text)).toBeNull();
  },
);

test("one unambiguous date settles the order of the others", () => {
  expect(createDateCellParser(["01/02/2027", "01/25/2027"])("01/02/2027").date).toBe("2027-01-02");
});

test("dates in both orders are refused", () => {
  expect(() => createDateCellParser(["25/01/2027", "01/25/2027"])).toThrow("day or the month");
});

test("a stated offset overrides the zone", () => {
  expect(getCellInstant(parseCell("2027-03-25T09:00:00-0530"), "Asia/Tokyo")).toBe(
    Date.parse("2027-03-25T14:30Z"),
  );
});

test.each([
  ["7:05", "07:05"],
  ["12:46 am", "00:46"],
  ["12:46\u202fPM", "12:46"],
  ["6:50 p.m.", "18:50"],
  ["13:00 pm", null],
])("the time %j is %s", (text, expected) => {
  expect(parseTimeCell(text)).toBe(expected);
});
