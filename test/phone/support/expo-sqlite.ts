import { Directory, File, Paths } from "expo-file-system";

import { createSqliteFile } from "../../support/sqlite-file";

// The part of expo-sqlite's API that the adapter calls, over real SQLite. Each database lives in
// memory for as long as its file exists in expo-file-system's mock.

export const defaultDatabaseDirectory = new URL(new Directory(Paths.document, "SQLite").uri)
  .pathname;

const sqliteFileByPath = new Map();

function getFile(path) {
  return new File(`file://${path.replaceAll("//", "/")}`);
}

async function loadSqliteFile(path) {
  const file = getFile(path);
  if (!file.exists) {
    file.create({ intermediates: true });
    sqliteFileByPath.delete(path);
  }
  if (!sqliteFileByPath.has(path)) {
    const sqliteFile = createSqliteFile();
    await sqliteFile.writeBytes(await file.bytes());
    sqliteFileByPath.set(path, sqliteFile);
  }
  return sqliteFileByPath.get(path);
}

export async function openDatabaseAsync(name, _options, directory = defaultDatabaseDirectory) {
  const sqliteFile = await loadSqliteFile(`${directory}/${name}`);
  const connection = await sqliteFile.open();

  async function runStatement(sql, parameters) {
    if (!sql.startsWith("VACUUM INTO")) return connection.query(sql, parameters);
    // sql.js would write the copy to a file system of its own.
    getFile(parameters[0]).write(await sqliteFile.readCommittedBytes());
    return [];
  }

  return {
    execAsync: connection.execute,
    closeAsync: connection.close,
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(parameters) {
        const rows = await runStatement(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  };
}
