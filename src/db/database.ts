import { createEmitter } from "@/lib/async/emitter";
import { createSerialQueue } from "@/lib/async/serial-queue";
import type { SqlConnection } from "@/ports/sqlite";

import { type DataKind, getDataKind } from "./data-kinds";
import {
  createQueryBuilder,
  type Reader,
  runInTransaction,
  trackWrites,
  type Transaction,
} from "./transaction";

export type Database = ReturnType<typeof createDatabase>;

type Session = { connection: SqlConnection; builder: ReturnType<typeof createQueryBuilder> };

/**
 * One connection behind one queue: overlapping transactions on an expo-sqlite connection roll each
 * other back. A job must not await another job, which would deadlock.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>) {
  const enqueueJob = createSerialQueue();
  const changes = createEmitter<DataKind[]>();
  let session: Session | undefined;
  let lastOpenFailure: { error: unknown } | undefined;

  async function openSession(): Promise<Session> {
    try {
      const connection = await openConnection();
      return { connection, builder: createQueryBuilder(connection) };
    } catch (error) {
      lastOpenFailure = { error };
      throw error;
    }
  }

  function runJob<Result>(job: (session: Session) => Promise<Result>): Promise<Result> {
    const earlierFailure = lastOpenFailure;
    return enqueueJob(async () => {
      // Jobs queued behind a failed attempt share its error: an attempt can include a migration.
      if (lastOpenFailure && lastOpenFailure !== earlierFailure) throw lastOpenFailure.error;
      session ??= await openSession();
      return job(session);
    });
  }

  return {
    /** Rejects if the database cannot be opened or migrated. The next call tries again. */
    open: () => runJob(async () => undefined),

    read: <Result>(job: (reader: Reader) => Promise<Result>) =>
      runJob(({ builder }) => job(builder)),

    /** Runs `job` in one transaction, then announces the kinds of data that it wrote to. */
    async write<Result>(job: (transaction: Transaction) => Promise<Result>): Promise<Result> {
      const changedKinds = new Set<DataKind>();
      const result = await runJob(({ connection, builder }) => {
        const transaction = trackWrites(builder, (table) => changedKinds.add(getDataKind(table)));
        return runInTransaction(connection, () => job(transaction));
      });
      if (changedKinds.size > 0) changes.emit([...changedKinds]);
      return result;
    },

    /** Like `write`, for columns that no screen or subscriber reads. It announces nothing. */
    writeSilently: (job: (transaction: Transaction) => Promise<void>) =>
      runJob(({ connection, builder }) => runInTransaction(connection, () => job(builder))),

    /** Closes the connection and runs `job`, which may move the file. The next job reopens it. */
    runClosed: (job: () => Promise<void>) =>
      enqueueJob(async () => {
        const connection = session?.connection;
        session = undefined;
        await connection?.close();
        await job();
      }),

    subscribe: changes.subscribe,
  };
}
