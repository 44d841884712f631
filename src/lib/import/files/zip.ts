import { t } from "@lingui/core/macro";
import { noop } from "es-toolkit";
import { Inflate, strFromU8, ZipPassThrough } from "fflate";

import type { ReadableFile } from "@/ports/files";

import { createFileError, MEGABYTE } from "../../validation/file-input";

import type { SourceFile } from "./source-file";

// fflate unzips either a whole archive in memory or a stream from its start. Reading the central
// directory here gives every size before anything is unpacked, and one entry at a time after that.
// Field offsets follow PKWARE's APPNOTE, section 4.3.

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_LENGTH = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const MAX_DIRECTORY_BYTES = 32 * MEGABYTE;
/** Deflate expands about 1,000 times at most, which bounds the output of one chunk. */
const INFLATE_CHUNK_BYTES = 32 * 1024;

type ZipEntry = { method: number; crc: number; size: number; packedSize: number; offset: number };

function createDamageError() {
  return createFileError(t`This zip is damaged or incomplete. Export or download it again.`);
}

async function readRecord(file: ReadableFile, offset: number, length: number) {
  if (offset + length > file.size) throw createDamageError();
  return file.read(offset, length);
}

/** Reads a little-endian unsigned integer. */
function readInteger(bytes: Uint8Array, offset: number, length: 2 | 4 | 8): number {
  if (offset + length > bytes.length) throw createDamageError();
  return bytes.subarray(offset, offset + length).reduceRight((sum, byte) => sum * 256 + byte, 0);
}

async function locateDirectory(file: ReadableFile) {
  const tailLength = Math.min(file.size, ZIP64_LOCATOR_LENGTH + END_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await file.read(file.size - tailLength, tailLength);
  let end = tailLength - END_LENGTH;
  while (end >= 0 && readInteger(tail, end, 4) !== END_SIGNATURE) end -= 1;
  if (end < 0) throw createDamageError();

  const locator = end - ZIP64_LOCATOR_LENGTH;
  if (locator < 0 || readInteger(tail, locator, 4) !== ZIP64_LOCATOR_SIGNATURE) {
    return { length: readInteger(tail, end + 12, 4), offset: readInteger(tail, end + 16, 4) };
  }
  const zip64End = await readRecord(file, readInteger(tail, locator + 8, 8), ZIP64_END_LENGTH);
  return { length: readInteger(zip64End, 40, 8), offset: readInteger(zip64End, 48, 8) };
}

function readZip64Value(extraFields: Uint8Array, valueIndex: number): number {
  let offset = 0;
  while (readInteger(extraFields, offset, 2) !== ZIP64_EXTRA_ID) {
    offset += 4 + readInteger(extraFields, offset + 2, 2);
  }
  return readInteger(extraFields, offset + 4 + valueIndex * 8, 8);
}

function parseEntryHeader(header: Uint8Array) {
  if (readInteger(header, 0, 4) !== ENTRY_SIGNATURE) throw createDamageError();
  const method = readInteger(header, 10, 2);
  const isEncrypted = (readInteger(header, 8, 2) & ENCRYPTED_FLAG) !== 0;
  if (isEncrypted || (method !== STORED_METHOD && method !== DEFLATE_METHOD)) {
    throw createFileError(
      t`This zip has a password or an unusual compression. Unpack it and zip it again without one.`,
    );
  }

  const nameEnd = ENTRY_HEADER_LENGTH + readInteger(header, 28, 2);
  const extraEnd = nameEnd + readInteger(header, 30, 2);
  let zip64ValueCount = 0;
  // The order matters: the Zip64 field lists only the values that overflowed, in this order.
  const [size = 0, packedSize = 0, offset = 0] = [24, 20, 42].map((fieldOffset) => {
    const value = readInteger(header, fieldOffset, 4);
    if (value !== ZIP64_PLACEHOLDER) return value;
    return readZip64Value(header.subarray(nameEnd, extraEnd), zip64ValueCount++);
  });
  return {
    // Some Windows tools write backslashes.
    path: strFromU8(header.subarray(ENTRY_HEADER_LENGTH, nameEnd)).replaceAll("\\", "/"),
    entry: { method, crc: readInteger(header, 16, 4), size, packedSize, offset },
    headerLength: extraEnd + readInteger(header, 32, 2),
  };
}

/** fflate exposes CRC-32 only through its zip writer. */
function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough("");
  stream.ondata = noop;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

function inflateBytes(packed: Uint8Array, size: number): Uint8Array {
  const bytes = new Uint8Array(size);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    // Throws as soon as the entry outgrows its declared size.
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let start = 0; start < packed.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(packed.subarray(start, end), end >= packed.length);
    }
  } catch {
    throw createDamageError();
  }
  return bytes;
}

async function readEntry(file: ReadableFile, entry: ZipEntry): Promise<Uint8Array> {
  // Callers limit `size`, so this also limits what is read.
  if (entry.packedSize > entry.size + MEGABYTE) throw createDamageError();
  const header = await readRecord(file, entry.offset, LOCAL_HEADER_LENGTH);
  const headerLength =
    LOCAL_HEADER_LENGTH + readInteger(header, 26, 2) + readInteger(header, 28, 2);
  const packed = await readRecord(file, entry.offset + headerLength, entry.packedSize);
  const bytes = entry.method === STORED_METHOD ? packed : inflateBytes(packed, entry.size);
  if (computeCrc(bytes) !== entry.crc) throw createDamageError();
  return bytes;
}

export async function isZipFile(file: ReadableFile): Promise<boolean> {
  return strFromU8(await file.read(0, 4), true) === "PK\u0003\u0004";
}

/** Lists the zip's files without unpacking any. */
export async function listZipFiles(file: ReadableFile): Promise<SourceFile[]> {
  const { offset, length } = await locateDirectory(file);
  if (length > MAX_DIRECTORY_BYTES) {
    throw createFileError(t`This zip holds too many files. Export less at a time.`);
  }
  const files: SourceFile[] = [];
  let remaining = await readRecord(file, offset, length);
  while (remaining.length > 0) {
    const { path, entry, headerLength } = parseEntryHeader(remaining);
    files.push({ path, size: entry.size, readBytes: () => readEntry(file, entry) });
    remaining = remaining.subarray(headerLength);
  }
  return files;
}
