import type { ComponentType } from "react";

import type { AppLifecycle } from "./app-lifecycle";
import type { Clock } from "./clock";
import type { Documents, FileStore } from "./files";
import type { Photos } from "./photos";
import type { DatabaseFile } from "./sqlite";
import type { AdSlot, DateTimeInputProps } from "./views";

/** Device capabilities that commands use. An entry point supplies them. */
export type Ports = {
  clock: Clock;
  lifecycle: AppLifecycle;
  databaseFile: DatabaseFile;
  files: FileStore;
  documents: Documents;
  photos: Photos;
  /** Returns a random UUID. */
  createId(): string;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
};

/** Views that depend on the device. An entry point supplies them. */
export type ViewPorts = {
  AdSlot: AdSlot;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};
