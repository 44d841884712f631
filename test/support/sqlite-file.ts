import { attempt } from "es-toolkit";
import initSqlJs from "sql.js";

import { readBytesFile, writeBytesFile } from "@/db/files";

import { createTransactionLock } from "../../dev/ports/transaction-lock";

import { createMemoryFiles } from "./memory-files";

const sqlJs = initSqlJs();

async function openSqlite(bytes) {
  // sql.js would write to a Buffer in place.
  return new (await sqlJs).Database(bytes && Uint8Array.from(bytes));
}

function runQuery(sqlite, sql, parameters = []) {
  return sqlite.exec(sql, parameters)[0]?.values ?? [];
}

/** Real SQLite in memory. The data outlives a connection, as a file's would. Copies go to `files`. */
export function createSqliteFile(files = createMemoryFiles().files) {
  const transactionLock = createTransactionLock();
  let sqlite;
  let initialBytes;

  function createConnection(database) {
    return {
      async query(sql, parameters) {
        databaseFile.onStatement(sql, parameters);
        return runQuery(database, sql, parameters);
      },
      async execute(script) {
        databaseFile.onStatement(script, []);
        database.run(script);
      },
      async close() {},
    };
  }

  const databaseFile = {
    /** Called before each statement. A test replaces it to record statements or to throw. */
    onStatement: (_sql, _parameters) => {},

    async open() {
      sqlite ??= await openSqlite();
      const connection = createConnection(sqlite);
      return { ...connection, execute: transactionLock.wrapExecute(connection.execute) };
    },

    copyTo: async (file) => writeBytesFile(files, file, await databaseFile.readCommittedBytes()),

    async openCopy(file) {
      const copy = await openSqlite(await readBytesFile(files, file));
      return { ...createConnection(copy), close: async () => copy.close() };
    },

    async moveTo(file) {
      await databaseFile.copyTo(file);
      await databaseFile.writeBytes(undefined);
    },

    readCommittedBytes: () =>
      transactionLock.runBetweenTransactions(async () => databaseFile.readBytes()),

    readBytes() {
      // sql.js cannot export a database whose schema it cannot read, nor can it have changed it.
      const [schemaError] = attempt(() => runQuery(sqlite, "select 1 from sqlite_schema"));
      if (schemaError) return initialBytes;

      // Exporting reopens the database, which resets its pragmas.
      const [[foreignKeys]] = runQuery(sqlite, "PRAGMA foreign_keys");
      const bytes = sqlite.export();
      sqlite.run(`PRAGMA foreign_keys = ${foreignKeys}`);
      return bytes;
    },

    /** Replaces the file's content. Connections to the previous content stop working. */
    async writeBytes(bytes) {
      sqlite?.close();
      initialBytes = bytes;
      sqlite = await openSqlite(bytes);
    },

    runQuery: (sql, parameters) => runQuery(sqlite, sql, parameters),

    /** Every row of every table, by table name. */
    dumpTables() {
      const tableNames = databaseFile
        .runQuery("select name from sqlite_schema where type = 'table' order by name")
        .flat();
      return Object.fromEntries(
        tableNames.map((name) => [
          name,
          databaseFile.runQuery(`select * from ${name} order by 1, 2`),
        ]),
      );
    },
  };
  return databaseFile;
}
