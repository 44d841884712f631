import { strFromU8, unzipSync } from "fflate";

import { runMaintenance } from "@/commands/maintenance";
import { exportMarkdown } from "@/commands/other-apps";
import { deleteItem } from "@/commands/trash";
import { readBytesFile } from "@/db/files";
import { diaryEntries } from "@/db/schema/diary";

import { createTestServices } from "../support/test-services";

import { createDaylioCsv, createKeepNote, createZip, PNG_BYTES } from "./fixtures";
import { importFile, lockDiary, selectRows, SILENT_CONTROL } from "./import-steps";

let services;

beforeEach(() => {
  services = createTestServices();
});

const addEntries = (...rows) => importFile(services, "daylio.csv", createDaylioCsv(rows));

function addNotes(...notes) {
  const noteByPath = Object.fromEntries(
    notes.map((fields, index) => [`${index}.json`, createKeepNote(fields)]),
  );
  return importFile(services, "keep.zip", createZip({ ...noteByPath, "cake.png": PNG_BYTES }));
}

async function exportFiles() {
  return unzipSync(
    await readBytesFile(services.ports.files, await exportMarkdown(services, SILENT_CONTROL)),
  );
}

test("an entry is Markdown below its date and mood", async () => {
  await addEntries({ note_title: "Eve", note: "So <b>calm</b>, 2 * 3" });
  expect(strFromU8((await exportFiles())["Diary/2026-12-24.md"])).toBe(
    [
      "---",
      'date: "2026-12-24"',
      "mood: 4",
      'created: "2026-12-24T18:30:00.000Z"',
      'updated: "2026-12-24T18:30:00.000Z"',
      "---",
      "",
      "## Eve",
      "",
      "So **calm**, 2 \\* 3",
      "",
    ].join("\n"),
  );
});

test("a note links to its image, whose bytes are unchanged", async () => {
  await addNotes({ attachments: [{ filePath: "cake.png", mimetype: "image/png" }] });
  const files = await exportFiles();
  const [, imagePath] = /!\[\]\(\.\.\/(.+)\)/.exec(strFromU8(files["Notes/Recipe.md"]));
  expect([...files[imagePath]]).toEqual([...PNG_BYTES]);
});

test("file names are safe and distinct", async () => {
  await addNotes(
    ...["Plan", "plan", "Plan (2)", "../a/b: c?", "", "CON"].map((title) => ({ title })),
  );
  expect(Object.keys(await exportFiles())).toEqual(
    ["Plan", "plan (2)", "Plan (2) (2)", "a b c", "Untitled", "CON_"].map(
      (stem) => `Notes/${stem}.md`,
    ),
  );
});

test("the .zip file outlasts the cleanup that follows the share sheet", async () => {
  await addEntries({});
  await exportMarkdown(services, SILENT_CONTROL);
  await runMaintenance(services);
  expect(await services.ports.files.list("temporary")).toEqual([expect.stringMatching(/\.zip$/)]);
});

test("a deleted entry is left out", async () => {
  await addEntries({ full_date: "2026-12-01" }, { full_date: "2026-12-02" });
  const [{ id }] = await selectRows(services, diaryEntries);
  await deleteItem(services, { type: "diary", id });
  expect(Object.keys(await exportFiles())).toEqual(["Diary/2026-12-02.md"]);
});

test("a locked diary writes no file", async () => {
  await addEntries({ note: "Private" });
  await lockDiary(services);
  await expect(exportFiles()).rejects.toMatchObject({ name: "DiaryLockedError" });
  expect(await services.ports.files.list("temporary")).toEqual([]);
});
