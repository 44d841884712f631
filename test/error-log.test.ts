import { setCrashReports } from "@/commands/settings";
import { createServices } from "@/services";

import { addTask } from "./support/tasks";
import { createTestServices } from "./support/test-services";

let services;

beforeEach(() => {
  services = createTestServices();
});

function readLog() {
  return services.ports.files.bytesByPath.get("state/error-log.txt")?.toString();
}

function failStatements(pattern) {
  services.ports.databaseFile.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error("database or disk is full");
  };
}

test("a failed write is logged with its cause and without the user's text", async () => {
  failStatements(/^insert into "tasks"/);
  await addTask(services, { title: "Secret plan" }).catch(services.errorLog.recordError);

  expect(readLog()).toContain("database or disk is full");
  expect(readLog()).not.toMatch(/secret/i);
});

test("user text that looks like a stack frame is not logged", async () => {
  await services.errorLog.recordError(new Error("Met Sam\n  at the clinic 10:30:15"));

  expect(readLog()).not.toContain("clinic");
});

test("the log keeps 50 errors at most", async () => {
  for (let index = 0; index < 51; index += 1) await services.errorLog.recordError(new Error());

  expect(await services.errorLog.countRecords()).toBe(50);
});

test("switching crash reports off deletes the log and keeps nothing more", async () => {
  await services.errorLog.recordError(new Error());
  await setCrashReports(services, false);
  await services.syncSettings();
  await services.errorLog.recordError(new Error());

  expect(readLog()).toBeUndefined();
});

test.each([
  [true, 1],
  [false, 0],
])("the setting %p holds while the database will not open", async (isEnabled, expectedCount) => {
  await setCrashReports(services, isEnabled);
  await services.syncSettings();
  await services.refreshSystem();
  failStatements(/./);
  const { startApp, errorLog } = createServices(services.ports);
  await startApp().catch(errorLog.recordError);

  expect(await errorLog.countRecords()).toBe(expectedCount);
});
