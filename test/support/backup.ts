import { exportData } from "@/commands/backup/export-data";
import { importData } from "@/commands/backup/import-data";
import { createJobState } from "@/components/jobs/job-state";
import { readTextFile } from "@/db/files";
import { insertDataset } from "@/db/writes/dataset";
import { updateDeviceState, updateSettings } from "@/db/writes/settings";
import { DEFAULT_SETTINGS } from "@/lib/settings/default-settings";

import { createReadableFile } from "./memory-files";
import { createSampleDataset } from "./sample-dataset";
import { DEFAULT_TIME_ZONE } from "./test-clock";
import { createTestServices } from "./test-services";

export const IDLE_CONTROL = { reportProgress() {}, throwIfCancelled() {} };
export const CONFIRMED = { control: IDLE_CONTROL, confirm: async () => true };

/** Cancels the job once its progress reaches `cancelFraction`. */
export function createCancellingControl(cancelFraction) {
  const { control, cancelJob } = createJobState();
  return {
    ...control,
    reportProgress(fraction) {
      if (fraction >= cancelFraction) cancelJob();
    },
  };
}

/** Each image file holds the image's `bytes`, or is missing if it has none. */
export async function createSeededServices({ dataset = createSampleDataset(), settings } = {}) {
  const services = createTestServices();
  for (const { fileName, bytes } of dataset.images) {
    if (bytes) services.ports.files.bytesByPath.set(`images/${fileName}`, Buffer.from(bytes));
  }
  await services.database.write(async (transaction) => {
    await insertDataset(transaction, dataset);
    await updateSettings(transaction, { ...DEFAULT_SETTINGS, ...settings });
    await updateDeviceState(transaction, { timeZone: DEFAULT_TIME_ZONE });
  });
  await readState(services);
  return services;
}

export async function exportText(services) {
  return readTextFile(services.ports.files, await exportData(services, IDLE_CONTROL));
}

export function importText(services, text, options) {
  return importData(services, createReadableFile("export.json", text), {
    ...CONFIRMED,
    ...options,
  });
}

/** Every row, and the bytes of each image that a row names. */
export function dumpState({ databaseFile, files }) {
  const imageFiles = databaseFile
    .runQuery("select file_name from images order by id")
    .map(([name]) => files.bytesByPath.get(`images/${name}`)?.toString("hex"));
  return { ...databaseFile.dumpTables(), imageFiles };
}

/** The state once the work that follows a change, such as scheduling reminders, has finished. */
export async function readState({ ports, reminderReconciler, syncSettings }) {
  await reminderReconciler.reconcileQueue();
  await syncSettings();
  return dumpState(ports);
}
