import { createDaylioCsv } from "./fixtures";
import { listWarningCodes, previewFile } from "./import-steps";

const previewRows = (...rows) => previewFile("daylio.csv", createDaylioCsv(rows));
const previewMoods = (names) => previewRows(...names.map((mood) => ({ mood })));

test.each([
  [["awful", "bad", "meh", "good ", "Rad"]],
  [["Lausig", "Schlecht", "Ok", "Gut", "Super"]],
])("%j are the moods 1 to 5", async (names) => {
  const { dataset } = await previewMoods(names);
  expect(dataset.diaryEntries.map(({ mood }) => mood)).toEqual([1, 2, 3, 4, 5]);
});

test("among English moods, OK is a custom mood", async () => {
  const plan = await previewMoods(["good", "OK", "bad"]);
  expect([...plan.customMoodByEntryId.values()]).toEqual(["OK"]);
});

test("the title, note, custom mood and activities make up the body", async () => {
  const { dataset } = await previewRows({
    mood: "sleepy",
    activities: "reading | tea ",
    note_title: "Eve",
    note: "So <b>calm</b>",
  });
  expect(dataset.diaryEntries[0].bodyHtml).toBe(
    "<h2>Eve</h2><p>So <strong>calm</strong></p><p>Mood: sleepy</p><p>Activities: reading, tea</p>",
  );
});

test("a row without a readable date is named", async () => {
  const { warnings } = await previewRows({}, { full_date: "2026-02-30" });
  expect(warnings).toEqual([{ code: "undatedItem", title: "daylio.csv, row 3" }]);
});

test("cells past the last column are kept", async () => {
  const plan = await previewFile("daylio.csv", `${createDaylioCsv([{ note: "Snow" }])},then rain`);
  expect(plan.dataset.diaryEntries[0].bodyHtml).toBe("<p>Snow</p><p>then rain</p>");
  expect(listWarningCodes(plan)).toEqual(["extraCells"]);
});

describe("a file saved again by a spreadsheet", () => {
  const original = createDaylioCsv([{ note: "Café\nat last" }, { full_date: "2026-12-03" }]);

  test.each([
    ["a byte order mark and CRLF", `\ufeff${original.replaceAll("\n", "\r\n")}`],
    ["semicolons", `sep=;\n${original.replaceAll(",", ";")}`],
    ["tabs", original.replaceAll(",", "\t")],
    ["a title and empty rows", `My moods,,,,,\n\n${original}\n,,,,,\n`],
    ["capitalised column names", original.replace("full_date,time", "Full Date,TIME")],
    ["day-first dates", original.replace(/2026-12-(\d\d)/g, "$1/12/2026")],
    ["month-first dates", original.replace(/2026-12-0?(\d+)/g, "12/$1/26")],
    ["12-hour times", original.replaceAll("18:30", "6:30:00 PM")],
  ])("reads the same with %s", async (_change, text) => {
    const expected = await previewFile("daylio.csv", original);
    expect(await previewFile("daylio.csv", text)).toEqual(expected);
  });
});
