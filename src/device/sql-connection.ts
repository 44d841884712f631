import type { SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection } from "@/ports/sqlite";

export const DATABASE_NAME = "do-list-diary.db";

export function wrapDatabase(database: SQLiteDatabase): SqlConnection {
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed step, finalize throws too and would replace the real error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    execute: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}
