import type { AppLifecycle } from "./app-lifecycle";
import type { Clock } from "./clock";
import type { DeviceLock } from "./device-lock";
import type { Documents, FileStore } from "./files";
import type { LauncherShortcuts, Widgets } from "./home-screen";
import type { Notifications } from "./notifications";
import type { Photos } from "./photos";
import type { ReminderScheduler } from "./reminder-scheduler";
import type { DatabaseFile } from "./sqlite";

/** Device capabilities that commands use. An entry point supplies them. */
export type Ports = {
  clock: Clock;
  lifecycle: AppLifecycle;
  databaseFile: DatabaseFile;
  files: FileStore;
  documents: Documents;
  photos: Photos;
  reminderScheduler: ReminderScheduler;
  notifications: Notifications;
  deviceLock: DeviceLock;
  widgets: Widgets;
  launcherShortcuts: LauncherShortcuts;
  /** Returns a random UUID. */
  createId(): string;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
};
