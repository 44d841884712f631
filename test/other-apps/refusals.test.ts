import { previewImport } from "@/commands/other-apps";

import { createTestServices } from "../support/test-services";

import {
  createCalendar,
  createDaylioCsv,
  createDayOneJournal,
  createTodoistCsv,
  createZip,
} from "./fixtures";
import { previewFile, SILENT_CONTROL } from "./import-steps";

const MEGABYTE = 1024 * 1024;
const MOODS_CSV = createDaylioCsv([{ note: "Café, at last" }]);

/** Overwrites a 32-bit field of the zip's only central directory header. */
function patchDirectory(zip, fieldOffset, value) {
  const buffer = Buffer.from(zip);
  buffer.writeUInt32LE(value, buffer.lastIndexOf("PK\x01\x02") + fieldOffset);
  return buffer;
}

const setFlags = (zip, flags) => patchDirectory(zip, 8, flags);
const setChecksum = (zip, checksum) => patchDirectory(zip, 16, checksum);
const setUnpackedSize = (zip, size) => patchDirectory(zip, 24, size);
const MOODS_ZIP = createZip({ "moods.csv": MOODS_CSV });

test.each([
  ["an empty file", "a.csv", "", "“a.csv” is empty"],
  ["another kind of table", "a.csv", "name,price\nTea,3", "isn't an export from"],
  ["another kind of JSON", "a.json", "{}", "isn't an export from"],
  ["the app's own export", "a.json", '{"app":"do-list-diary"}', "Use “Import data”"],
  ["a zip of other files", "a.zip", createZip({ "letter.txt": "Hello" }), "isn't an export from"],
  ["a workbook", "a.xlsx", createZip({ "xl/workbook.xml": "<workbook/>" }), "Save it as CSV"],
  ["a .tgz archive", "takeout.tgz", [0x1f, 0x8b, 8], "choose .zip"],
  ["UTF-16", "a.csv", Buffer.from(`\ufeff${MOODS_CSV}`, "utf16le"), "save it again as UTF-8"],
  ["Latin-1", "a.csv", Buffer.from(MOODS_CSV, "latin1"), "save it again as UTF-8"],
  ["a missing column", "a.csv", MOODS_CSV.replace("mood", "feeling"), "has no “mood” column"],
  ["an ambiguous date", "a.csv", createDaylioCsv([{ full_date: "01/02/2026" }]), "“01/02/2026”"],
  [
    "a CSV that ends inside a cell",
    "a.csv",
    MOODS_CSV.slice(0, -3),
    "row 2 has an unmatched quotation mark",
  ],
  ["too many rows", "a.csv", MOODS_CSV + "\n,".repeat(200_000), "more than 200,000 rows"],
  [
    "truncated JSON",
    "a.json",
    JSON.stringify(createDayOneJournal([{}])).slice(0, -5),
    "damaged or incomplete",
  ],
  ["a truncated calendar", "a.ics", createCalendar().slice(0, -16), "damaged or incomplete"],
  ["a truncated zip", "a.zip", MOODS_ZIP.slice(0, -30), "zip is damaged"],
  ["a wrong checksum", "a.zip", setChecksum(MOODS_ZIP, 1), "zip is damaged"],
  [
    "an entry that outgrows its stated size",
    "a.zip",
    setUnpackedSize(MOODS_ZIP, 10),
    "zip is damaged",
  ],
  [
    "a zip that unpacks past the limit",
    "a.zip",
    setUnpackedSize(MOODS_ZIP, 65 * MEGABYTE),
    "The limit is 64 MB",
  ],
  ["an encrypted zip", "a.zip", setFlags(MOODS_ZIP, 1), "has a password"],
])("%s is refused with its cause", async (_kind, name, content, expectedMessage) => {
  await expect(previewFile(name, content)).rejects.toMatchObject({
    name: "InputError",
    message: expect.stringContaining(expectedMessage),
  });
});

test("an oversized file is refused after reading only its signature", async () => {
  const file = { name: "a.csv", size: 65 * MEGABYTE, read: jest.fn(async () => new Uint8Array(4)) };
  await expect(previewImport(createTestServices(), file, SILENT_CONTROL)).rejects.toThrow(
    "too large",
  );
  expect(file.read.mock.calls).toEqual([[0, 4]]);
});

test("an unknown file beside known ones is named, and macOS metadata is not", async () => {
  const zip = createZip({
    "Home.csv": createTodoistCsv([{}]),
    "__MACOSX/._Home.csv": Uint8Array.of(0, 5, 0xff),
    "prices.csv": "name,price",
  });
  expect((await previewFile("a.zip", zip)).warnings).toEqual([
    { code: "unknownFile", title: "prices.csv" },
  ]);
});
