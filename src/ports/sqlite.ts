export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  close(): Promise<void>;
};

export type DatabaseFile = {
  open(): Promise<SqlConnection>;
};
