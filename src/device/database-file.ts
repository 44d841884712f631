import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseFile } from "@/ports/sqlite";

import { getDirectory, getFile } from "./file-store";
import { DATABASE_NAME, wrapDatabase } from "./sql-connection";

// On Android, a shared handle is closed as soon as any wrapper of it is garbage-collected.
const OPEN_OPTIONS = { useNewConnection: true };

// The main file is last: SQLite would delete a write-ahead log that it found without one.
const FILE_SUFFIXES = ["-wal", "-shm", "-journal", ""];

async function openDatabase(name: string, directoryPath?: string) {
  return wrapDatabase(await openDatabaseAsync(name, OPEN_OPTIONS, directoryPath));
}

/** SQLite takes paths, and expo-file-system gives URIs. */
function getPath({ uri }: { uri: string }): string {
  return decodeURIComponent(new URL(uri).pathname);
}

export const deviceDatabaseFile: DatabaseFile = {
  open: () => openDatabase(DATABASE_NAME),

  async copyTo(file) {
    // In WAL mode, a second connection reads one committed state without blocking the first.
    const connection = await openDatabase(DATABASE_NAME);
    try {
      await connection.execute("PRAGMA busy_timeout = 5000; PRAGMA synchronous = FULL");
      // Unlike the backup API, this fails on damaged pages and leaves deleted text behind.
      await connection.query("VACUUM INTO ?", [getPath(getFile(file))]);
    } finally {
      await connection.close();
    }
  },

  async openCopy(file) {
    const directory = getDirectory("temporary");
    const scratchFile = new File(directory, `${randomUUID()}.db`);
    await getFile(file).copy(scratchFile);
    const connection = await openDatabase(scratchFile.name, getPath(directory));
    return {
      ...connection,
      async close() {
        await connection.close();
        if (scratchFile.exists) scratchFile.delete();
      },
    };
  },

  async moveTo({ directory, name }) {
    const directoryUri = `file://${encodeURI(defaultDatabaseDirectory)}`;
    for (const suffix of FILE_SUFFIXES) {
      const source = new File(directoryUri, DATABASE_NAME + suffix);
      if (source.exists) await source.move(getFile({ directory, name: name + suffix }));
    }
  },
};
