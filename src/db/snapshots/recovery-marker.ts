import type { FileStore } from "@/ports/files";

import type { Database } from "../database";
import { writeTextFile } from "../files";
import { hasData } from "../queries/data-summary";

// The marker exists from just before a damaged database is set aside until its successor is filled.

const MARKER_FILE = { directory: "state", name: "recovery-in-progress" } as const;

export class UnfinishedRecoveryError extends Error {
  override name = "UnfinishedRecoveryError";
}

export function markRecoveryStarted(files: FileStore): Promise<void> {
  return writeTextFile(files, MARKER_FILE, "1");
}

export function markRecoveryFinished(files: FileStore): Promise<void> {
  return files.remove(MARKER_FILE);
}

/** Throws `UnfinishedRecoveryError` if the database is empty because a recovery was interrupted. */
export async function assertRecoveryFinished(files: FileStore, database: Database): Promise<void> {
  if (!(await files.open(MARKER_FILE))) return;
  if (!(await database.read(hasData))) {
    throw new UnfinishedRecoveryError("A database was set aside, and its successor is empty.");
  }
  await markRecoveryFinished(files);
}
