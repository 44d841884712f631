import { createDayOneJournal, createZip, PNG_BYTES } from "./fixtures";
import { listWarningCodes, previewFile } from "./import-steps";

const previewEntries = (...entries) =>
  previewFile("Travel.json", JSON.stringify(createDayOneJournal(entries)));
const readEntry = async (entry) => (await previewEntries(entry)).dataset.diaryEntries[0];

test("the date is taken in the entry's own zone", async () => {
  const entry = await readEntry({ creationDate: "2026-08-03T16:00:00Z", timeZone: "Asia/Tokyo" });
  expect(entry.date).toBe("2026-08-04");
});

test("Markdown becomes rich text without its escapes", async () => {
  const entry = await readEntry({ text: "# Porto\n\nA *long* walk\\. \\(Worth it\\)" });
  expect(entry.bodyHtml).toBe("<h1>Porto</h1><p>A <em>long</em> walk. (Worth it)</p>");
});

test("richText stands in for missing text", async () => {
  const entry = await readEntry({
    richText: JSON.stringify({
      contents: [{ text: "Quiet " }, { embeddedObjects: [] }, { text: "day" }],
    }),
  });
  expect(entry.bodyHtml).toBe("<p>Quiet day</p>");
});

test("tags and the location are kept as text", async () => {
  const entry = await readEntry({ tags: ["trip", "sea"], location: { localityName: "Porto" } });
  expect(entry.bodyHtml).toBe("<p>Tags: trip, sea</p><p>Location: Porto</p>");
});

test("photos are found by checksum, in the entry's order", async () => {
  const photos = [
    { identifier: "B", md5: "bb", type: "jpeg", orderInEntry: 1 },
    { identifier: "A", md5: "aa", orderInEntry: 0 },
  ];
  const plan = await previewFile(
    "export.zip",
    createZip({
      "Export/Travel.json": createDayOneJournal([{ text: "![](dayone-moment://A)", photos }]),
      "Export/photos/aa.png": PNG_BYTES,
      "Export/photos/bb.jpeg": PNG_BYTES,
    }),
  );
  expect(plan.images.map(({ file }) => file.path)).toEqual([
    "Export/photos/aa.png",
    "Export/photos/bb.jpeg",
  ]);
  expect(plan.warnings).toEqual([]);
});

test("a marker without a photo is reported by date, never by text", async () => {
  const { warnings } = await previewEntries({ text: "Private ![](dayone-moment://A)" });
  expect(warnings).toEqual([{ code: "missingImage", title: "2026-12-24" }]);
});

test("audio is reported", async () => {
  expect(listWarningCodes(await previewEntries({ audios: [{ identifier: "A" }] }))).toEqual([
    "unsupportedMedia",
  ]);
});

test("an entry without a date is named, and the others arrive", async () => {
  const { dataset, warnings } = await previewEntries({ text: "Kept" }, { creationDate: "soon" });
  expect(dataset.diaryEntries).toHaveLength(1);
  expect(warnings).toEqual([{ code: "undatedItem", title: "Travel.json, entry 2" }]);
});
