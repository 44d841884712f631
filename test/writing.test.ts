import { attachPhotos, recoverPhotoPick } from "@/commands/images/attach-photos";
import { deleteTag, saveCategory } from "@/commands/tags";
import { discardIfEmpty, saveEntry, saveNote } from "@/commands/writing";
import { selectDiaryDays } from "@/db/diary/entries";
import { selectNoteImages, selectNotePage } from "@/db/queries/notes";
import { MINUTE_MS } from "@/lib/date/calendar-date";
import { DEFAULT_NOTE_VIEW } from "@/lib/notes/note-view";
import { createServices } from "@/services";

import { createTestId, createTestServices } from "./support/test-services";

let services;

async function addNote(fields) {
  const note = {
    id: createTestId(),
    title: "",
    bodyHtml: "",
    colour: "plain",
    categoryId: null,
    pinned: false,
    ...fields,
  };
  services.ports.clock.advanceBy(MINUTE_MS);
  await saveNote(services, note);
  return note;
}

async function listNotes(filters) {
  const page = await services.database.read((reader) =>
    selectNotePage(reader, { ...DEFAULT_NOTE_VIEW, searchQuery: "", ...filters }, 0),
  );
  return page.items;
}

beforeEach(() => {
  services = createTestServices();
});

test.each([
  ["ecole", "<p>École</p>", 1],
  ["молоко", "<p>Молоко</p>", 1],
  ["超市", "<p>明天去超市买菜</p>", 1],
  ["budget is", "<p><strong>Budget</strong> is agreed</p>", 1],
  ["<b>", "<p>&lt;b&gt;</p>", 1],
  ["50%", "<p>500</p>", 0],
  ["a_c", "<p>abc</p>", 0],
  ["strong", "<p><strong>Bold</strong></p>", 0],
])("a search for %s in %s finds %i", async (searchQuery, bodyHtml, expected) => {
  await addNote({ bodyHtml });

  expect(await listNotes({ searchQuery })).toHaveLength(expected);
});

test("a note keeps the words after a NUL character", async () => {
  await addNote({ title: "one\0two", bodyHtml: "<p>three\0four</p>" });

  expect(await listNotes()).toMatchObject([{ title: "one two", previewMarkdown: "three four" }]);
});

test.each([
  ["updatedAt", ["Pinned", "Edited", "Newest"]],
  ["createdAt", ["Pinned", "Newest", "Edited"]],
])("notes sort by %s after the pinned ones", async (sortBy, expected) => {
  await addNote({ title: "Pinned", pinned: true });
  const olderNote = await addNote({ title: "Older" });
  await addNote({ title: "Newest" });
  await addNote({ ...olderNote, title: "Edited" });

  expect((await listNotes({ sortBy })).map((note) => note.title)).toEqual(expected);
});

test("deleting a category leaves its notes uncategorised", async () => {
  const id = createTestId();
  await saveCategory(services, { id, name: "Work" });
  await addNote({ title: "Plan", categoryId: id });
  await deleteTag(services, { kind: "category", id });

  expect(await listNotes()).toMatchObject([{ title: "Plan", categoryName: null }]);
});

test.each([
  [{ colour: "green", bodyHtml: "<p> </p>" }, 0],
  [{ title: "a" }, 1],
  [{ bodyHtml: "<p>a</p>" }, 1],
])("discarding a new note with %j leaves %i", async (fields, expected) => {
  const { id } = await addNote(fields);
  await discardIfEmpty(services, { type: "note", id });

  expect(await listNotes()).toHaveLength(expected);
});

test("a photo pick survives the editor closing and the app restarting", async () => {
  const { ports } = services;
  const owner = { type: "note", id: (await addNote()).id };
  ports.files.bytesByPath.set("picked.jpg", Buffer.from("pixels"));
  ports.photos.takeInterruptedPick = async () => ({ status: "picked", uris: ["picked.jpg"] });
  await new Promise((notifyPickerOpen) => {
    ports.photos.pickPhotos = () => new Promise(() => notifyPickerOpen());
    void attachPhotos(services, owner);
  });
  await discardIfEmpty(services, owner);

  const restartedServices = createServices(ports);
  await recoverPhotoPick(restartedServices);

  expect(
    await restartedServices.database.read((reader) => selectNoteImages(reader, owner.id)),
  ).toHaveLength(1);
});

test("a day's mood is the mean of the entries that have one", async () => {
  const date = "2027-01-05";
  for (const mood of [2, 5, null])
    await saveEntry(services, { id: createTestId(), date, bodyHtml: "", mood });

  const days = await services.diaryGate.read((reader) =>
    selectDiaryDays(reader, { firstDate: "2027-01-01", lastDate: "2027-01-07" }),
  );
  expect(days).toEqual([{ date, entryCount: 3, meanMood: 3.5 }]);
});
