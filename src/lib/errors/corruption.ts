// SQLite's texts for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result codes.
const CORRUPTION_MESSAGE =
  /database disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

/** False for errors that can pass, such as a full disk, a lock or an I/O error. */
export function isCorruptionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // Only the root cause counts: Drizzle's wrapper quotes parameters, which can hold any text.
  return error.cause ? isCorruptionError(error.cause) : CORRUPTION_MESSAGE.test(error.message);
}

/** A rejection handler that turns corruption into null and rethrows any other error. */
export function ignoreCorruption(error: unknown): null {
  if (isCorruptionError(error)) return null;
  throw error;
}
