import { createKeepNote, createZip, PNG_BYTES } from "./fixtures";
import { listWarningCodes, previewFile } from "./import-steps";

const PHOTO = { filePath: "cake.jpeg", mimetype: "image/jpeg" };

function previewNote(fields) {
  return previewFile(
    "takeout.zip",
    createZip({
      "Takeout/Google Notizen/Recipe.json": createKeepNote(fields),
      "Takeout/Google Notizen/Recipe.html": "<html></html>",
      "Takeout/Google Notizen/cake.jpg": PNG_BYTES,
    }),
  );
}

const readNote = async (fields) => (await previewNote(fields)).dataset.notes[0];

test("a note keeps its title, text and pin", async () => {
  expect(await readNote({ textContent: "Flour\n\n<b>Eggs</b>", isPinned: true })).toMatchObject({
    title: "Recipe",
    bodyHtml: "<p>Flour</p><p></p><p>&lt;b&gt;Eggs&lt;/b&gt;</p>",
    pinned: true,
  });
});

test("the edit time, in microseconds, stands in for a missing creation time", async () => {
  const expected = Date.parse("2026-12-01T12:00Z");
  expect(await readNote({})).toMatchObject({ createdAt: expected, updatedAt: expected });
});

test.each([
  ["TEAL", "teal"],
  ["CERULEAN", "blue"],
  ["PINK", "red"],
  ["BROWN", "orange"],
  ["GRAY", "plain"],
])("%s becomes %s", async (color, expected) => {
  expect((await readNote({ color })).colour).toBe(expected);
});

test("span styles become formats", async () => {
  const textContentHtml =
    '<h1>Cake</h1><br /><p><span style="font-weight:700;">Hot</span> oven</p>';
  expect((await readNote({ textContentHtml })).bodyHtml).toBe(
    "<h1>Cake</h1><p></p><p><strong>Hot</strong> oven</p>",
  );
});

test("the first label is the category, and the others are text", async () => {
  const { dataset } = await previewNote({ labels: [{ name: "Food" }, { name: "Family" }] });
  expect(dataset.categories).toMatchObject([{ name: "Food" }]);
  expect(dataset.notes[0].bodyHtml).toBe("<p>Labels: Family</p>");
});

test("a .jpeg attachment is found as .jpg", async () => {
  const { images } = await previewNote({ attachments: [PHOTO] });
  expect(images).toMatchObject([{ file: { path: "Takeout/Google Notizen/cake.jpg" } }]);
});

test.each([
  [{ filePath: "absent.png", mimetype: "image/png" }, "missingImage"],
  [{ filePath: "memo.3gp", mimetype: "audio/3gp" }, "unsupportedMedia"],
])("the attachment %j is reported as %s", async (attachment, expected) => {
  expect(listWarningCodes(await previewNote({ attachments: [attachment] }))).toEqual([expected]);
});

test("a trashed note is left out and named", async () => {
  const { dataset, warnings } = await previewNote({ isTrashed: true });
  expect(dataset.notes).toEqual([]);
  expect(warnings).toEqual([{ code: "trashed", title: "Recipe" }]);
});

describe("a list", () => {
  const listContent = [
    { text: "Flour", isChecked: true },
    { text: "", isChecked: false },
    { text: "Eggs", isChecked: false },
  ];

  test("becomes a checklist", async () => {
    const { dataset } = await previewNote({ listContent });
    expect(dataset).toMatchObject({
      notes: [],
      tasks: [{ title: "Recipe", isChecklist: true }],
      subtasks: [
        { title: "Flour", done: true },
        { title: "Eggs", done: false },
      ],
    });
  });

  test("keeps its images in a note", async () => {
    const { dataset, images } = await previewNote({ listContent, attachments: [PHOTO] });
    expect(images).toMatchObject([{ ownerId: dataset.notes[0].id }]);
  });
});
