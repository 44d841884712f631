import { saveLabel } from "@/commands/tags";
import { completeTask, reopenTask } from "@/commands/tasks/complete-task";
import { saveTasks } from "@/commands/tasks/edit-task";
import { deleteItem } from "@/commands/trash";
import { goals } from "@/db/schema/goals";

import { formatTestDue, parseTestDue } from "../support/format-due";
import { listPending, listPendingTimes, settleReminders } from "../support/notifications";
import { createReminder, createRepeatReminder } from "../support/reminders";
import { addTask, createSubtask, listTasks, readTask } from "../support/tasks";
import { parseWallClock } from "../support/test-clock";
import { createTestId, createTestServices } from "../support/test-services";

const weekly = createRepeatReminder({ freq: "weekly", weekdays: [1] });
let services;

beforeEach(() => {
  services = createTestServices({ now: "2027-01-03T12:00" });
});

function addWeeklyTask(fields) {
  return addTask(services, { ...parseTestDue("2027-01-04T09:00"), reminders: [weekly], ...fields });
}

function markDone({ id }) {
  return completeTask(services, { id, openSubtasks: "tick" });
}

async function readOpenTasks() {
  const tasks = await listTasks(services);
  return Promise.all(tasks.map(async ({ id }) => (await readTask(services, id)).draft));
}

async function listOpenDues() {
  return (await listTasks(services)).map((task) => formatTestDue(task));
}

test("the copy has a new id, the same fields and unticked subtasks", async () => {
  const label = { id: createTestId(), name: "Home", colour: "#2767A0" };
  await saveLabel(services, label);
  const fields = { title: "Bins", notes: "Green", priority: "high", labelIds: [label.id] };
  const task = await addWeeklyTask({ ...fields, subtasks: [createSubtask("Glass")] });
  await markDone(task);

  const [copy] = await readOpenTasks();
  expect(copy.id).not.toBe(task.id);
  expect(copy).toMatchObject({
    ...fields,
    ...parseTestDue("2027-01-11T09:00"),
    subtasks: [{ title: "Glass", done: false }],
  });
});

test("a completed task that was given a new repeat can be reopened", async () => {
  const task = await addWeeklyTask();
  await markDone(task);
  await addTask(services, { ...task, reminders: [createRepeatReminder({ freq: "daily" })] });
  await reopenTask(services, task);

  expect(await listOpenDues()).toEqual(["2027-01-04T09:00", "2027-01-11T09:00"]);
});

test("the copy does not join the goal", async () => {
  const goal = { id: createTestId(), title: "Tidy", searchText: "tidy", createdAt: 0 };
  await services.database.write((transaction) => transaction.insert(goals).values(goal));
  await markDone(await addWeeklyTask({ goalId: goal.id }));

  expect(await readOpenTasks()).toMatchObject([{ goalId: null }]);
});

test("the copy takes the repeating and relative reminders, not a fixed one", async () => {
  const relative = createReminder({ offsetMinutes: 60 });
  const fixed = createReminder({ fireAt: parseWallClock("2027-01-05T12:00") });
  await markDone(await addWeeklyTask({ reminders: [weekly, relative, fixed] }));

  const [copy] = await readOpenTasks();
  expect(new Set(copy.reminders)).toEqual(new Set([weekly, relative]));
});

test("nothing fires on the due day of a task completed early", async () => {
  await markDone(
    await addWeeklyTask({ reminders: [weekly, createReminder({ offsetMinutes: 7 * 1440 })] }),
  );

  expect((await listPendingTimes(services))[0]).toBe("2027-01-11T09:00");
});

test("a copy moved back into its silent days fires on its new due day", async () => {
  await markDone(await addWeeklyTask());
  const [copy] = await readOpenTasks();
  await saveTasks(services, [{ ...copy, ...parseTestDue("2027-01-04T09:00") }]);

  expect((await listPendingTimes(services))[0]).toBe("2027-01-04T09:00");
});

test("a failure while the reminders move leaves everything as it was", async () => {
  const task = await addWeeklyTask();
  await settleReminders(services);
  const { databaseFile } = services.ports;
  const tablesBefore = databaseFile.dumpTables();
  databaseFile.onStatement = (sql) => {
    if (sql.startsWith('update "reminders"')) throw new Error("SQLITE_FULL");
  };

  await expect(markDone(task)).rejects.toThrow();
  expect(databaseFile.dumpTables()).toEqual(tablesBefore);
});

test("undo removes an untouched copy and returns the reminder", async () => {
  const task = await addWeeklyTask();
  const pendingBefore = await listPending(services);
  await markDone(task);
  await settleReminders(services);
  await reopenTask(services, task);

  expect(await readOpenTasks()).toEqual([task]);
  expect(await listPending(services)).toEqual(pendingBefore);
});

test("undo keeps an edited copy, which keeps the series", async () => {
  const task = await addWeeklyTask();
  await markDone(task);
  const [copy] = await readOpenTasks();
  await saveTasks(services, [{ ...copy, title: "Edited" }]);
  await reopenTask(services, task);

  expect(await readOpenTasks()).toMatchObject([
    { id: task.id, reminders: [] },
    { title: "Edited", reminders: [weekly] },
  ]);
});

test("complete, undo, complete leaves one open task", async () => {
  const task = await addWeeklyTask();
  await markDone(task);
  await reopenTask(services, task);
  await markDone(task);

  expect(await listOpenDues()).toEqual(["2027-01-11T09:00"]);
});

test("undoing two completions in turn leaves the first task alone", async () => {
  const task = await addWeeklyTask();
  const pendingBefore = await listPending(services);
  await markDone(task);
  const [copy] = await readOpenTasks();
  await markDone(copy);
  await reopenTask(services, copy);
  await reopenTask(services, task);

  expect(await readOpenTasks()).toEqual([task]);
  expect(await listPending(services)).toEqual(pendingBefore);
});

test("completing twice at once is completing once", async () => {
  const task = await addWeeklyTask();
  await Promise.all([markDone(task), markDone(task)]);

  expect(await listOpenDues()).toEqual(["2027-01-11T09:00"]);
});

test("a task whose repeat is switched off recurs silently", async () => {
  await markDone(await addWeeklyTask({ reminders: [{ ...weekly, enabled: false }] }));

  expect(await listOpenDues()).toEqual(["2027-01-11T09:00"]);
  expect(await listPending(services)).toEqual([]);
});

test("removing the rule ends the series", async () => {
  const task = await addWeeklyTask();
  await saveTasks(services, [{ ...task, reminders: [] }]);
  await markDone(task);

  expect(await listOpenDues()).toEqual([]);
});

test("reopening a task takes the series back from its deleted copy", async () => {
  const task = await addWeeklyTask();
  await markDone(task);
  const [copy] = await readOpenTasks();
  await deleteItem(services, { type: "task", id: copy.id });
  await reopenTask(services, task);

  expect(await readOpenTasks()).toEqual([task]);
});
