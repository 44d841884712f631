import { t } from "@lingui/core/macro";
import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

import type { FileWriter } from "@/ports/files";

import { InputError } from "../validation/input-error";

// fflate writes no Zip64 records, so an archive past these limits would be unreadable.
const MAX_ENTRY_COUNT = 0xffff;
const MAX_ARCHIVE_BYTES = 0xffffffff;

/** Passes the archive to `write` one entry at a time. */
export function createZipWriter(write: FileWriter["write"]) {
  const pendingChunks: Uint8Array[] = [];
  let entryCount = 0;
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    byteCount += chunk.length;
  });

  async function flushChunks() {
    if (entryCount > MAX_ENTRY_COUNT || byteCount > MAX_ARCHIVE_BYTES) {
      throw new InputError({ file: t`This is more than one zip can hold: 4 GB, or 65,535 files.` });
    }
    for (const chunk of pendingChunks.splice(0)) await write(chunk);
  }

  function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array) {
    entryCount += 1;
    zip.add(entry);
    entry.push(bytes, true);
    return flushChunks();
  }

  return {
    addText: (path: string, text: string) =>
      addEntry(new ZipDeflate(path), new TextEncoder().encode(text)),
    /** Stored as it is, because a JPEG does not compress. */
    addImage: (path: string, bytes: Uint8Array) => addEntry(new ZipPassThrough(path), bytes),
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
