// Imported rather than global, because the benchmark uses these ports outside Jest.
import { fn } from "jest-mock";

import { createEmitter } from "@/lib/async/emitter";
import { createServices } from "@/services";

import {
  createSimulatedNotifications,
  INITIAL_NOTIFICATION_STATE,
} from "../../dev/ports/simulated-notifications";

import { createMemoryFiles } from "./memory-files";
import { createSqliteFile } from "./sqlite-file";
import { createTestClock } from "./test-clock";

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

/** `options` are those of `createTestClock`. */
export function createTestPorts(options) {
  const memoryFiles = createMemoryFiles();
  const clock = createTestClock(options);
  const notificationState = { ...INITIAL_NOTIFICATION_STATE, notificationPermission: "granted" };
  return {
    ...memoryFiles,
    ...createSimulatedNotifications(
      clock,
      () => notificationState,
      (update) => Object.assign(notificationState, update),
    ),
    notificationState,
    clock,
    deviceLock: {
      isAvailable: fn(async () => true),
      authenticate: fn(async () => true),
      setScreenProtected: fn(async () => {}),
    },
    widgets: { publishSnapshot: fn(async () => {}) },
    launcherShortcuts: createEmitter(),
    lifecycle: createEmitter(),
    databaseFile: createSqliteFile(memoryFiles.files),
    documents: { pickFile: fn(), shareFile: fn() },
    createId: createTestId,
    shareText: fn(),
  };
}

export function createTestServices(options) {
  return createServices(createTestPorts(options));
}
