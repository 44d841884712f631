const MAX_FRAME_COUNT = 12;
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;
const SQLITE_FAILURES = [
  "CHECK constraint failed",
  "FOREIGN KEY constraint failed",
  "NOT NULL constraint failed",
  "UNIQUE constraint failed",
  "database disk image is malformed",
  "database is locked",
  "database or disk is full",
  "disk I/O error",
  "file is not a database",
  "malformed database schema",
];

/** Describes `error` by type and stack frames. The message is left out: it can quote user text. */
export function redactError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;

  const { name, message, stack = "", cause } = error;
  const sqliteFailure = SQLITE_FAILURES.find((failure) => message.includes(failure));
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => STACK_FRAME.test(line))
    .slice(0, MAX_FRAME_COUNT);
  const lines = [sqliteFailure ? `${name}: ${sqliteFailure}` : name, ...frames];
  if (cause !== undefined) lines.push(`Caused by ${redactError(cause)}`);
  return lines.join("\n");
}
