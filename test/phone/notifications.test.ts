import { Platform } from "react-native";

import { createServices } from "@/services";

import { flushPromises, settleReminders } from "../support/notifications";
import { createReminder } from "../support/reminders";
import { addTask, listTasks } from "../support/tasks";
import { createTestPorts } from "../support/test-services";

import { native, serializeRequest } from "./support/notification-modules";

// These look up their native modules as they load, so they have to load after `native`.
const { BackgroundTaskResult } = jest.requireActual("expo-background-task");
const { AndroidImportance, DEFAULT_ACTION_IDENTIFIER, IosAuthorizationStatus } =
  jest.requireActual("expo-notifications");
const { deviceNotifications: notifications } = jest.requireActual(
  "@/device/notifications/notifications",
);
const { registerReminderTasks } = jest.requireActual("@/device/notifications/register-tasks");
const { deviceReminderScheduler: scheduler } = jest.requireActual(
  "@/device/notifications/reminder-scheduler",
);

const IS_ANDROID = Platform.OS === "android";
const RESPONSE_EVENT = "onDidReceiveNotificationResponse";
const NOW = Date.parse("2027-01-07T10:00Z");
const REMINDER = {
  osNotificationId: "reminder@1",
  fireAt: NOW + 120_000,
  title: "Pay rent",
  body: "Due: Today",
  category: "complete",
  payload: { reminderId: "reminder", targetType: "task", targetId: "task", date: "2027-01-07" },
};

let firstScheduleError;

// Set-up runs once per process, so its failure and its retry precede every test.
beforeAll(async () => {
  native.categories.setNotificationCategoryAsync.mockRejectedValueOnce(new Error("Busy"));
  firstScheduleError = await scheduler.schedule(REMINDER).catch((error) => error);
  jest.clearAllMocks();
  await notifications.requestPermission();
});

beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(NOW);
  native.requestById.clear();
  native.emitter.lastResponse = null;
  native.emitter.removeAllListeners(RESPONSE_EVENT);
});

/** The response to a press on the first scheduled notification. */
function createResponse(actionIdentifier) {
  const [request] = native.requestById.values();
  return { actionIdentifier, notification: { request } };
}

describe("scheduling", () => {
  test("sends a date trigger with the reminder's id, text, sound and category", async () => {
    await scheduler.schedule(REMINDER);

    expect(native.scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      "reminder@1",
      expect.objectContaining({
        title: "Pay rent",
        body: "Due: Today",
        sound: true,
        categoryIdentifier: "complete",
      }),
      { type: "date", timestamp: REMINDER.fireAt, channelId: "reminders" },
    );
  });

  test("moves a time that has just passed ahead by over a second, which iOS rounds down", async () => {
    await scheduler.schedule({ ...REMINDER, fireAt: NOW - 1 });

    const [, , trigger] = native.scheduler.scheduleNotificationAsync.mock.lastCall;
    expect(trigger.timestamp).toBeGreaterThan(NOW + 1000);
  });

  test("reads pending reminders back unchanged", async () => {
    const testReminder = { ...REMINDER, osNotificationId: "test", category: null, payload: null };
    await scheduler.schedule(REMINDER);
    await scheduler.schedule(testReminder);

    expect(await scheduler.pending()).toEqual([REMINDER, testReminder]);
  });

  test("cancels by id", async () => {
    await scheduler.schedule(REMINDER);
    await scheduler.cancel("reminder@1");

    expect(await scheduler.pending()).toEqual([]);
  });

  test("creates a vibrating, high-importance channel once, on Android only", async () => {
    await Promise.all([scheduler.schedule(REMINDER), scheduler.schedule(REMINDER)]);

    const channel = { name: "Reminders", importance: AndroidImportance.HIGH, enableVibrate: true };
    expect(native.channels.setNotificationChannelAsync.mock.calls).toEqual(
      IS_ANDROID ? [["reminders", channel]] : [],
    );
  });

  test("registers buttons that open the app unless Android can handle them closed", async () => {
    await scheduler.schedule(REMINDER);

    const opensApp = !IS_ANDROID;
    const buttons = native.categories.setNotificationCategoryAsync.mock.calls.flatMap(
      ([category, actions]) =>
        actions.map(({ buttonTitle, options }) => [
          category,
          buttonTitle,
          options.opensAppToForeground,
        ]),
    );
    expect(buttons).toEqual([
      ["snoozeOnly", "Snooze", opensApp],
      ["complete", "Done", opensApp],
      ["complete", "Snooze", opensApp],
      ["completeInApp", "Done", true],
      ["completeInApp", "Snooze", opensApp],
    ]);
  });

  test("works after a failed set-up", async () => {
    await scheduler.schedule(REMINDER);

    expect(firstScheduleError.message).toBe("Busy");
    expect(await scheduler.pending()).toEqual([REMINDER]);
  });
});

describe("the permission", () => {
  test.each([
    ["granted", true, { isGranted: true, canAsk: false }],
    ["undetermined", true, { isGranted: false, canAsk: true }],
    ["denied", true, { isGranted: false, canAsk: true }],
    ["denied", false, { isGranted: false, canAsk: false }],
  ])("%s with canAskAgain %s is %j", async (status, canAskAgain, expected) => {
    native.permissions.getPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain });

    expect(await notifications.getPermission()).toEqual(expected);
  });

  if (IS_ANDROID) {
    test("is not granted while the channel is blocked", async () => {
      const importance = AndroidImportance.NONE;
      native.channels.getNotificationChannelAsync.mockResolvedValueOnce({ importance });

      expect((await notifications.getPermission()).isGranted).toBe(false);
    });

    test("is requested after the channel exists", () => {
      expect(native.channels.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        native.permissions.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    });
  } else {
    test("is granted when it is provisional", async () => {
      const ios = { status: IosAuthorizationStatus.PROVISIONAL };
      native.permissions.getPermissionsAsync.mockResolvedValueOnce({ status: "undetermined", ios });

      expect((await notifications.getPermission()).isGranted).toBe(true);
    });

    test("is requested for alerts and sounds", () => {
      expect(native.permissions.requestPermissionsAsync).toHaveBeenCalledWith(
        expect.objectContaining({ allowAlert: true, allowSound: true }),
      );
    });
  }
});

test("the delivered list leaves out a notification that the app did not schedule", async () => {
  await scheduler.schedule(REMINDER);
  const requests = [...native.requestById.values(), serializeRequest("summary", { title: null })];
  native.presenter.getPresentedNotificationsAsync.mockResolvedValueOnce(
    requests.map((request) => ({ request })),
  );

  expect(await notifications.listDelivered()).toEqual([REMINDER]);
});

describe("a response", () => {
  const listener = jest.fn();

  beforeEach(() => {
    listener.mockClear();
    return scheduler.schedule(REMINDER);
  });

  test.each([
    [DEFAULT_ACTION_IDENTIFIER, "open"],
    ["done", "done"],
    ["doneInApp", "done"],
    ["snooze", "snooze"],
  ])("to %s is the action %s", (actionIdentifier, action) => {
    notifications.subscribeToResponses(listener);
    native.emitter.emit(RESPONSE_EVENT, createResponse(actionIdentifier));

    expect(listener.mock.calls).toEqual([[{ action, notification: REMINDER }]]);
  });

  test("that launched the app is delivered once", () => {
    native.emitter.lastResponse = createResponse(DEFAULT_ACTION_IDENTIFIER);
    const unsubscribe = notifications.subscribeToResponses(listener);
    unsubscribe();
    notifications.subscribeToResponses(listener);

    expect(listener.mock.calls).toEqual([[{ action: "open", notification: REMINDER }]]);
  });

  test("to Snooze is delivered at launch unless Android's task has handled it", () => {
    native.emitter.lastResponse = createResponse("snooze");
    notifications.subscribeToResponses(listener);

    expect(listener).toHaveBeenCalledTimes(IS_ANDROID ? 0 : 1);
  });
});

describe("with the tasks registered", () => {
  let services;

  beforeEach(async () => {
    services = createServices({
      ...createTestPorts(),
      reminderScheduler: scheduler,
      notifications,
    });
    registerReminderTasks(services);
    await addTask(services, { reminders: [createReminder({ fireAt: REMINDER.fireAt })] });
    await settleReminders(services);
  });

  /** Runs the task that `module` registered as the system does, and resolves to its result. */
  function runTask(module, data) {
    const [taskName] = module.registerTaskAsync.mock.lastCall;
    const { taskManager } = native;
    return new Promise((resolve) => {
      taskManager.notifyTaskFinishedAsync.mockImplementation((_name, { result }) =>
        resolve(result),
      );
      taskManager.emit(taskManager.EVENT_NAME, { data, executionInfo: { taskName } });
    });
  }

  test("a notification in the foreground shows a banner and plays its sound", async () => {
    native.handler.emit("onHandleNotification", {
      id: "id",
      notification: createResponse().notification,
    });
    await flushPromises();

    expect(native.handler.handleNotificationAsync).toHaveBeenCalledWith("id", {
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  test("the background task is hourly", () => {
    expect(native.backgroundTasks.registerTaskAsync.mock.lastCall[1]).toEqual({
      minimumInterval: 60,
    });
  });

  test("the background task refills the queue before it reports success", async () => {
    native.requestById.clear();

    expect(await runTask(native.backgroundTasks)).toBe(BackgroundTaskResult.Success);
    expect(native.requestById.size).toBe(1);
  });

  test("the background task reports a scheduling error", async () => {
    native.scheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Refused"));

    expect(await runTask(native.backgroundTasks)).toBe(BackgroundTaskResult.Failed);
  });

  test("only Android registers a task for buttons", () => {
    expect(native.buttonTasks.registerTaskAsync.mock.calls.length > 0).toBe(IS_ANDROID);
  });

  if (IS_ANDROID) {
    test("Done with the app closed completes the task and dismisses the notification", async () => {
      const response = createResponse("done");
      await runTask(native.buttonTasks, response);

      expect(await listTasks(services)).toEqual([]);
      expect(native.presenter.dismissNotificationAsync).toHaveBeenCalledWith(
        response.notification.request.identifier,
      );
    });

    test("Snooze with the app closed is scheduled before the task ends", async () => {
      await runTask(native.buttonTasks, createResponse("snooze"));

      expect((await scheduler.pending()).map(({ fireAt }) => fireAt)).toContain(NOW + 600_000);
    });

    test("a button that opens the app is left to the app", async () => {
      await runTask(native.buttonTasks, createResponse("doneInApp"));

      expect(await listTasks(services)).toHaveLength(1);
    });
  }
});
