import type { Instant } from "../date/time-zone";

/** How many of each are kept. A `damaged` one is a database that was set aside. */
const RETENTION_COUNTS = { daily: 7, migration: 3, import: 3, restore: 3, damaged: Infinity };

export type SnapshotReason = keyof typeof RETENTION_COUNTS;

export type Snapshot = {
  /** Orders snapshots. `createdAt` cannot, because the clock can be set back. */
  sequence: number;
  reason: SnapshotReason;
  createdAt: Instant;
};

const MANIFEST_NAME = /^(\d+)-([a-z]+)-(\d+)\.json$/;

export function getSnapshotName({ sequence, reason, createdAt }: Snapshot): string {
  return `${sequence}-${reason}-${createdAt}`;
}

function isSnapshotReason(reason: string): reason is SnapshotReason {
  return Object.hasOwn(RETENTION_COUNTS, reason);
}

/** Returns null if `fileName` is not that of a snapshot's manifest. */
export function parseManifestName(fileName: string): Snapshot | null {
  const [, sequence, reason = "", createdAt] = MANIFEST_NAME.exec(fileName) ?? [];
  if (!isSnapshotReason(reason)) return null;
  return { sequence: Number(sequence), reason, createdAt: Number(createdAt) };
}

/** `snapshots` are newest first. */
export function listExpiredSnapshots(snapshots: Snapshot[]): Snapshot[] {
  return Object.entries(RETENTION_COUNTS).flatMap(([reason, count]) =>
    snapshots.filter((snapshot) => snapshot.reason === reason).slice(count),
  );
}
