export function createReadableFile(name, content) {
  const bytes =
    typeof content === "string" ? new TextEncoder().encode(content) : Uint8Array.from(content);
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    release: async () => {},
  };
}

/** A file store and an image encoder that share one in-memory map. A file's URI is its path. */
export function createMemoryFiles() {
  const bytesByPath = new Map();
  const toPath = ({ directory, name }) => `${directory}/${name}`;

  const files = {
    bytesByPath,
    /** Called before each change. A test replaces it to throw. */
    onWrite: (_path) => {},
    list: async (directory) =>
      [...bytesByPath.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    open: async (file) =>
      bytesByPath.has(toPath(file))
        ? createReadableFile(file.name, bytesByPath.get(toPath(file)))
        : null,
    getUri: async (file) => (bytesByPath.has(toPath(file)) ? toPath(file) : null),
    async createWriter(file) {
      const chunks = [];
      return {
        write: async (bytes) => void chunks.push(Buffer.from(bytes)),
        async commit() {
          files.onWrite(toPath(file));
          bytesByPath.set(toPath(file), Buffer.concat(chunks));
        },
        async discard() {},
      };
    },
    removeCacheCopy: async (uri) => void bytesByPath.delete(uri),
    async moveFromUri(uri, file) {
      files.onWrite(toPath(file));
      bytesByPath.set(toPath(file), bytesByPath.get(uri));
      bytesByPath.delete(uri);
    },
    remove: async (file) => void bytesByPath.delete(toPath(file)),
  };

  const photos = {
    pickPhotos: async () => ({ status: "cancelled" }),
    /** Copies the bytes unchanged. A missing or empty file is unreadable. */
    async encodeJpeg(uri) {
      if (!bytesByPath.get(uri)?.length) throw new Error(`Cannot decode "${uri}".`);
      bytesByPath.set(`encoded/${uri}`, bytesByPath.get(uri));
      return { uri: `encoded/${uri}`, width: 640, height: 480 };
    },
  };

  return { files, photos };
}
