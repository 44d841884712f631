import * as z from "zod";

import {
  getSnapshotName,
  listExpiredSnapshots,
  parseManifestName,
  type Snapshot,
  type SnapshotReason,
} from "@/lib/backup/snapshot";
import type { Ports } from "@/ports";
import type { FileStore, StoredFile } from "@/ports/files";

import { readTextFile, removeFiles, writeTextFile } from "../files";
import { selectImageFileNames } from "../queries/data-summary";
import type { Reader } from "../transaction";

// A snapshot is a database file plus a manifest that lists the image files it needs. The manifest
// is written last and removed first, so a snapshot that has one is complete.

const manifestSchema = z.object({ imageFileNames: z.array(z.string()) });

export function getSnapshotFile(snapshot: Snapshot): StoredFile {
  return { directory: "snapshots", name: `${getSnapshotName(snapshot)}.db` };
}

function getManifestFile(snapshot: Snapshot): StoredFile {
  return { directory: "snapshots", name: `${getSnapshotName(snapshot)}.json` };
}

/** Newest first. */
export async function listSnapshots(files: FileStore): Promise<Snapshot[]> {
  return (await files.list("snapshots"))
    .flatMap((fileName) => parseManifestName(fileName) ?? [])
    .sort((first, second) => second.sequence - first.sequence);
}

/** Resolves to the names of the snapshot's image files. Rejects if the manifest is unreadable. */
export async function readManifest(files: FileStore, snapshot: Snapshot): Promise<string[]> {
  const text = await readTextFile(files, getManifestFile(snapshot));
  return manifestSchema.parse(text && JSON.parse(text)).imageFileNames;
}

export function writeManifest(files: FileStore, snapshot: Snapshot, imageFileNames: string[]) {
  return writeTextFile(files, getManifestFile(snapshot), JSON.stringify({ imageFileNames }));
}

export async function allocateSnapshot(
  { files, clock }: Ports,
  reason: SnapshotReason,
): Promise<Snapshot> {
  const [newest] = await listSnapshots(files);
  return { sequence: (newest?.sequence ?? 0) + 1, reason, createdAt: clock.now() };
}

type ReadDatabase = (job: (reader: Reader) => Promise<string[]>) => Promise<string[]>;

/** No image may be added meanwhile: call it inside `runFileJob`, or before the database is open. */
export async function createSnapshot(
  ports: Ports,
  readDatabase: ReadDatabase,
  reason: SnapshotReason,
): Promise<Snapshot> {
  const snapshot = await allocateSnapshot(ports, reason);
  const imageFileNames = await readDatabase(selectImageFileNames);
  try {
    await ports.databaseFile.copyTo(getSnapshotFile(snapshot));
    await writeManifest(ports.files, snapshot, imageFileNames);
    return snapshot;
  } catch (error) {
    await removeSnapshot(ports.files, snapshot);
    throw error;
  }
}

/** Takes a snapshot, then runs the atomic `change`. If that fails, the snapshot is redundant. */
export async function runAfterSnapshot(
  ports: Ports,
  readDatabase: ReadDatabase,
  reason: SnapshotReason,
  change: () => Promise<void>,
): Promise<Snapshot> {
  const snapshot = await createSnapshot(ports, readDatabase, reason);
  try {
    await change();
    return snapshot;
  } catch (error) {
    await removeSnapshot(ports.files, snapshot);
    throw error;
  }
}

function removeSnapshotFiles(files: FileStore, isRemoved: (snapshotName: string) => boolean) {
  return removeFiles(files, "snapshots", (fileName) => isRemoved(fileName.replace(/\..*/, "")));
}

export async function removeSnapshot(files: FileStore, snapshot: Snapshot): Promise<void> {
  await files.remove(getManifestFile(snapshot));
  await removeSnapshotFiles(files, (name) => name === getSnapshotName(snapshot));
}

/** Removes the snapshots past their retention count, and the files of incomplete ones. */
export async function pruneSnapshots(files: FileStore): Promise<void> {
  const snapshots = await listSnapshots(files);
  for (const snapshot of listExpiredSnapshots(snapshots)) await removeSnapshot(files, snapshot);
  const completeNames = snapshots.map(getSnapshotName);
  await removeSnapshotFiles(files, (name) => !completeNames.includes(name));
}
