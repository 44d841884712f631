import { devicePhotos } from "@/device/photos";
import type { Ports } from "@/ports";
import { randomUUID } from "expo-crypto";

import { getDeviceState, updateDeviceState } from "../device-state";

import { previewLifecycle } from "./app-lifecycle";
import { previewClock } from "./clock";
import { previewDatabaseFile } from "./database-file";
import { previewDeviceLock } from "./device-lock";
import { previewDocuments } from "./documents";
import { previewFileStore } from "./file-store";
import { previewLauncherShortcuts } from "./launcher-shortcuts";
import { previewNotifications } from "./notifications";

export const previewPorts: Ports = {
  clock: previewClock,
  lifecycle: previewLifecycle,
  databaseFile: previewDatabaseFile,
  files: previewFileStore,
  documents: previewDocuments,
  photos: {
    ...devicePhotos,
    pickPhotos: async () =>
      getDeviceState().deniesPhotos ? { status: "denied" } : devicePhotos.pickPhotos(),
  },
  reminderScheduler: previewNotifications.reminderScheduler,
  notifications: previewNotifications.notifications,
  deviceLock: previewDeviceLock,
  widgets: {
    publishSnapshot: async (widgetSnapshotJson) => updateDeviceState({ widgetSnapshotJson }),
  },
  launcherShortcuts: previewLauncherShortcuts,
  createId: randomUUID,
  shareText: async (sharedText) => updateDeviceState({ sharedText }),
};
