import type { CommandContext } from "./context";
import { purgeExpiredItems } from "./trash";

/** Runs on each launch and resume. */
export async function runMaintenance(context: CommandContext): Promise<void> {
  await purgeExpiredItems(context);
}
