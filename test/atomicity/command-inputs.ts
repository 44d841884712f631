import { exportData } from "@/commands/backup/export-data";
import { deleteEvent } from "@/commands/events/edit-event";
import { runMaintenance } from "@/commands/maintenance";
import { catchUpTasks } from "@/commands/tasks/catch-up";
import { completeTask } from "@/commands/tasks/complete-task";
import { deleteItem } from "@/commands/trash";
import { saveNote } from "@/commands/writing";
import { writeTextFile } from "@/db/files";
import { listSnapshots } from "@/db/snapshots/snapshot-store";
import { DAY_MS } from "@/lib/date/calendar-date";
import { createReminderDraft } from "@/lib/reminders/reminder";
import { createTaskDraft } from "@/lib/tasks/task";

import { createDayOneJournal, createZip, PNG_BYTES } from "../other-apps/fixtures";
import { importFile, previewFile } from "../other-apps/import-steps";
import { CONFIRMED, createSeededServices, exportText, IDLE_CONTROL } from "../support/backup";
import { createReadableFile } from "../support/memory-files";
import { createSampleDataset, SAMPLE_IDS } from "../support/sample-dataset";
import { createSubtask, readTask } from "../support/tasks";
import { createTestId } from "../support/test-services";

const SAMPLE = createSampleDataset();
const NEW_ID = createTestId();
const NEW_TASK = {
  draft: createTaskDraft(NEW_ID, { title: "Mow" }),
  newLabelNames: ["Garden"],
  newAssigneeNames: { [NEW_ID]: "Ali" },
};
const NEW_SUBTASK = createSubtask("Bread");
const NEW_REMINDER = createReminderDraft(createTestId(), { rule: SAMPLE.events[0].rule });
const NOTE = { type: "note", id: SAMPLE_IDS.note };
const SERIES = { type: "event", id: SAMPLE_IDS.event };
const OCCURRENCES = { id: SAMPLE_IDS.event, date: "2027-01-18", scope: "following" };
const COMPLETION = { id: SAMPLE_IDS.task, openSubtasks: "tick" };
const JOURNAL_ZIP = createZip({
  "Journal.json": createDayOneJournal([{ text: "Rain", photos: [{ md5: "ab", type: "png" }] }]),
  "photos/ab.png": PNG_BYTES,
});

function createPhotoPick({ files }) {
  const uris = ["picked/first", "picked/second"];
  for (const uri of uris) files.bytesByPath.set(uri, Buffer.from(uri));
  return { status: "picked", uris };
}

function expireDeletedItems({ ports }) {
  ports.clock.advanceBy(31 * DAY_MS);
  return [];
}

/**
 * By command name, a function that prepares services seeded with the sample dataset and returns the
 * command's arguments after the first.
 */
export const PREPARE_BY_COMMAND = {
  addTasks: () => [[NEW_TASK]],
  applyTimeZoneChange({ ports }) {
    ports.clock.setTimeZone("Pacific/Auckland");
    return [];
  },
  attachPhotos({ ports }) {
    ports.photos.pickPhotos = async () => createPhotoPick(ports);
    return [NOTE];
  },
  catchUpTasks({ ports }) {
    ports.clock.advanceBy(5 * DAY_MS);
    return ["today"];
  },
  claimLockOffer: () => [],
  async commitImport(services) {
    const plan = await previewFile("journal.zip", JOURNAL_ZIP, services);
    return [{ plan, moodByName: new Map() }, IDLE_CONTROL];
  },
  completeTask: () => [COMPLETION],
  deleteEvent: () => [OCCURRENCES],
  deleteItem: () => [SERIES],
  deleteTag: () => [{ kind: "member", id: SAMPLE_IDS.member }],
  async discardIfEmpty(services) {
    await saveNote(services, {
      id: NEW_ID,
      title: "",
      bodyHtml: "",
      colour: "plain",
      pinned: false,
    });
    return [{ type: "note", id: NEW_ID }];
  },
  async importData() {
    const dataset = { ...createSampleDataset(), subtasks: [] };
    dataset.images[0].bytes = [1];
    const source = await createSeededServices({ dataset, settings: { theme: "plum" } });
    return [createReadableFile("export.json", await exportText(source)), CONFIRMED];
  },
  moveEvent: () => [{ ...OCCURRENCES, scope: "this", span: SAMPLE.events[2].span }],
  async purgeExpiredItems(services) {
    await deleteItem(services, NOTE);
    return expireDeletedItems(services);
  },
  async purgeItem(services) {
    await deleteItem(services, SERIES);
    return [SERIES];
  },
  async recoverPhotoPick({ ports }) {
    ports.photos.takeInterruptedPick = async () => createPhotoPick(ports);
    await writeTextFile(
      ports.files,
      { directory: "state", name: "photo-pick-owner.json" },
      JSON.stringify(NOTE),
    );
    // Each attempt would consume the file.
    ports.files.remove = async () => {};
    return [];
  },
  removeImage: () => [{ owner: NOTE, imageId: SAMPLE_IDS.noteImage }],
  reopenTask: async (services) => [
    { ...COMPLETION, ...(await completeTask(services, COMPLETION)) },
  ],
  rescheduleTask: () => [{ id: SAMPLE_IDS.task, dueAt: null, dueDate: "2027-02-01" }],
  respondToNotification() {
    const payload = { targetType: "habit", targetId: SAMPLE_IDS.habit, date: "2027-01-07" };
    return [{ action: "done", notification: { payload } }];
  },
  async restoreItem(services) {
    await deleteItem(services, SERIES);
    return [SERIES];
  },
  async restoreSnapshot(services) {
    await runMaintenance(services);
    await completeTask(services, COMPLETION);
    const [snapshot] = await listSnapshots(services.ports.files);
    return [snapshot, CONFIRMED];
  },
  runMaintenance: expireDeletedItems,
  saveAppearance: () => [{ theme: "plum" }],
  saveCategory: () => [{ id: NEW_ID, name: "Travel" }],
  saveEntry: () => [{ ...SAMPLE.diaryEntries[0], bodyHtml: "<p>Edited</p>" }],
  saveEvent: () => [
    { ...OCCURRENCES, draft: { ...SAMPLE.events[0], title: "Review", reminders: [] } },
  ],
  saveGoal: () => [
    { ...SAMPLE.goals[0], taskIds: [SAMPLE_IDS.task, NEW_ID], newTasks: [NEW_TASK] },
  ],
  saveHabit: () => [{ ...SAMPLE.habits[0], weekdays: [1], reminders: [NEW_REMINDER] }],
  saveLabel: () => [{ ...SAMPLE.labels[0], name: "House" }],
  saveMember: () => [{ ...SAMPLE.members[0], name: "Samira" }],
  saveNote: () => [{ ...SAMPLE.notes[0], bodyHtml: "<p>Edited</p>" }],
  saveReminders: () => [
    { target: { targetType: "note", targetId: NOTE.id }, reminders: [NEW_REMINDER] },
  ],
  async saveTasks(services) {
    const { draft } = await readTask(services, SAMPLE_IDS.task);
    const edited = { ...draft, labelIds: [], subtasks: [NEW_SUBTASK], reminders: [NEW_REMINDER] };
    return [[edited, createTaskDraft(NEW_ID, { title: "Mow" })]];
  },
  setCrashReports: () => [false],
  setDiaryLock: () => [true],
  setHabitArchived: () => [{ id: SAMPLE_IDS.habit, archived: true }],
  setHabitDay: () => [{ habitId: SAMPLE_IDS.habit, date: "2027-01-04", mark: "checked" }],
  setSubtasksDone: () => [
    { taskId: SAMPLE_IDS.task, subtaskIds: [SAMPLE_IDS.subtask], done: true },
  ],
  shareExport: async (services) => [await exportData(services, IDLE_CONTROL)],
  skipOccurrence: () => [SAMPLE_IDS.task],
  async undoTaskMove(services) {
    services.ports.clock.advanceBy(5 * DAY_MS);
    return [await catchUpTasks(services, "today")];
  },
  undoEventChange: async (services) => [await deleteEvent(services, OCCURRENCES)],
  async undoImport(services) {
    await importFile(services, "journal.zip", JOURNAL_ZIP);
    return [IDLE_CONTROL];
  },
};
