import { isEqual } from "es-toolkit";
import { get, set, unset } from "es-toolkit/compat";
import fc from "fast-check";

import { readExport } from "@/lib/backup/read-export";
import { InputError } from "@/lib/validation/input-error";

import {
  createSeededServices,
  dumpState,
  exportText,
  IDLE_CONTROL,
  importText,
  readState,
} from "../support/backup";
import { createReadableFile } from "../support/memory-files";
import { SAMPLE_IDS } from "../support/sample-dataset";

const MUTATION_COUNT = 1000;

function listPaths(value, path = []) {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

function createByteMutations(text) {
  const bytes = Buffer.from(text);
  const offset = fc.nat(bytes.length - 1);
  return [
    offset.map((length) => bytes.subarray(0, length)),
    fc
      .tuple(offset, fc.nat(3), fc.uint8Array({ maxLength: 2 }))
      .map(([start, deleteCount, inserted]) =>
        Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(start + deleteCount)]),
      ),
  ];
}

function createValueMutations(text) {
  const path = fc.constantFrom(...listPaths(JSON.parse(text)));
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(...Object.values(SAMPLE_IDS)),
    fc.constantFrom(
      null,
      true,
      0,
      -1,
      1.5,
      2 ** 53,
      "",
      "\0",
      "\ud800",
      "../x",
      "x".repeat(201),
      [],
      {},
    ),
    fc.constantFrom(
      "2027-02-30",
      "0000-01-01",
      "1000-01-01",
      "2999-12-31",
      "1000-01-01T00:00:00Z",
      "2999-12-31T00:00:00Z",
    ),
  );
  function editContent(edit) {
    const content = JSON.parse(text);
    edit(content);
    return JSON.stringify(content);
  }
  return [
    path.map((target) => editContent((content) => unset(content, target))),
    fc
      .tuple(path, value)
      .map(([target, newValue]) => editContent((content) => set(content, target, newValue))),
    fc
      .tuple(path, path)
      .map(([target, source]) =>
        editContent((content) => set(content, target, get(JSON.parse(text), source))),
      ),
  ];
}

test(`each of ${MUTATION_COUNT} mutations of an export imports cleanly or changes nothing`, async () => {
  const services = await createSeededServices();
  const { files, databaseFile } = services.ports;
  const text = await exportText(services);
  const mutation = fc.oneof(...createByteMutations(text), ...createValueMutations(text));
  let state = await readState(services);
  let importedCount = 0;

  async function checkMutation(content) {
    const previousFiles = new Map(files.bytesByPath);
    const error = await importText(services, content).then(
      () => null,
      (reason) => reason,
    );
    if (error) {
      if (!(error instanceof InputError)) throw error;
      expect(JSON.stringify(dumpState(services.ports))).toBe(JSON.stringify(state));
      expect(isEqual(files.bytesByPath, previousFiles)).toBe(true);
      return;
    }

    importedCount += 1;
    state = await readState(services);
    expect(databaseFile.runQuery("PRAGMA foreign_key_check")).toEqual([]);
    expect(services.reminderReconciler.getStatus().hasError).toBe(false);
    const nextExport = createReadableFile("export.json", await exportText(services));
    await expect(readExport(nextExport, async (name) => name, IDLE_CONTROL)).resolves.toBeDefined();
  }

  await fc.assert(fc.asyncProperty(mutation, checkMutation), {
    numRuns: MUTATION_COUNT,
    unbiased: true,
    endOnFailure: true,
  });
  expect(importedCount).toBeGreaterThan(MUTATION_COUNT / 20);
});
