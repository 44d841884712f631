import { saveHabit, setHabitArchived, setHabitDay } from "@/commands/habits";
import { completeTask, reopenTask } from "@/commands/tasks/complete-task";
import { saveTasks } from "@/commands/tasks/edit-task";
import { deleteItem, restoreItem } from "@/commands/trash";
import { REMINDER_TARGET_TYPES } from "@/ports/reminder-scheduler";
import { createServices } from "@/services";

import { parseTestDue } from "../support/format-due";
import {
  advanceTo,
  flushPromises,
  listDelivered,
  listPending,
  listPendingTimes,
  pressNotificationButton,
  settleReminders,
} from "../support/notifications";
import { addRemindedItem } from "../support/reminder-targets";
import { createReminder, createRepeatReminder } from "../support/reminders";
import { addTask, listTasks } from "../support/tasks";
import { parseWallClock } from "../support/test-clock";
import { createTestId, createTestServices } from "../support/test-services";

let services;

beforeEach(() => {
  services = createTestServices({ now: "2027-01-04T08:00" });
});

function createFixedReminder(wallClock) {
  return createReminder({ fireAt: parseWallClock(wallClock) });
}

describe("with two daily reminders", () => {
  beforeEach(async () => {
    await addRemindedItem(services, "task", createRepeatReminder({ time: "09:00" }));
    await addRemindedItem(services, "note", createRepeatReminder({ time: "18:00" }));
    await flushPromises();
  });

  test("saving has scheduled the earliest 50 firings", async () => {
    expect(await services.ports.reminderScheduler.pending()).toHaveLength(50);
    expect(services.reminderReconciler.getStatus()).toMatchObject({
      scheduledThrough: parseWallClock("2027-01-28T18:00"),
      hasMore: true,
    });
  });

  test("after a refill, only the new 50th asks to open the app", async () => {
    await advanceTo(services, "2027-01-06T12:00");

    const bodies = (await listPending(services)).map(({ body }) => body);
    expect(bodies).toEqual([...Array(49).fill(""), "Open the app to keep reminders coming."]);
  });

  test("osNotificationId holds each reminder's earliest firing", async () => {
    await advanceTo(services, "2027-01-05T08:00");
    const [first, second] = await listPending(services);

    const rows = services.ports.databaseFile.runQuery(
      "select os_notification_id from reminders order by id",
    );
    expect(rows.flat()).toEqual([first.osNotificationId, second.osNotificationId]);
  });

  test("an unrelated change schedules nothing", async () => {
    const schedule = jest.spyOn(services.ports.reminderScheduler, "schedule");
    await addTask(services);
    await settleReminders(services);

    expect(schedule).not.toHaveBeenCalled();
  });

  test("a launch re-arms notifications that are listed as pending", async () => {
    const schedule = jest.spyOn(services.ports.reminderScheduler, "schedule");
    await createServices(services.ports).startApp();
    await flushPromises();

    expect(schedule).toHaveBeenCalledTimes(50);
  });

  test.each([
    ["a resume", () => services.ports.lifecycle.emit("active")],
    ["a permission grant", () => services.reminderReconciler.requestPermission()],
    ["a background refill", () => services.refreshSystem()],
    ["the next minute", () => services.ports.clock.advanceBy(60_000)],
  ])("%s refills the queue", async (_name, triggerRun) => {
    await services.startApp();
    await flushPromises();
    services.ports.notificationState.pendingNotifications = [];
    triggerRun();
    await flushPromises();

    expect(await services.ports.reminderScheduler.pending()).toHaveLength(50);
  });

  test("a failed cancellation never takes the queue past 50", async () => {
    const reminder = createFixedReminder("2027-01-04T12:00");
    const task = await addTask(services, { reminders: [reminder] });
    await flushPromises();
    jest.spyOn(services.ports.reminderScheduler, "cancel").mockRejectedValue(new Error("Refused"));
    await saveTasks(services, [
      { ...task, reminders: [{ ...reminder, fireAt: reminder.fireAt + 60_000 }] },
    ]);

    expect(await listPending(services)).toHaveLength(50);
  });
});

test("a scheduling error keeps the reminder, and is reported until a run succeeds", async () => {
  const { notificationState } = services.ports;
  notificationState.failsScheduling = true;
  await addRemindedItem(services, "task", createFixedReminder("2027-01-04T12:00"));
  await flushPromises();
  expect(services.reminderReconciler.getStatus().hasError).toBe(true);

  notificationState.failsScheduling = false;
  expect(await listPendingTimes(services)).toEqual(["2027-01-04T12:00"]);
  expect(services.reminderReconciler.getStatus().hasError).toBe(false);
});

test("a relative reminder follows its task while a fixed one stays", async () => {
  const reminders = [
    createReminder({ offsetMinutes: 60 }),
    createFixedReminder("2027-01-05T12:00"),
  ];
  const task = await addTask(services, { ...parseTestDue("2027-01-05T16:00"), reminders });
  await settleReminders(services);
  await saveTasks(services, [{ ...task, ...parseTestDue("2027-01-09T10:00") }]);

  expect(await listPendingTimes(services)).toEqual(["2027-01-05T12:00", "2027-01-09T09:00"]);
});

test("a new reminder in the past is refused with its task", async () => {
  await expect(
    addTask(services, { reminders: [createFixedReminder("2027-01-04T07:59")] }),
  ).rejects.toThrow("Pick a future time.");
  expect(await listTasks(services)).toEqual([]);
});

test("a task whose reminder has fired can be renamed", async () => {
  const task = await addTask(services, { reminders: [createFixedReminder("2027-01-04T09:00")] });
  await advanceTo(services, "2027-01-04T10:00");
  await saveTasks(services, [{ ...task, title: "Renamed" }]);

  expect(await listTasks(services)).toMatchObject([{ title: "Renamed" }]);
});

test("a habit's reminder follows its weekdays", async () => {
  const habit = {
    id: createTestId(),
    name: "Run",
    weekdays: [1],
    reminders: [createRepeatReminder()],
  };
  await saveHabit(services, habit);
  await saveHabit(services, { ...habit, weekdays: [3, 5] });

  expect((await listPendingTimes(services)).slice(0, 2)).toEqual([
    "2027-01-06T09:00",
    "2027-01-08T09:00",
  ]);
});

test.each(["checked", "skipped"])("a habit %s today is silent today only", async (mark) => {
  const habit = await addRemindedItem(services, "habit", createRepeatReminder({ count: 2 }));
  const day = { habitId: habit.id, date: "2027-01-04" };
  await setHabitDay(services, { ...day, mark });
  expect(await listPendingTimes(services)).toEqual(["2027-01-05T09:00"]);

  await setHabitDay(services, { ...day, mark: null });
  expect(await listPendingTimes(services)).toEqual(["2027-01-04T09:00", "2027-01-05T09:00"]);
});

describe.each([
  ...REMINDER_TARGET_TYPES.map((type) => ["deleted", type, deleteItem, restoreItem]),
  [
    "completed",
    "task",
    (context, { id }) => completeTask(context, { id, openSubtasks: "keep" }),
    reopenTask,
  ],
  [
    "archived",
    "habit",
    (context, { id }) => setHabitArchived(context, { id, archived: true }),
    (context, { id }) => setHabitArchived(context, { id, archived: false }),
  ],
])("a %s %s", (_state, type, silenceItem, undoSilence) => {
  test("is silent until that is undone", async () => {
    const item = await addRemindedItem(services, type, createFixedReminder("2027-01-04T09:00"));
    await silenceItem(services, item);
    expect(await listPendingTimes(services)).toEqual([]);

    await undoSilence(services, item);
    expect(await listPendingTimes(services)).toEqual(["2027-01-04T09:00"]);
  });

  test("loses its delivered notification", async () => {
    const item = await addRemindedItem(services, type, createFixedReminder("2027-01-04T09:00"));
    await advanceTo(services, "2027-01-04T09:01");
    expect(await listDelivered(services)).toHaveLength(1);

    await silenceItem(services, item);
    expect(await listDelivered(services)).toEqual([]);
  });

  test("loses its snooze", async () => {
    const item = await addRemindedItem(services, type, createFixedReminder("2027-01-04T09:00"));
    await advanceTo(services, "2027-01-04T09:01");
    await pressNotificationButton(services, "snooze");
    await silenceItem(services, item);

    expect(await listPendingTimes(services)).toEqual([]);
  });
});

test("storing the notification ids announces no change", async () => {
  await settleReminders(services);
  const listener = jest.fn();
  services.database.subscribe(listener);

  await addTask(services, { reminders: [createRepeatReminder()] });
  await settleReminders(services);

  expect(listener).toHaveBeenCalledTimes(1);
});
