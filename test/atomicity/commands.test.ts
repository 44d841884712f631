import { isEqual } from "es-toolkit";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { createSeededServices, dumpState } from "../support/backup";

import { PREPARE_BY_COMMAND } from "./command-inputs";
import { runWithFailure } from "./inject-failure";

// The reconciler's own writes, which follow a command's, would be counted as the command's steps.
jest.mock("@/commands/reminders/reconciler", () => ({
  REMINDER_SOURCE_KINDS: [],
  createReminderReconciler: () => ({ reconcileQueue: async () => {} }),
}));

const COMMAND_DIRECTORY = join(__dirname, "../../src/commands");
const COMMAND_DECLARATION = /export (?:async )?function (\w+)\([^)]*CommandContext/g;

const EXEMPT_NAMES = [
  // These write no row.
  "createReminderReconciler",
  "createWidgetWriter",
  "deleteSnapshot",
  "exportCalendar",
  "exportData",
  "exportMarkdown",
  "findLastGoodSnapshot",
  "previewImport",
  "storeImage",
  // start-up.test.ts covers this one.
  "recoverDatabase",
  // These are steps of `importData` and `restoreSnapshot`.
  "replaceData",
  "writeReplacement",
];

const PATH_BY_COMMAND = new Map(
  readdirSync(COMMAND_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith(".ts"))
    .map((name) => join(COMMAND_DIRECTORY, name))
    .flatMap((path) =>
      [...readFileSync(path, "utf8").matchAll(COMMAND_DECLARATION)].map(([, name]) => [name, path]),
    ),
);

async function prepareCommand(name) {
  const services = await createSeededServices();
  const { ports } = services;
  // Every run creates the same ids, so that the resulting states can be compared.
  let idCount = 0;
  ports.createId = () => `c0000000-0000-4000-8000-${String((idCount += 1)).padStart(12, "0")}`;
  const inputs = await PREPARE_BY_COMMAND[name](services);
  await services.syncSettings();
  const preparedIdCount = idCount;

  function runCommand() {
    idCount = preparedIdCount;
    return jest.requireActual(PATH_BY_COMMAND.get(name))[name](services, ...inputs);
  }
  return { ports, runCommand };
}

test("every command is covered", () => {
  expect([...Object.keys(PREPARE_BY_COMMAND), ...EXEMPT_NAMES].sort()).toEqual(
    [...PATH_BY_COMMAND.keys()].sort(),
  );
});

test.each(Object.keys(PREPARE_BY_COMMAND))(
  "a failure at any step of %s leaves the data wholly before or wholly after",
  async (name) => {
    const reference = await prepareCommand(name);
    const stateBefore = dumpState(reference.ports);
    await reference.runCommand();
    const stateAfter = dumpState(reference.ports);
    expect(stateAfter).not.toEqual(stateBefore);

    let { ports, runCommand } = await prepareCommand(name);
    for (let step = 1; ; step += 1) {
      const { wasInjected, wasRejected } = await runWithFailure(ports, step, runCommand);
      if (wasRejected && isEqual(dumpState(ports), stateBefore)) continue;

      expect(dumpState(ports)).toEqual(stateAfter);
      if (!wasInjected) break;
      ({ ports, runCommand } = await prepareCommand(name));
    }
  },
);
