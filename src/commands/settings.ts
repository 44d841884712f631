import { updateSettings } from "@/db/queries/settings";
import type { Settings } from "@/lib/settings/settings";

import type { CommandContext } from "./context";

export async function saveAppearance(
  { database }: CommandContext,
  appearance: Partial<Pick<Settings, "theme" | "mode">>,
) {
  await database.write((transaction) => updateSettings(transaction, appearance));
}
