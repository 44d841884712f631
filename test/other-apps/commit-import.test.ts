import { deleteEvent } from "@/commands/events/edit-event";
import { setHabitDay } from "@/commands/habits";
import { commitImport, undoImport } from "@/commands/other-apps";
import { saveReminders } from "@/commands/reminders/save-reminders";
import { saveLabel } from "@/commands/tags";
import { completeTask } from "@/commands/tasks/complete-task";
import { diaryEntries } from "@/db/schema/diary";
import { events } from "@/db/schema/events";
import { habitChecks, habits } from "@/db/schema/habits";
import { images } from "@/db/schema/images";
import { notes } from "@/db/schema/notes";
import { reminders } from "@/db/schema/reminders";
import { labels } from "@/db/schema/tags";
import { tasks } from "@/db/schema/tasks";
import { JobCancelledError } from "@/lib/jobs/job";

import { exportText, importText } from "../support/backup";
import { createReminder } from "../support/reminders";
import { addTask, listTasks } from "../support/tasks";
import { createTestId, createTestServices } from "../support/test-services";

import {
  createCalendar,
  createComponent,
  createDaylioCsv,
  createDayOneJournal,
  createKeepNote,
  createLoopZip,
  createTickTickCsv,
  createTodoistCsv,
  createZip,
  PNG_BYTES,
} from "./fixtures";
import {
  importFile,
  listWarningCodes,
  lockDiary,
  previewFile,
  selectRows,
  SILENT_CONTROL,
} from "./import-steps";

const JOURNAL_ZIP = createZip({
  "Journal.json": createDayOneJournal([{ text: "Snow", photos: [{ md5: "aa", type: "png" }] }]),
  "photos/aa.png": PNG_BYTES,
});
const CALENDAR = createCalendar(
  createComponent("VEVENT", "SUMMARY:Choir", "DTSTART:20270201T190000Z"),
);
const LOOP_ZIP = createLoopZip({}, ["2027-01-05,2"]);
const SINGLE_ITEM_FILES = [
  ["todoist.csv", createTodoistCsv([{}]), tasks],
  ["ticktick.csv", createTickTickCsv([{}]), tasks],
  ["calendar.ics", CALENDAR, events],
  ["keep.zip", createZip({ "Keep/Recipe.json": createKeepNote({}) }), notes],
  ["day-one.zip", JOURNAL_ZIP, diaryEntries],
  ["daylio.csv", createDaylioCsv([{}]), diaryEntries],
  ["loop.zip", LOOP_ZIP, habits],
];

let services;

beforeEach(() => {
  services = createTestServices();
});

const importTasks = (rows, options) =>
  importFile(services, "Home.csv", createTodoistCsv(rows), options);

/** Cancels once progress has passed `limit`. */
function createCancellingControl(limit) {
  let progress = 0;
  return {
    reportProgress: (fraction) => (progress = fraction),
    throwIfCancelled() {
      if (progress > limit) throw new JobCancelledError();
    },
  };
}

describe("adding", () => {
  test("a preview changes nothing", async () => {
    await previewFile("Home.csv", createTodoistCsv([{}]), services);
    expect([await selectRows(services, tasks), await selectRows(services, labels)]).toEqual([
      [],
      [],
    ]);
  });

  test.each(SINGLE_ITEM_FILES)("%s adds nothing the second time", async (name, content, table) => {
    await importFile(services, name, content);
    services.ports.clock.setWallClock("2027-03-01T08:00");
    services.ports.clock.setTimeZone("Asia/Tokyo");
    await importFile(services, name.replace(".", " (1)."), content);
    expect(await selectRows(services, table)).toHaveLength(1);
  });

  test("identical rows of one file all arrive", async () => {
    await importTasks([{}, {}]);
    expect(await selectRows(services, tasks)).toHaveLength(2);
  });

  test("tasks with one title in two projects both arrive", async () => {
    await importTasks([{}]);
    await importFile(services, "Office.csv", createTodoistCsv([{}]));
    expect(await selectRows(services, tasks)).toHaveLength(2);
  });

  test("tasks list in the file's order, above the existing ones", async () => {
    await addTask(services, { title: "Existing" });
    await importTasks([{ CONTENT: "First" }, { CONTENT: "Second" }]);
    expect((await listTasks(services)).map(({ title }) => title)).toEqual([
      "First",
      "Second",
      "Existing",
    ]);
  });

  test("an existing label is reused, whatever its case", async () => {
    await saveLabel(services, { id: createTestId(), name: "HOME", colour: "#2767A0" });
    await importTasks([{}]);
    expect(await listTasks(services)).toMatchObject([{ labelNames: "HOME" }]);
  });

  test("a custom mood takes the level that the user chose", async () => {
    const csv = createDaylioCsv([{ mood: "elated" }, { mood: "sleepy" }]);
    await importFile(services, "daylio.csv", csv, { moodByName: new Map([["elated", 5]]) });
    expect((await selectRows(services, diaryEntries)).map(({ mood }) => mood)).toEqual([5, null]);
  });

  test("a photo is stored with its entry", async () => {
    await importFile(services, "day-one.zip", JOURNAL_ZIP);
    const [entry] = await selectRows(services, diaryEntries);
    const [fileName] = await services.ports.files.list("images");
    expect(await selectRows(services, images)).toMatchObject([{ entryId: entry.id, fileName }]);
    expect(await services.ports.files.list("temporary")).toEqual([]);
  });

  test("a photo that cannot be decoded is reported, and its entry arrives", async () => {
    services.ports.photos.encodeJpeg = () => Promise.reject(new Error("Unknown image format."));
    const outcome = await importFile(services, "day-one.zip", JOURNAL_ZIP);
    expect(outcome).toEqual({
      imageCount: 0,
      warnings: [{ code: "missingImage", title: "2026-12-24" }],
    });
    expect(await selectRows(services, diaryEntries)).toMatchObject([{ bodyText: "Snow" }]);
  });
});

describe("text past a limit", () => {
  test("a long title is kept whole in the notes", async () => {
    const title = "word ".repeat(60).trim();
    await importTasks([{ CONTENT: title }]);
    expect(await selectRows(services, tasks)).toMatchObject([
      { title: `${title.slice(0, 199)}…`, notes: title },
    ]);
  });

  test("a long description is kept whole in a note", async () => {
    const text = "word ".repeat(21_000).trim();
    const plan = await previewFile("Home.csv", createTodoistCsv([{ DESCRIPTION: text }]));
    expect(plan.dataset.notes).toMatchObject([{ title: "Pay rent", bodyHtml: `<p>${text}</p>` }]);
    expect(listWarningCodes(plan)).toEqual(["longText"]);
  });
});

describe("an interrupted import", () => {
  test("leaves no row after Cancel between batches", async () => {
    const rows = Array.from({ length: 1200 }, () => ({}));
    await expect(importTasks(rows, { control: createCancellingControl(0.4) })).rejects.toThrow(
      JobCancelledError,
    );
    expect(await selectRows(services, tasks)).toEqual([]);
  });

  test("leaves no row or image after the storage fills", async () => {
    services.ports.files.onWrite = (path) => {
      if (path.startsWith("state/")) throw new Error("No space left on device.");
    };
    await expect(importFile(services, "day-one.zip", JOURNAL_ZIP)).rejects.toThrow("No space");
    expect([
      await selectRows(services, diaryEntries),
      await services.ports.files.list("images"),
    ]).toEqual([[], []]);
  });
});

test.each([
  ["preview", () => previewFile("day-one.zip", JOURNAL_ZIP, services)],
  ["commit", (plan) => commitImport(services, { plan, moodByName: new Map() }, SILENT_CONTROL)],
  ["undo", () => undoImport(services, SILENT_CONTROL)],
])("a locked diary refuses the %s", async (_step, runStep) => {
  const plan = await previewFile("day-one.zip", JOURNAL_ZIP, services);
  await lockDiary(services);
  await expect(runStep(plan)).rejects.toMatchObject({ name: "DiaryLockedError" });
});

describe("undo", () => {
  const undoLastImport = () => undoImport(services, SILENT_CONTROL);

  test.each(SINGLE_ITEM_FILES)("removes what %s added", async (name, content, table) => {
    await importFile(services, name, content);
    expect(await undoLastImport()).toEqual({ removedCount: 1, keptCount: 0 });
    expect(await selectRows(services, table)).toEqual([]);
  });

  test("removes the import's labels and reminders", async () => {
    await importTasks([{ DATE: "every day" }]);
    await undoLastImport();
    expect([await selectRows(services, labels), await selectRows(services, reminders)]).toEqual([
      [],
      [],
    ]);
  });

  test("keeps the items of an earlier import", async () => {
    await importTasks([{ CONTENT: "Earlier" }]);
    await importTasks([{ CONTENT: "Earlier" }, { CONTENT: "Later" }]);
    await undoLastImport();
    expect(await selectRows(services, tasks)).toMatchObject([{ title: "Earlier" }]);
  });

  test("keeps a task that was completed since, with its label", async () => {
    await importTasks([{ CONTENT: "Edited" }, { CONTENT: "Unedited" }]);
    const [{ id }] = await listTasks(services);
    await completeTask(services, { id, openSubtasks: "keep" });
    expect(await undoLastImport()).toEqual({ removedCount: 1, keptCount: 1 });
    expect(await selectRows(services, labels)).toMatchObject([{ name: "Home" }]);
  });

  test("keeps an event whose notes were edited since", async () => {
    await importFile(services, "calendar.ics", CALENDAR);
    await services.database.write((transaction) =>
      transaction.update(events).set({ notes: "Bring the score" }),
    );
    expect(await undoLastImport()).toEqual({ removedCount: 0, keptCount: 1 });
  });

  test("keeps an event that was given a reminder since", async () => {
    await importFile(services, "calendar.ics", CALENDAR);
    const [{ id }] = await selectRows(services, events);
    await saveReminders(services, {
      target: { targetType: "event", targetId: id },
      reminders: [createReminder({ offsetMinutes: 45 })],
    });
    expect(await undoLastImport()).toEqual({ removedCount: 0, keptCount: 1 });
  });

  test("keeps a habit whose earlier check-in was moved since", async () => {
    await importFile(services, "loop.zip", createLoopZip({}, ["2027-01-05,2", "2027-01-02,2"]));
    const [{ id: habitId }] = await selectRows(services, habits);
    await setHabitDay(services, { habitId, date: "2027-01-02", mark: null });
    await setHabitDay(services, { habitId, date: "2027-01-03", mark: "checked" });
    expect(await undoLastImport()).toEqual({ removedCount: 0, keptCount: 1 });
  });

  test("keeps the note that holds the text of a kept habit", async () => {
    await importFile(services, "loop.zip", createLoopZip({ Description: "Round the park" }, []));
    const [{ id: habitId }] = await selectRows(services, habits);
    await setHabitDay(services, { habitId, date: "2027-01-07", mark: "checked" });
    await undoLastImport();
    expect(await selectRows(services, notes)).toHaveLength(1);
  });

  test("keeps the moved occurrence of a kept series", async () => {
    const createEvent = (...lines) => createComponent("VEVENT", "UID:a", "SUMMARY:Choir", ...lines);
    const calendar = createCalendar(
      createEvent("DTSTART:20270201T190000Z", "RRULE:FREQ=WEEKLY"),
      createEvent("DTSTART:20270209T190000Z", "RECURRENCE-ID:20270208T190000Z"),
    );
    await importFile(services, "calendar.ics", calendar);
    const [{ id }] = await selectRows(services, events);
    await deleteEvent(services, { id, date: "2027-02-15", scope: "this" });
    expect(await undoLastImport()).toEqual({ removedCount: 0, keptCount: 1 });
  });

  test("removes nothing once an export has replaced the data", async () => {
    await importTasks([{}]);
    await importText(services, await exportText(services));
    expect(await undoLastImport()).toEqual({ removedCount: 0, keptCount: 0 });
  });

  test("keeps a habit that was checked since", async () => {
    await importFile(services, "loop.zip", LOOP_ZIP);
    const [check] = await selectRows(services, habitChecks);
    await services.database.write((transaction) =>
      transaction.insert(habitChecks).values({ ...check, date: "2027-01-07" }),
    );
    expect(await undoLastImport()).toEqual({ removedCount: 0, keptCount: 1 });
  });
});
