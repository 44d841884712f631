import { openDatabaseAsync } from "expo-sqlite";

import type { DatabaseFile } from "@/ports/sqlite";

import { DATABASE_NAME, wrapDatabase } from "./sql-connection";

// On Android, a shared handle is closed as soon as any wrapper of it is garbage-collected.
const OPEN_OPTIONS = { useNewConnection: true };

export const deviceDatabaseFile: DatabaseFile = {
  open: async () => wrapDatabase(await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS)),
};
