import { randomUUID } from "expo-crypto";
import { Share } from "react-native";

import type { Ports } from "@/ports";

import { deviceLifecycle } from "./app-lifecycle";
import { deviceClock } from "./clock";
import { deviceDatabaseFile } from "./database-file";
import { deviceLock } from "./device-lock";
import { deviceDocuments } from "./documents";
import { deviceFileStore } from "./file-store";
import { deviceNotifications } from "./notifications/notifications";
import { deviceReminderScheduler } from "./notifications/reminder-scheduler";
import { devicePhotos } from "./photos";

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
  createId: randomUUID,
  async shareText(message) {
    await Share.share({ message });
  },
};
