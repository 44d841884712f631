import type { SqlConnection } from "@/ports/sqlite";
import { Mutex } from "es-toolkit";

/**
 * A phone copies its database through a second connection. The stand-ins have only one, so they
 * wait for its transaction to end to copy committed data alone.
 */
export function createTransactionLock() {
  const mutex = new Mutex();

  return {
    wrapExecute: (execute: SqlConnection["execute"]) => async (script: string) => {
      if (script.startsWith("BEGIN")) {
        await mutex.acquire();
        await execute(script).catch((error: unknown) => {
          mutex.release();
          throw error;
        });
      } else if (script === "ROLLBACK") {
        await execute(script).finally(() => mutex.release());
      } else {
        // A failed COMMIT is followed by ROLLBACK, which releases the lock.
        await execute(script);
        if (script === "COMMIT") mutex.release();
      }
    },

    async runBetweenTransactions<Result>(job: () => Promise<Result>): Promise<Result> {
      await mutex.acquire();
      return job().finally(() => mutex.release());
    },
  };
}
