import fc from "fast-check";

import { deleteTag, saveCategory, saveLabel, saveMember } from "@/commands/tags";
import { completeTask, reopenTask } from "@/commands/tasks/complete-task";
import { saveTasks, setSubtasksDone } from "@/commands/tasks/edit-task";
import { deleteItem, purgeExpiredItems, restoreItem } from "@/commands/trash";
import { selectTodayProgress } from "@/db/queries/task-counts";
import { selectTodayTaskPage } from "@/db/queries/task-lists";
import { addCalendarDays, DAY_MS } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { createDue } from "@/lib/tasks/due";
import { getDueSortKey, getTodaySortKey, sortTasks } from "@/lib/tasks/order";
import { PRIORITIES } from "@/lib/tasks/priority";
import { createTaskDraft } from "@/lib/tasks/task";

import { addTask, createSubtask, listTasks, readAllPages, readTask } from "./support/tasks";
import { parseWallClock } from "./support/test-clock";
import { createTestId, createTestServices } from "./support/test-services";

let services;

beforeEach(() => {
  services = createTestServices();
});

async function addTag(saveTag, name) {
  const id = createTestId();
  await saveTag(services, { id, name, colour: "#2767A0" });
  return id;
}

describe("saving", () => {
  test("stores every field", async () => {
    const assigneeId = await addTag(saveMember, "Sam");
    const draft = await addTask(services, {
      title: "Robert'); DROP TABLE tasks; --",
      notes: "Line one\nLine two 🎉",
      priority: "medium",
      dueAt: parseWallClock("2027-01-09T14:30"),
      isChecklist: true,
      labelIds: [await addTag(saveLabel, "Home")],
      assigneeId,
      subtasks: [createSubtask("007"), createSubtask('"[Milk]"', { done: true, assigneeId })],
    });

    expect(await readTask(services, draft.id)).toEqual({
      draft,
      completedAt: null,
      continuesSeries: false,
    });
  });

  test.each([
    ["  ", "Enter a title."],
    ["x".repeat(201), "Use 200 characters or fewer."],
  ])("refuses an invalid title (%#)", async (title, message) => {
    await expect(addTask(services, { title })).rejects.toMatchObject({
      fieldErrors: { title: message },
    });
  });

  test("announces only the kinds that changed", async () => {
    const listener = jest.fn();
    services.database.subscribe(listener);
    await addTask(services);

    expect(listener.mock.calls).toEqual([[["task"]]]);
  });

  test("a failed write does not affect one that overlaps it", async () => {
    await Promise.allSettled([
      addTask(services, { title: "Dangling", labelIds: [createTestId()] }),
      addTask(services, { title: "Valid" }),
    ]);

    expect(await listTasks(services)).toMatchObject([{ title: "Valid" }]);
  });
});

describe("lists", () => {
  test("Today has overdue tasks, then today's, each by priority then time", async () => {
    for (const [title, priority, date, time] of [
      ["today all-day", "none", "2027-01-07", null],
      ["tomorrow", "high", "2027-01-08", "00:00"],
      ["today 15:00", "none", "2027-01-07", "15:00"],
      ["overdue 09:00", "none", "2027-01-07", "09:00"],
      ["today high", "high", "2027-01-07", "23:00"],
      ["overdue yesterday", "none", "2027-01-06", null],
      ["overdue low", "low", "2027-01-07", "09:30"],
    ]) {
      await addTask(services, { title, priority, ...createDue(date, time, "Europe/London") });
    }

    const tasks = await readAllPages(services, selectTodayTaskPage, []);
    expect(tasks.map((task) => task.title)).toEqual([
      "overdue low",
      "overdue yesterday",
      "overdue 09:00",
      "today high",
      "today 15:00",
      "today all-day",
    ]);
  });

  test.each([
    ["Today", () => readAllPages(services, selectTodayTaskPage, []), getTodaySortKey],
    ["Tasks", () => listTasks(services), getDueSortKey],
  ])("the pages of %s hold each task once, in order", async (_name, readTasks, getSortKey) => {
    const taskFields = fc.record({
      priority: fc.constantFrom(...PRIORITIES),
      dayOffset: fc.integer({ min: -3, max: 0 }),
      time: fc.constantFrom(null, "00:00", "09:59", "10:00", "23:59"),
    });
    const timeZones = fc.constantFrom("America/Los_Angeles", "Pacific/Auckland");

    const property = fc.asyncProperty(
      fc.array(taskFields, { minLength: 60, maxLength: 100 }),
      timeZones,
      async (fieldsList, timeZone) => {
        services = createTestServices({ timeZone });
        const drafts = fieldsList.map(({ priority, dayOffset, time }) =>
          createTaskDraft(createTestId(), {
            title: "Task",
            priority,
            ...createDue(addCalendarDays("2027-01-07", dayOffset), time, timeZone),
          }),
        );
        await saveTasks(services, drafts);

        const tasks = await readTasks();
        expect(tasks.map(({ id }) => id).sort()).toEqual(drafts.map(({ id }) => id));
        expect(tasks).toEqual(sortTasks(tasks, getSortKey, readTimeContext(services.ports.clock)));
      },
    );
    await fc.assert(property, { numRuns: 4 });
  });

  test("progress counts completions by local day", async () => {
    services = createTestServices({ now: "2027-01-06T23:59", timeZone: "Pacific/Auckland" });
    await completeTask(services, { id: (await addTask(services)).id, openSubtasks: "ask" });
    services.ports.clock.setWallClock("2027-01-07T00:00");
    await completeTask(services, { id: (await addTask(services)).id, openSubtasks: "ask" });

    const progress = await services.database.read((reader) =>
      selectTodayProgress(reader, readTimeContext(services.ports.clock)),
    );
    expect(progress.completedByDay.map((day) => day.count)).toEqual([0, 0, 0, 0, 0, 1, 1]);
  });
});

describe("completing a task that has an unticked subtask", () => {
  let task;

  beforeEach(async () => {
    task = await addTask(services, {
      subtasks: [createSubtask("Ticked", { done: true }), createSubtask("Open")],
    });
  });

  test("needs confirmation", async () => {
    const { status } = await completeTask(services, { id: task.id, openSubtasks: "ask" });

    expect(status).toBe("needsConfirmation");
    expect(await readTask(services, task.id)).toEqual({
      draft: task,
      completedAt: null,
      continuesSeries: false,
    });
  });

  test("is undone together with the ticks that it made", async () => {
    const { tickedSubtaskIds } = await completeTask(services, {
      id: task.id,
      openSubtasks: "tick",
    });
    await reopenTask(services, { id: task.id, tickedSubtaskIds });

    expect(await readTask(services, task.id)).toEqual({
      draft: task,
      completedAt: null,
      continuesSeries: false,
    });
  });

  test("does not happen when the last subtask is ticked", async () => {
    await setSubtasksDone(services, {
      taskId: task.id,
      subtaskIds: [task.subtasks[1].id],
      done: true,
    });

    expect(await listTasks(services)).toMatchObject([{ doneSubtaskCount: 2, completedAt: null }]);
  });
});

describe("deleting a task", () => {
  async function deleteAndRestore(task, dayCount) {
    await deleteItem(services, { type: "task", id: task.id });
    services.ports.clock.advanceBy(dayCount * DAY_MS);
    await purgeExpiredItems(services);
    await restoreItem(services, { type: "task", id: task.id });
  }

  test("can be reversed after 29 days", async () => {
    const task = await addTask(services, {
      labelIds: [await addTag(saveLabel, "Home")],
      subtasks: [createSubtask("Milk")],
    });
    await deleteAndRestore(task, 29);

    expect((await readTask(services, task.id)).draft).toEqual(task);
  });

  test("is final after 30 days", async () => {
    await deleteAndRestore(await addTask(services, { subtasks: [createSubtask("Milk")] }), 30);

    expect(services.ports.databaseFile.dumpTables()).toMatchObject({ tasks: [], subtasks: [] });
  });
});

describe("tags", () => {
  test.each([
    ["label", saveLabel],
    ["category", saveCategory],
  ])("a %s name is unique after trimming and case folding", async (_kind, saveTag) => {
    await addTag(saveTag, "Работа");

    await expect(addTag(saveTag, " РАБОТА ")).rejects.toThrow("“Работа” already exists.");
  });

  test("deleting a label removes it from its tasks", async () => {
    const id = await addTag(saveLabel, "Home");
    const task = await addTask(services, { labelIds: [id] });
    await deleteTag(services, { kind: "label", id });

    expect((await readTask(services, task.id)).draft.labelIds).toEqual([]);
  });

  test("deleting a member clears task and item assignees", async () => {
    const id = await addTag(saveMember, "Sam");
    const task = await addTask(services, {
      assigneeId: id,
      subtasks: [createSubtask("Milk", { assigneeId: id })],
    });
    await deleteTag(services, { kind: "member", id });

    expect((await readTask(services, task.id)).draft).toMatchObject({
      assigneeId: null,
      subtasks: [{ assigneeId: null }],
    });
  });
});
