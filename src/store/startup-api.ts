import { findLastGoodSnapshot, recoverDatabase } from "@/commands/backup/recovery";
import { NewerDatabaseError } from "@/db/migrate";
import { UnfinishedRecoveryError } from "@/db/snapshots/recovery-marker";
import type { Snapshot } from "@/lib/backup/snapshot";
import { isCorruptionError } from "@/lib/errors/corruption";
import type { Services } from "@/services";

import { api, defineCommand } from "./api";

/** `unavailable` is a failure that can pass, such as a full disk. */
type Startup =
  { status: "ready" | "newer" | "unavailable" } | { status: "damaged"; snapshot: Snapshot | null };

async function startApp(services: Services): Promise<Startup> {
  try {
    await services.startApp();
    return { status: "ready" };
  } catch (error) {
    void services.errorLog.recordError(error);
    if (error instanceof NewerDatabaseError) return { status: "newer" };
    const needsRecovery = isCorruptionError(error) || error instanceof UnfinishedRecoveryError;
    if (!needsRecovery) return { status: "unavailable" };
    return { status: "damaged", snapshot: await findLastGoodSnapshot(services) };
  }
}

export const { useStartAppQuery } = api.injectEndpoints({
  endpoints: (build) => ({ startApp: build.query<Startup, void>(defineCommand(startApp)) }),
});

export const startupCommands = api.injectEndpoints({
  endpoints: (build) => ({ recoverDatabase: build.mutation(defineCommand(recoverDatabase)) }),
}).endpoints;
