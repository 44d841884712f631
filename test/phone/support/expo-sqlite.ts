import { createSqliteFile } from "../../support/sqlite-file";

/** The part of expo-sqlite's API that the adapter calls, over real SQLite. */
export async function openDatabaseAsync() {
  const connection = await createSqliteFile().open();
  return {
    execAsync: connection.execute,
    closeAsync: connection.close,
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(parameters) {
        const rows = await connection.query(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  };
}
