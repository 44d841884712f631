import { t } from "@lingui/core/macro";

export const EXPORT_APP_ID = "do-list-diary";
/** Raise it with any change that an older version would misread or drop. */
export const EXPORT_VERSION = 1;

export const MAX_FILE_GIGABYTES = 64;
/** Everything except the images, which is what an import holds in memory. */
export const MAX_TEXT_MEGABYTES = 512;
/** Holds the longest note: 5,000,000 characters, twice, at six bytes for an escaped character. */
export const MAX_RECORD_MEGABYTES = 64;
export const MAX_RECORD_VALUE_COUNT = 200_000;
export const MAX_NESTING_DEPTH = 32;

export function getForeignFileMessage(): string {
  return t`This file isn't a Do List Diary export. Choose a JSON file made with “Export data”.`;
}
