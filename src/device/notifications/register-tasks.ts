import {
  BackgroundTaskResult,
  registerTaskAsync as registerBackgroundTask,
} from "expo-background-task";
import { createURL, openURL } from "expo-linking";
import {
  type NotificationTaskPayload,
  registerTaskAsync as registerNotificationTask,
  setNotificationHandler,
} from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { handleNotificationButton } from "@/headless/notification-tasks";
import type { Services } from "@/services";

import { decodeResponse } from "./decode";
import { opensApp } from "./setup";

const REFILL_TASK = "refill-reminders";
const BUTTON_TASK = "handle-notification-button";
/** A registered task keeps its interval, so a new value needs a new task name. */
const REFILL_INTERVAL_MINUTES = 60;

/** Call it at module scope: a headless launch mounts no views. */
export function registerReminderTasks(services: Services) {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  defineTask(REFILL_TASK, async () => {
    await services.refreshSystem();
    return services.reminderReconciler.getStatus().hasError
      ? BackgroundTaskResult.Failed
      : BackgroundTaskResult.Success;
  });
  registerBackgroundTask(REFILL_TASK, { minimumInterval: REFILL_INTERVAL_MINUTES }).catch(
    services.errorLog.recordError,
  );

  if (Platform.OS !== "android") return;
  defineTask<NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
    if (!("actionIdentifier" in data) || opensApp(data.actionIdentifier)) return;
    const response = decodeResponse(data);
    if (response)
      await handleNotificationButton(services, response, (path) => openURL(createURL(path)));
  });
  registerNotificationTask(BUTTON_TASK).catch(services.errorLog.recordError);
}
