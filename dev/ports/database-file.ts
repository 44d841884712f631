import { DATABASE_NAME, wrapDatabase } from "@/device/sql-connection";
import type { DatabaseFile } from "@/ports/sqlite";
import { openDatabaseAsync } from "expo-sqlite";

import { getDeviceState, updateDeviceState } from "../device-state";

const WRITE_STATEMENT = /^(insert|update|delete)\b/;

export const previewDatabaseFile: DatabaseFile = {
  async open() {
    const connection = wrapDatabase(await openDatabaseAsync(DATABASE_NAME));
    return {
      ...connection,
      async query(sql, parameters) {
        if (getDeviceState().failsNextWrite && WRITE_STATEMENT.test(sql)) {
          updateDeviceState({ failsNextWrite: false });
          throw new Error("disk I/O error");
        }
        return connection.query(sql, parameters);
      },
    };
  },
};
