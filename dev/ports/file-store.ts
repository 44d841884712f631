import type { FileStore, ReadableFile, StorageDirectory, StoredFile } from "@/ports/files";

// The origin private file system stands in for the app's storage, so files survive a reload.

async function getDirectory(name: StorageDirectory): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === "NotFoundError") return null;
  throw error;
}

async function findBrowserFile({ directory, name }: StoredFile): Promise<File | null> {
  const handle = await (await getDirectory(directory)).getFileHandle(name).catch(ignoreNotFound);
  return handle && handle.getFile();
}

async function createWritable({ directory, name }: StoredFile) {
  const handle = await (await getDirectory(directory)).getFileHandle(name, { create: true });
  return handle.createWritable();
}

export function toReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export const previewFileStore: FileStore = {
  list: async (directory) => Array.fromAsync((await getDirectory(directory)).keys()),

  async open(storedFile) {
    const file = await findBrowserFile(storedFile);
    return file && toReadableFile(file);
  },

  async getUri(storedFile) {
    const file = await findBrowserFile(storedFile);
    return file && URL.createObjectURL(file);
  },

  async createWriter(storedFile) {
    const isNew = (await findBrowserFile(storedFile)) === null;
    const writable = await createWritable(storedFile);
    return {
      write: (bytes) => writable.write(bytes as Uint8Array<ArrayBuffer>),
      commit: () => writable.close(),
      async discard() {
        await writable.abort();
        if (isNew) await previewFileStore.remove(storedFile);
      },
    };
  },

  async moveFromUri(uri, storedFile) {
    const response = await fetch(uri);
    await response.body?.pipeTo(await createWritable(storedFile));
    URL.revokeObjectURL(uri);
  },

  removeCacheCopy: async (uri) => URL.revokeObjectURL(uri),

  async remove({ directory, name }) {
    await (await getDirectory(directory)).removeEntry(name).catch(ignoreNotFound);
  },
};
