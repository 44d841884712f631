import { readBytesFile, writeBytesFile } from "@/db/files";
import { DATABASE_NAME, wrapDatabase } from "@/device/sql-connection";
import type { DatabaseFile } from "@/ports/sqlite";
import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { getDeviceState, updateDeviceState } from "../device-state";
import { tabLock } from "../tab-lock";

import { previewFileStore } from "./file-store";
import { createTransactionLock } from "./transaction-lock";

/** The reminder reconciler's own writes must not use up the simulated failure. */
function isUserWrite(sql: string): boolean {
  return /^(insert|update|delete)\b/.test(sql) && !/set "(time_zone|os_notification_id)"/.test(sql);
}

const transactionLock = createTransactionLock();
let database: Awaited<ReturnType<typeof openDatabaseAsync>>;

// The browser's SQLite storage holds only six files, so copies go to the file store as bytes.
export const previewDatabaseFile: DatabaseFile = {
  async open() {
    await tabLock;
    database = await openDatabaseAsync(DATABASE_NAME);
    const connection = wrapDatabase(database);
    return {
      ...connection,
      execute: transactionLock.wrapExecute(connection.execute),
      async query(sql, parameters) {
        if (getDeviceState().failsNextWrite && isUserWrite(sql)) {
          updateDeviceState({ failsNextWrite: false });
          throw new Error("disk I/O error");
        }
        return connection.query(sql, parameters);
      },
    };
  },

  async copyTo(file) {
    const bytes = await transactionLock.runBetweenTransactions(() => database.serializeAsync());
    await writeBytesFile(previewFileStore, file, bytes);
  },

  async openCopy(file) {
    const bytes = await readBytesFile(previewFileStore, file);
    if (!bytes) throw new Error(`File "${file.name}" does not exist.`);
    return wrapDatabase(await deserializeDatabaseAsync(bytes));
  },

  async moveTo(file) {
    const connection = await previewDatabaseFile.open();
    try {
      // Only SQLite can read the browser's file. This makes it tolerate a malformed schema.
      await connection.execute("PRAGMA writable_schema = ON");
      await previewDatabaseFile.copyTo(file);
    } finally {
      await connection.close();
    }
    await deleteDatabaseAsync(DATABASE_NAME);
  },
};

/** Runs `script` on the app's database, then restarts the app. */
export function alterDatabaseAndRestart(script: string) {
  return transactionLock.runBetweenTransactions(async () => {
    await (await openDatabaseAsync(DATABASE_NAME)).execAsync(script);
    location.reload();
  });
}
