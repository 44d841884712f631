import type { FileStore, FileWriter, StorageDirectory, StoredFile } from "@/ports/files";

/** Replaces `file` with the bytes that `produce` writes, or leaves it unchanged if that fails. */
export async function streamToFile(
  files: FileStore,
  file: StoredFile,
  produce: (write: FileWriter["write"]) => Promise<void>,
): Promise<void> {
  const writer = await files.createWriter(file);
  try {
    await produce(writer.write);
  } catch (error) {
    await writer.discard();
    throw error;
  }
  await writer.commit();
}

export function writeBytesFile(files: FileStore, file: StoredFile, bytes: Uint8Array) {
  return streamToFile(files, file, (write) => write(bytes));
}

export function writeTextFile(files: FileStore, file: StoredFile, text: string) {
  return writeBytesFile(files, file, new TextEncoder().encode(text));
}

export async function readBytesFile(
  files: FileStore,
  file: StoredFile,
): Promise<Uint8Array | null> {
  const readable = await files.open(file);
  return readable && readable.read(0, readable.size);
}

export async function readTextFile(files: FileStore, file: StoredFile): Promise<string | null> {
  const bytes = await readBytesFile(files, file);
  return bytes && new TextDecoder().decode(bytes);
}

export async function removeFiles(
  files: FileStore,
  directory: StorageDirectory,
  isRemoved: (name: string) => boolean,
): Promise<void> {
  for (const name of await files.list(directory)) {
    if (isRemoved(name)) await files.remove({ directory, name });
  }
}
