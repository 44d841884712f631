import { randomUUID } from "expo-crypto";
import { Share } from "react-native";

import type { Ports, ViewPorts } from "@/ports";

import { deviceLifecycle } from "./app-lifecycle";
import { deviceClock } from "./clock";
import { deviceDatabaseFile } from "./database-file";
import { DateTimeInput } from "./DateTimeInput";
import { deviceDocuments } from "./documents";
import { deviceFileStore } from "./file-store";
import { devicePhotos } from "./photos";

export const devicePorts: Ports = {
  clock: deviceClock,
  lifecycle: deviceLifecycle,
  databaseFile: deviceDatabaseFile,
  files: deviceFileStore,
  documents: deviceDocuments,
  photos: devicePhotos,
  createId: randomUUID,
  async shareText(message) {
    await Share.share({ message });
  },
};

export const deviceViewPorts: ViewPorts = {
  // The app ships with no ad service, so the slot is always collapsed.
  AdSlot: () => null,
  DateTimeInput,
};
