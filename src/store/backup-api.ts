import { deleteSnapshot } from "@/commands/backup/snapshots";
import { selectDeviceState } from "@/db/queries/settings";
import { listSnapshots } from "@/db/snapshots/snapshot-store";
import type { Snapshot } from "@/lib/backup/snapshot";
import type { Instant } from "@/lib/date/time-zone";

import { api, defineCommand, defineQuery } from "./api";

export const { useGetLastExportTimeQuery, useListSnapshotsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getLastExportTime: build.query<Instant | null, void>(
      defineQuery(["settings"], async (reader) => (await selectDeviceState(reader)).lastExportAt),
    ),
    listSnapshots: build.query<Snapshot[], void>({
      ...defineCommand(({ ports, runFileJob }) => runFileJob(() => listSnapshots(ports.files))),
      // An import or a restore, which adds a snapshot, always writes the settings.
      providesTags: ["settings", "day"],
    }),
  }),
});

export const backupCommands = api.injectEndpoints({
  endpoints: (build) => ({
    deleteSnapshot: build.mutation({
      ...defineCommand(deleteSnapshot),
      invalidatesTags: ["settings"],
    }),
  }),
}).endpoints;
