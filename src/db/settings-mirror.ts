import { attempt, isEqual } from "es-toolkit";

import { type Settings, settingsSchema } from "@/lib/settings/settings";
import type { FileStore } from "@/ports/files";

import { readTextFile, writeTextFile } from "./files";

// A copy of the settings outside SQLite, so that the diary lock and the crash report opt-out outlive
// a damaged database. The store's copy is not enough: iOS leaves AsyncStorage out of backups.

const MIRROR_FILE = { directory: "state", name: "settings.json" } as const;

/** Resolves to null if the mirror is missing or invalid. */
export async function readSettingsMirror(files: FileStore): Promise<Settings | null> {
  const text = await readTextFile(files, MIRROR_FILE);
  if (text === null) return null;
  const [, settings] = attempt(() => settingsSchema.parse(JSON.parse(text)));
  return settings;
}

export async function writeSettingsMirror(files: FileStore, settings: Settings): Promise<void> {
  if (isEqual(settings, await readSettingsMirror(files))) return;
  await writeTextFile(files, MIRROR_FILE, JSON.stringify(settings));
}
