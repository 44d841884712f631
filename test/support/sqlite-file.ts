import initSqlJs from "sql.js";

const sqlJs = initSqlJs();

/** Real SQLite in memory. The data outlives a connection, as a file's would. */
export function createSqliteFile() {
  let sqlite;

  const databaseFile = {
    /** Called before each statement. A test replaces it to record statements or to throw. */
    onStatement: (_sql, _parameters) => {},

    async open() {
      sqlite ??= new (await sqlJs).Database();
      return {
        async query(sql, parameters) {
          databaseFile.onStatement(sql, parameters);
          return databaseFile.runQuery(sql, parameters);
        },
        async execute(script) {
          databaseFile.onStatement(script, []);
          sqlite.run(script);
        },
        async close() {},
      };
    },

    runQuery: (sql, parameters = []) => sqlite.exec(sql, parameters)[0]?.values ?? [],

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
