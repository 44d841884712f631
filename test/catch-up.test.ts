import { catchUpTasks } from "@/commands/tasks/catch-up";
import { completeTask, reopenTask } from "@/commands/tasks/complete-task";
import { saveTasks } from "@/commands/tasks/edit-task";
import { undoTaskMove } from "@/commands/tasks/task-move-undo";
import { deleteItem } from "@/commands/trash";

import { formatTestDue, parseTestDue } from "./support/format-due";
import {
  listPendingTimes,
  pressNotificationButton,
  settleReminders,
} from "./support/notifications";
import { createReminder, createRepeatReminder } from "./support/reminders";
import { addTask, listTasks } from "./support/tasks";
import { createTestServices } from "./support/test-services";

let services;

beforeEach(() => {
  services = createTestServices({ now: "2027-01-07T10:00" });
});

function addTaskDue(due, fields) {
  return addTask(services, { ...parseTestDue(due), ...fields });
}

async function listOpenDues() {
  return (await listTasks(services)).map((task) => formatTestDue(task));
}

test.each([
  ["2027-01-02", "today", "2027-01-07"],
  ["2027-01-02", "tomorrow", "2027-01-08"],
  ["2027-01-05T17:30", "today", "2027-01-07T17:30"],
  ["2026-07-01T17:30", "today", "2027-01-07T17:30"],
  ["2027-01-05T08:00", "today", "2027-01-07"],
  ["2027-01-05T10:00", "today", "2027-01-07"],
  ["2027-01-07T09:59", "today", "2027-01-07"],
  ["2027-01-05T08:00", "tomorrow", "2027-01-08T08:00"],
  ["2027-01-07", "tomorrow", "2027-01-07"],
  ["2027-01-07T10:01", "tomorrow", "2027-01-07T10:01"],
  [null, "today", null],
])("a task due %s, caught up to %s, is due %s", async (due, target, expected) => {
  await addTaskDue(due);
  await catchUpTasks(services, target);

  expect(await listOpenDues()).toEqual([expected]);
});

test("completed and deleted tasks do not move", async () => {
  await completeTask(services, { id: (await addTaskDue("2027-01-02")).id, openSubtasks: "keep" });
  await deleteItem(services, { type: "task", id: (await addTaskDue("2027-01-02")).id });

  expect((await catchUpTasks(services, "today")).movedTasks).toEqual([]);
});

describe("a snoozed reminder at the due time", () => {
  beforeEach(async () => {
    await addTaskDue("2027-01-07T10:30", { reminders: [createReminder({ offsetMinutes: 0 })] });
    await settleReminders(services);
    services.ports.clock.setWallClock("2027-01-07T10:31");
    await pressNotificationButton(services, "snooze");
  });

  test("follows the task and loses its snooze", async () => {
    await catchUpTasks(services, "tomorrow");

    expect(await listPendingTimes(services)).toEqual(["2027-01-08T10:30"]);
  });

  test("gets its snooze back on undo", async () => {
    await undoTaskMove(services, await catchUpTasks(services, "tomorrow"));

    expect(await listPendingTimes(services)).toEqual(["2027-01-07T10:41"]);
  });
});

describe("a repeating task that was made all-day", () => {
  let task;

  beforeEach(async () => {
    const reminders = [createRepeatReminder({ freq: "weekly", weekdays: [1], time: "07:00" })];
    task = await addTaskDue("2027-01-04T08:15", { reminders });
    await catchUpTasks(services, "today");
  });

  test("returns to its own time at its next occurrence", async () => {
    await completeTask(services, { id: task.id, openSubtasks: "keep" });

    const [next] = await listTasks(services);
    expect(formatTestDue(next)).toBe("2027-01-11T08:15");
    expect(next.rule).toStrictEqual(task.reminders[0].rule);
  });

  test("keeps its own time through a second catch-up", async () => {
    services.ports.clock.setWallClock("2027-01-08T12:00");
    await catchUpTasks(services, "today");
    await completeTask(services, { id: task.id, openSubtasks: "keep" });

    expect(await listOpenDues()).toEqual(["2027-01-11T08:15"]);
  });

  test("keeps its own time through an undone completion", async () => {
    await completeTask(services, { id: task.id, openSubtasks: "keep" });
    await reopenTask(services, { id: task.id });
    await completeTask(services, { id: task.id, openSubtasks: "keep" });

    expect(await listOpenDues()).toEqual(["2027-01-11T08:15"]);
  });
});

test("undo restores every row", async () => {
  await addTaskDue("2027-01-02");
  await addTaskDue("2027-01-05T17:30", { reminders: [createReminder({ offsetMinutes: 60 })] });
  await addTaskDue("2027-01-04T09:00", { reminders: [createRepeatReminder()] });
  await settleReminders(services);
  const tablesBefore = services.ports.databaseFile.dumpTables();

  await undoTaskMove(services, await catchUpTasks(services, "today"));
  await settleReminders(services);

  expect(services.ports.databaseFile.dumpTables()).toEqual(tablesBefore);
});

test("undo leaves a task that was edited after the catch-up", async () => {
  const edited = await addTaskDue("2027-01-02");
  await addTaskDue("2027-01-03");
  const result = await catchUpTasks(services, "today");
  await saveTasks(services, [{ ...edited, dueDate: "2027-02-01" }]);
  await undoTaskMove(services, result);

  expect(await listOpenDues()).toEqual(["2027-01-03", "2027-02-01"]);
});

test("each update seeks its rows instead of scanning the table", async () => {
  await addTaskDue("2027-01-04T09:00", { reminders: [createRepeatReminder()] });
  await settleReminders(services);
  const { databaseFile } = services.ports;
  const planSteps = [];
  databaseFile.onStatement = (sql, parameters) => {
    if (!sql.startsWith("update")) return;
    const plan = databaseFile.runQuery(`explain query plan ${sql}`, parameters);
    planSteps.push(...plan.map((row) => row.at(-1)));
  };

  await undoTaskMove(services, await catchUpTasks(services, "today"));

  expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH tasks/));
  expect(planSteps).not.toContainEqual(expect.stringMatching(/^SCAN (tasks|reminders)/));
});
