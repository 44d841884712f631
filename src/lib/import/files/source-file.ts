import { t } from "@lingui/core/macro";

import { createFileError, MEGABYTE } from "../../validation/file-input";
import type { InputError } from "../../validation/input-error";

const MAX_IMAGE_BYTES = 64 * MEGABYTE;

/** The picked file, or one entry of a zip. `size` is in bytes, after unpacking. */
export type SourceFile = { path: string; size: number; readBytes(): Promise<Uint8Array> };

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** Includes the trailing slash. Returns "" for a path without a directory. */
export function getDirectoryPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/") + 1);
}

export function isUsableImage(file: SourceFile | undefined): file is SourceFile {
  return file !== undefined && file.size > 0 && file.size <= MAX_IMAGE_BYTES;
}

/** Returns the text without a byte order mark, and with "\n" line ends. */
export async function readSourceText(file: SourceFile): Promise<string> {
  const bytes = await file.readBytes();
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes).replace(/\r\n?/g, "\n");
  } catch {
    const fileName = getFileName(file.path);
    throw createFileError(
      t`“${fileName}” isn't a zip or UTF-8 text. If you edited it, save it again as UTF-8.`,
    );
  }
}

export function createDamagedFileError(path: string): InputError {
  const fileName = getFileName(path);
  return createFileError(t`“${fileName}” is damaged or incomplete. Export it again.`);
}
