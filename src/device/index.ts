import { randomUUID } from "expo-crypto";
import { Platform, Share } from "react-native";

import type { Ports } from "@/ports";

import { deviceLifecycle } from "./app-lifecycle";
import { deviceClock } from "./clock";
import { deviceDatabaseFile } from "./database-file";
import { deviceLock } from "./device-lock";
import { deviceDocuments } from "./documents";
import { deviceFileStore } from "./file-store";
import { deviceLauncherShortcuts } from "./launcher-shortcuts";
import { deviceNotifications } from "./notifications/notifications";
import { deviceReminderScheduler } from "./notifications/reminder-scheduler";
import { devicePhotos } from "./photos";
import { androidWidgets } from "./widgets/android-widgets";
import { iosWidgets } from "./widgets/ios-widgets";

export const devicePorts: Ports = {
  clock: deviceClock,
  lifecycle: deviceLifecycle,
  databaseFile: deviceDatabaseFile,
  files: deviceFileStore,
  documents: deviceDocuments,
  photos: devicePhotos,
  reminderScheduler: deviceReminderScheduler,
  notifications: deviceNotifications,
  deviceLock,
  widgets: Platform.OS === "android" ? androidWidgets : iosWidgets,
  launcherShortcuts: deviceLauncherShortcuts,
  createId: randomUUID,
  async shareText(message) {
    await Share.share({ message });
  },
};
