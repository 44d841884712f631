import type { StoredFile } from "./files";

type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  close(): Promise<void>;
};

export type DatabaseFile = {
  open(): Promise<SqlConnection>;
  /** Writes the committed data to a new `file`. The open connection stays usable meanwhile. */
  copyTo(file: StoredFile): Promise<void>;
  /** Opens a scratch copy of the database in `file`. Changes never reach `file`. */
  openCopy(file: StoredFile): Promise<SqlConnection>;
  /** Moves the closed database to `file`, unread, so that the next `open` creates a new one. */
  moveTo(file: StoredFile): Promise<void>;
};
