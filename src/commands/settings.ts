import { updateSettings } from "@/db/writes/settings";
import type { Settings } from "@/lib/settings/settings";

import type { CommandContext } from "./context";

export async function setCrashReports({ database }: CommandContext, crashReports: boolean) {
  await database.write((transaction) => updateSettings(transaction, { crashReports }));
}

export async function saveAppearance(
  { database }: CommandContext,
  appearance: Partial<Pick<Settings, "theme" | "mode">>,
) {
  await database.write((transaction) => updateSettings(transaction, appearance));
}
