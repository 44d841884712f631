import { saveHabit } from "@/commands/habits";
import { saveReminders } from "@/commands/reminders/save-reminders";
import { diaryEntries } from "@/db/schema/diary";
import { events } from "@/db/schema/events";
import { notes } from "@/db/schema/notes";
import { addEntryColumns, addEventColumns, addNoteColumns } from "@/db/writes/derived-columns";

import { addTask } from "./tasks";
import { createTestId } from "./test-services";

const DATE = "2027-01-04";
const DOCUMENT = { bodyHtml: "<p>Private</p>", createdAt: 0, updatedAt: 0 };

function insertRow({ database }, table, row) {
  return database.write((transaction) => transaction.insert(table).values(row));
}

const TARGET_WRITERS = {
  task: addTask,
  habit: (services, fields) =>
    saveHabit(services, {
      name: "Habit",
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      reminders: [],
      ...fields,
    }),
  event(services, fields) {
    const span = { allDay: true, startDate: DATE, endDate: DATE };
    const event = {
      title: "Event",
      notes: "",
      colour: "#2767A0",
      span,
      rule: null,
      excludedDates: [],
    };
    return insertRow(services, events, addEventColumns({ ...event, ...fields }));
  },
  note: (services, fields) =>
    insertRow(
      services,
      notes,
      addNoteColumns({ ...DOCUMENT, title: "Note", colour: "plain", pinned: false, ...fields }),
    ),
  diary: (services, fields) =>
    insertRow(services, diaryEntries, addEntryColumns({ ...DOCUMENT, date: DATE, ...fields })),
};

export function addTarget(services, type, fields) {
  return TARGET_WRITERS[type](services, fields);
}

/** Adds an item of any type with one reminder, and resolves to its `ItemRef`. */
export async function addRemindedItem(services, type, reminder) {
  const id = createTestId();
  await addTarget(services, type, { id });
  await saveReminders(services, {
    target: { targetType: type, targetId: id },
    reminders: [reminder],
  });
  return { type, id };
}
