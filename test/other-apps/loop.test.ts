import { habitChecks } from "@/db/schema/habits";

import { createTestServices } from "../support/test-services";

import { createLoopZip } from "./fixtures";
import { importFile, listWarningCodes, previewFile, selectRows } from "./import-steps";

const previewHabit = (habit, lines) => previewFile("loop.zip", createLoopZip(habit, lines));

function listCheckedDates({ dataset }) {
  return dataset.habitChecks.filter(({ skipped }) => !skipped).map(({ date }) => date);
}

test.each([
  [
    "words",
    [
      "Date,Value,Notes",
      "2027-01-05,YES_MANUAL,",
      "2027-01-04,YES_AUTO,",
      "2027-01-03,NO,",
      "2027-01-02,SKIP,",
    ],
  ],
  ["numbers", ["2027-01-05,2", "2027-01-04,1", "2027-01-03,0", "2027-01-02,3", "2027-01-01,-1"]],
  ["reordered columns below a title", ["My habit", "Notes,Value,Date", ",YES_MANUAL,2027-01-05"]],
  ["semicolons and empty rows", ["2027-01-05;2", "", "", "2027-01-04;1"]],
])("only a manual yes is a check-in, in a file of %s", async (_format, lines) => {
  expect(listCheckedDates(await previewHabit({}, lines))).toEqual(["2027-01-05"]);
});

test("days that the frequency excused keep the streak", async () => {
  const services = createTestServices();
  await importFile(
    services,
    "loop.zip",
    createLoopZip({ NumRepetitions: 1, Interval: 2 }, [
      "2027-01-05,2",
      "2027-01-04,1",
      "2027-01-03,2",
    ]),
  );
  expect(await selectRows(services, habitChecks)).toContainEqual(
    expect.objectContaining({ date: "2027-01-05", streak: 2 }),
  );
});

test("a position without its leading zeros still finds the history", async () => {
  expect(
    listCheckedDates(await previewHabit({ Position: 1, Name: "Läuft, täglich" }, ["2027-01-05,2"])),
  ).toEqual(["2027-01-05"]);
});

test("an archived habit stays archived", async () => {
  const { dataset } = await previewHabit({ "Archived?": "true" }, []);
  expect(dataset.habits).toMatchObject([{ name: "Stretch", archived: true }]);
});

test.each([
  ["AT_LEAST", ["2027-01-05", "2027-01-04"]],
  ["AT_MOST", ["2027-01-04", "2027-01-03"]],
])("a target of %s 5 is met on %j", async (targetType, expected) => {
  const habit = { Type: "NUMERICAL", "Target Type": targetType, "Target Value": "5.0" };
  const plan = await previewHabit(habit, ["2027-01-05,8000", "2027-01-04,5000", "2027-01-03,2500"]);
  expect(listCheckedDates(plan)).toEqual(expected);
});

test("the description, amounts and comments go to a note", async () => {
  const { dataset } = await previewHabit({ Description: "Hamstrings", Unit: "min" }, [
    "2027-01-05,2500,Sore",
  ]);
  expect(dataset.notes).toMatchObject([
    { title: "Stretch", bodyHtml: "<p>Hamstrings</p><p>2027-01-05: 2.5 min, Sore</p>" },
  ]);
});

test.each(["12.000", "12,000", "12 000"])("the value %s is an amount of 12", async (value) => {
  const { dataset } = await previewHabit({}, [`2027-01-05;${value}`]);
  expect(dataset.notes[0].bodyHtml).toBe("<p>2027-01-05: 12</p>");
});

test("an unreadable row is kept as text", async () => {
  const plan = await previewHabit({}, ["2027-01-05,2", "someday,2"]);
  expect(plan.dataset.notes[0].bodyHtml).toBe("<p>someday, 2</p>");
  expect(listWarningCodes(plan)).toContain("unreadableDate");
});

test("Habits.csv alone is refused", async () => {
  await expect(
    previewFile("Habits.csv", "Position,Name,Description,Color\n001,Stretch,,"),
  ).rejects.toThrow("Choose the whole zip");
});
