import { t } from "@lingui/core/macro";
import {
  AndroidImportance,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationCategory } from "@/ports/reminder-scheduler";

export const CHANNEL_ID = "reminders";

/** Only Android can run a button's action while the app is closed. */
export function opensApp(actionIdentifier: string): boolean {
  return Platform.OS !== "android" || !["done", "snooze"].includes(actionIdentifier);
}

function createAction(identifier: string, buttonTitle: string) {
  return { identifier, buttonTitle, options: { opensAppToForeground: opensApp(identifier) } };
}

async function registerChannelAndCategories() {
  if (Platform.OS === "android") {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: t`Reminders`,
      importance: AndroidImportance.HIGH,
      // The default is false, and Android ignores a change once the channel exists.
      enableVibrate: true,
    });
  }
  const snooze = createAction("snooze", t`Snooze`);
  const actionsByCategory = {
    snoozeOnly: [snooze],
    complete: [createAction("done", t`Done`), snooze],
    completeInApp: [createAction("doneInApp", t`Done`), snooze],
  } satisfies Record<NotificationCategory, unknown>;
  for (const [category, actions] of Object.entries(actionsByCategory)) {
    await setNotificationCategoryAsync(category, actions);
  }
}

let setup: Promise<void> | null = null;

/** Registers once per launch. After a failure, the next call tries again. */
export function ensureNotificationSetup(): Promise<void> {
  setup ??= registerChannelAndCategories().catch((error: unknown) => {
    setup = null;
    throw error;
  });
  return setup;
}
