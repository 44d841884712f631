import { createEmitter } from "@/lib/async/emitter";
import { createServices } from "@/services";

import { createMemoryFiles } from "./memory-files";
import { createSqliteFile } from "./sqlite-file";
import { createTestClock } from "./test-clock";
import {
  createSimulatedNotifications,
  INITIAL_NOTIFICATION_STATE,
} from "../../dev/ports/simulated-notifications";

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
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async () => true),
      setScreenProtected: jest.fn(async () => {}),
    },
    widgets: { publishSnapshot: jest.fn(async () => {}) },
    launcherShortcuts: createEmitter(),
    lifecycle: createEmitter(),
    databaseFile: createSqliteFile(memoryFiles.files),
    documents: { pickFile: jest.fn(), shareFile: jest.fn() },
    createId: createTestId,
    shareText: jest.fn(),
  };
}

export function createTestServices(options) {
  return createServices(createTestPorts(options));
}
