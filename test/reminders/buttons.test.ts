import { respondToNotification } from "@/commands/reminders/respond";
import { saveTasks } from "@/commands/tasks/edit-task";
import { createServices } from "@/services";

import { formatTestDue, parseTestDue } from "../support/format-due";
import {
  advanceTo,
  listDelivered,
  listPendingTimes,
  pressNotificationButton,
} from "../support/notifications";
import { addRemindedItem } from "../support/reminder-targets";
import { createReminder, createRepeatReminder } from "../support/reminders";
import { addTask, createSubtask, listTasks } from "../support/tasks";
import { createTestServices } from "../support/test-services";

let services;

beforeEach(() => {
  services = createTestServices({ now: "2027-01-04T08:00" });
});

/** Adds a task due at 09:00 and waits until two minutes after its notification. */
async function addNotifiedTask(fields) {
  const reminders = [createReminder({ offsetMinutes: 0 })];
  const task = await addTask(services, {
    ...parseTestDue("2027-01-04T09:00"),
    reminders,
    ...fields,
  });
  await advanceTo(services, "2027-01-04T09:02");
  return task;
}

test("a tap opens the task", async () => {
  const task = await addNotifiedTask();

  expect(await pressNotificationButton(services, "open")).toBe(`/task/${task.id}`);
});

describe("Snooze", () => {
  test("replaces the notification with one in ten minutes", async () => {
    await addNotifiedTask();
    await pressNotificationButton(services, "snooze");

    expect(await listDelivered(services)).toEqual([]);
    expect(await listPendingTimes(services)).toEqual(["2027-01-04T09:12"]);
  });

  test("survives a restart that finds the queue empty", async () => {
    await addNotifiedTask();
    await pressNotificationButton(services, "snooze");
    await advanceTo(services, "2027-01-04T09:05");
    services.ports.notificationState.pendingNotifications = [];

    expect(await listPendingTimes(createServices(services.ports))).toEqual(["2027-01-04T09:12"]);
  });

  test("survives renaming the task", async () => {
    const task = await addNotifiedTask();
    await pressNotificationButton(services, "snooze");
    await saveTasks(services, [{ ...task, title: "Renamed" }]);

    expect(await listPendingTimes(services)).toEqual(["2027-01-04T09:12"]);
  });

  test("can be pressed again on the snoozed notification", async () => {
    await addNotifiedTask();
    await pressNotificationButton(services, "snooze");
    await advanceTo(services, "2027-01-04T09:15");
    await pressNotificationButton(services, "snooze");

    expect(await listPendingTimes(services)).toEqual(["2027-01-04T09:25"]);
  });

  test("counts within the 50", async () => {
    await addNotifiedTask({ reminders: [createRepeatReminder()] });
    await pressNotificationButton(services, "snooze");

    const times = await listPendingTimes(services);
    expect(times).toHaveLength(50);
    expect(times.slice(0, 2)).toEqual(["2027-01-04T09:12", "2027-01-05T09:00"]);
  });
});

describe("Done", () => {
  test("completes the task without opening the app", async () => {
    await addNotifiedTask();

    expect(await pressNotificationButton(services, "done")).toBeNull();
    expect(await listTasks(services, { completed: true })).toHaveLength(1);
  });

  test("opens the subtask prompt when some are unticked", async () => {
    const task = await addNotifiedTask({ subtasks: [createSubtask("Socks")] });

    expect(await pressNotificationButton(services, "done")).toBe(`/task/${task.id}?complete=1`);
    expect(await listTasks(services)).toHaveLength(1);
  });

  test("delivered twice advances a repeating task once", async () => {
    await addNotifiedTask({ reminders: [createRepeatReminder()] });
    const [notification] = await listDelivered(services);
    await respondToNotification(services, { action: "done", notification });
    await respondToNotification(services, { action: "done", notification });

    expect((await listTasks(services)).map((task) => formatTestDue(task))).toEqual([
      "2027-01-05T09:00",
    ]);
  });

  test("after midnight checks the habit for the notification's day", async () => {
    await addRemindedItem(services, "habit", createRepeatReminder({ time: "23:30" }));
    await advanceTo(services, "2027-01-05T00:10");
    await pressNotificationButton(services, "done");

    expect(services.ports.databaseFile.runQuery("select date from habit_checks")).toEqual([
      ["2027-01-04"],
    ]);
  });
});
