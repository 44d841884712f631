// Hermes has neither Buffer nor Uint8Array.fromBase64.

/** Stays under the engine's limit on the number of arguments. */
const CHUNK_SIZE = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    // Unlike spread syntax, `apply` does not run an iterator for each byte.
    chunks.push(
      Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_SIZE)),
    );
  }
  return btoa(chunks.join(""));
}

/** Throws if `text` is not base64. */
export function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  const { length } = binary;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
