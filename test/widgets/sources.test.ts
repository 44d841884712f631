import fc from "fast-check";

import { saveTasks } from "@/commands/tasks/edit-task";
import { selectTodayTaskPage } from "@/db/queries/task-lists";
import { insertDataset } from "@/db/writes/dataset";
import { createEmptyDataset } from "@/lib/dataset/dataset";
import { addCalendarDays, HOUR_MS } from "@/lib/date/calendar-date";
import { diaryEntrySchema } from "@/lib/diary/entry";
import { reminderSchema } from "@/lib/reminders/reminder";
import { createDue } from "@/lib/tasks/due";
import { PRIORITIES } from "@/lib/tasks/priority";
import { createTaskDraft } from "@/lib/tasks/task";

import { readAllPages } from "../support/tasks";
import { createTestId, createTestServices } from "../support/test-services";

import { getPublishedSnapshot, listWidgetTitles } from "./support";

const taskArbitrary = fc.record({
  priority: fc.constantFrom(...PRIORITIES),
  dayOffset: fc.integer({ min: 0, max: 4 }),
  time: fc.constantFrom(null, null, "00:00", "09:00", "14:00", "23:59"),
});

test("for a week after it is written, the snapshot holds the first five rows of Today", async () => {
  const property = fc.asyncProperty(
    fc.array(taskArbitrary, { maxLength: 100, size: "max" }),
    fc.constantFrom("America/Los_Angeles", "Pacific/Auckland"),
    fc.integer({ min: 0, max: 7 * 24 }),
    async (tasks, timeZone, elapsedHours) => {
      const services = createTestServices({ timeZone });
      const drafts = tasks.map(({ priority, dayOffset, time }, index) => {
        const due = createDue(addCalendarDays("2027-01-07", dayOffset), time, timeZone);
        return createTaskDraft(createTestId(), { title: `Task ${index}`, priority, ...due });
      });
      await saveTasks(services, drafts);
      await services.refreshSystem();
      services.ports.clock.advanceBy(elapsedHours * HOUR_MS);

      const todayTasks = await readAllPages(services, selectTodayTaskPage, []);
      const expected = todayTasks.slice(0, 5).map((task) => task.title);
      expect(listWidgetTitles(services, "tasks")).toEqual(expected);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

test("the task query seeks in indexes and sorts nothing", async () => {
  const services = createTestServices();
  const { databaseFile } = services.ports;
  await services.database.open();
  databaseFile.onStatement = jest.fn();
  await services.widgetWriter.refreshWidgets();

  const [sql, parameters] = databaseFile.onStatement.mock.calls.find(([text]) =>
    text.includes('from "tasks"'),
  );
  const plan = databaseFile.runQuery(`explain query plan ${sql}`, parameters).join("\n");
  expect(plan).toContain("tasks_open_by_priority (priority=? AND due_date");
  expect(plan).not.toMatch(/SCAN|tasks_open_by_due|B-TREE FOR (LAST|RIGHT|ORDER)/);
});

test("a diary entry's reminder reveals none of its text", async () => {
  const services = createTestServices();
  const now = services.ports.clock.now();
  const entry = diaryEntrySchema.parse({
    id: createTestId(),
    date: "2027-01-07",
    bodyHtml: "<p>A secret</p>",
    imageIds: [],
    createdAt: now,
    updatedAt: now,
  });
  const reminder = reminderSchema.parse({
    id: createTestId(),
    targetType: "diary",
    targetId: entry.id,
    fireAt: now + HOUR_MS,
    enabled: true,
  });
  const dataset = { ...createEmptyDataset(), diaryEntries: [entry], reminders: [reminder] };
  await services.database.write((transaction) => insertDataset(transaction, dataset));
  await services.refreshSystem();

  expect(listWidgetTitles(services, "reminders")).toEqual(["Diary reminder"]);
  expect(JSON.stringify(getPublishedSnapshot(services))).not.toContain("secret");
});
