import { commitImport, previewImport } from "@/commands/other-apps";
import { updateSettings } from "@/db/writes/settings";

import { createReadableFile } from "../support/memory-files";
import { createTestServices } from "../support/test-services";

export const SILENT_CONTROL = { reportProgress() {}, throwIfCancelled() {} };

export function previewFile(name, content, services = createTestServices()) {
  return previewImport(services, createReadableFile(name, content), SILENT_CONTROL);
}

export async function importFile(
  services,
  name,
  content,
  { moodByName = new Map(), control = SILENT_CONTROL } = {},
) {
  const plan = await previewFile(name, content, services);
  return commitImport(services, { plan, moodByName }, control);
}

export function listWarningCodes(plan) {
  return plan.warnings.map(({ code }) => code);
}

export function selectRows({ database }, table) {
  return database.read((reader) => reader.select().from(table));
}

export async function lockDiary({ database, diaryGate }) {
  await database.write((transaction) => updateSettings(transaction, { diaryLock: true }));
  await diaryGate.loadSetting();
}
