import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileStore, ReadableFile, StorageDirectory, StoredFile } from "@/ports/files";

export function getDirectory(name: StorageDirectory): Directory {
  const directory = new Directory(name === "temporary" ? Paths.cache : Paths.document, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function getFile({ directory, name }: StoredFile): File {
  return new File(getDirectory(directory), name);
}

export function toReadableFile(file: File, name: string): ReadableFile {
  const { size } = file;
  return {
    name,
    size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.max(0, Math.min(length, size - offset)));
      } finally {
        handle.close();
      }
    },
  };
}

export const deviceFileStore: FileStore = {
  list: async (directory) =>
    getDirectory(directory)
      .list()
      .map((entry) => entry.name),

  async open(storedFile) {
    const file = getFile(storedFile);
    return file.exists ? toReadableFile(file, storedFile.name) : null;
  },

  async getUri(storedFile) {
    const file = getFile(storedFile);
    return file.exists ? file.uri : null;
  },

  async createWriter(storedFile) {
    // No stored file has "~" in its name, so the partial file cannot replace one.
    const partialFile = getFile({ ...storedFile, name: `${storedFile.name}~partial` });
    partialFile.create({ overwrite: true });
    const handle = partialFile.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      async commit() {
        handle.close();
        await partialFile.move(getFile(storedFile), { overwrite: true });
      },
      async discard() {
        handle.close();
        partialFile.delete();
      },
    };
  },

  moveFromUri: (uri, storedFile) => new File(uri).move(getFile(storedFile)),

  async removeCacheCopy(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async remove(storedFile) {
    const file = getFile(storedFile);
    if (file.exists) file.delete();
  },
};
