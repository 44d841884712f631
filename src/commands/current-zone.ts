import { selectDeviceState } from "@/db/queries/settings";
import type { Transaction } from "@/db/transaction";
import { updateDeviceState } from "@/db/writes/settings";
import { readTimeContext, type TimeContext } from "@/lib/date/time-context";

import type { CommandContext } from "./context";
import { followTimeZone } from "./reminders/time-zone-change";

/**
 * A write that reads or sets the due time of a repeating task. It can run before the reconciler has
 * seen a new zone, as Done on a notification does, so it applies the change first.
 */
export function writeInCurrentZone<Result>(
  { database, ports }: CommandContext,
  job: (transaction: Transaction, timeContext: TimeContext) => Promise<Result>,
): Promise<Result> {
  return database.write(async (transaction) => {
    const timeContext = readTimeContext(ports.clock);
    await followTimeZone(transaction, timeContext);
    return job(transaction, timeContext);
  });
}

/** Applies a zone change, or records the zone on the first launch. */
export async function applyTimeZoneChange(context: CommandContext): Promise<void> {
  const stored = await context.database.read(selectDeviceState);
  if (stored.timeZone === context.ports.clock.getRegion().timeZone) return;

  await writeInCurrentZone(context, async (transaction, { timeZone }) => {
    if (stored.timeZone === null) await updateDeviceState(transaction, { timeZone });
  });
}
