import { randomUUID } from "expo-crypto";

import { devicePhotos } from "@/device/photos";
import type { Ports, ViewPorts } from "@/ports";

import { getDeviceState, updateDeviceState } from "../device-state";
import { AdPlaceholder } from "./AdPlaceholder";
import { previewLifecycle } from "./app-lifecycle";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { previewClock } from "./clock";
import { previewDatabaseFile } from "./database-file";
import { previewDocuments } from "./documents";
import { previewFileStore } from "./file-store";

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
  createId: randomUUID,
  shareText: async (sharedText) => updateDeviceState({ sharedText }),
};

export const previewViewPorts: ViewPorts = {
  AdSlot: AdPlaceholder,
  DateTimeInput: BrowserDateTimeInput,
};
