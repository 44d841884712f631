import { t } from "@lingui/core/macro";
import { attempt, isPlainObject } from "es-toolkit";
import * as z from "zod";

import type { CollectionName, Dataset } from "../dataset/dataset";
import { isKnownTimeZone } from "../date/time-zone";
import { settingsSchema } from "../settings/settings";
import { createFileError } from "../validation/file-input";

import { decodeBase64 } from "./base64";
import { EXPORT_APP_ID, EXPORT_VERSION, getForeignFileMessage } from "./format";
import {
  decodeRecord,
  EXPORTED_RECORD_SCHEMAS,
  type Fields,
  getFileFieldName,
} from "./record-format";

const headerSchema = z.object({
  version: z.int().positive(),
  settings: settingsSchema,
  /** The zone that repeating tasks' due times were computed in. */
  timeZone: z
    .string()
    .refine(isKnownTimeZone, { error: () => t`This time zone is unknown.` })
    .nullable()
    .default(null),
});

export type ExportHeader = z.output<typeof headerSchema>;

// For the checks that have no message of their own.
const PARSE_OPTIONS: z.core.ParseContext<z.core.$ZodIssue> = {
  error: ({ input }) =>
    input === undefined ? t`The value is missing.` : t`The value isn't allowed.`,
};

const DATE_FIELD_NAME = /(At|Until|[dD]ate)$/;

function getFirstIssue({ issues: [issue] }: z.ZodError) {
  const path = issue?.path.join(".") ?? "";
  const message = issue?.message ?? "";
  const isMalformedDate = DATE_FIELD_NAME.test(path) && issue?.code.startsWith("invalid_");
  const problem = isMalformedDate
    ? t`${message} Days are written as 2027-06-02, and times as 2027-06-02T09:00:00Z.`
    : message;
  return { path, problem };
}

/** `field` is empty if the problem concerns the whole record. */
export function createRecordError(
  name: CollectionName,
  index: number,
  field: string,
  problem: string,
) {
  const position = index + 1;
  return createFileError(
    field
      ? t`There is a problem with “${field}” in item ${position} of “${name}”. ${problem}`
      : t`There is a problem with item ${position} of “${name}”. ${problem}`,
  );
}

/** Throws unless the file is an export that this version can read. */
export function assertKnownFormat({ app, version }: Fields): void {
  if (app !== EXPORT_APP_ID) {
    throw createFileError(getForeignFileMessage());
  }
  if (typeof version === "number" && version > EXPORT_VERSION) {
    throw createFileError(
      t`This file is from a newer version of the app. Update the app to import it.`,
    );
  }
}

export function validateHeader(header: Fields): ExportHeader {
  assertKnownFormat(header);
  const result = headerSchema.safeParse(header, PARSE_OPTIONS);
  if (result.success) return result.data;

  const { path, problem } = getFirstIssue(result.error);
  throw createFileError(t`There is a problem with “${path}” in this file. ${problem}`);
}

export function validateRecord<Name extends CollectionName>(
  name: Name,
  index: number,
  value: unknown,
): Dataset[Name][number] {
  const record = isPlainObject(value) ? decodeRecord(name, value) : value;
  const result = EXPORTED_RECORD_SCHEMAS[name].safeParse(record, PARSE_OPTIONS);
  if (result.success) return result.data as Dataset[Name][number];

  const { path, problem } = getFirstIssue(result.error);
  throw createRecordError(name, index, getFileFieldName(path), problem);
}

/** Returns null if the image's file was already missing when it was exported. */
export function validateImageData(index: number, { data }: Fields): Uint8Array | null {
  if (data === null) return null;
  const [, bytes] = attempt(() => decodeBase64(z.string().parse(data)));
  if (!bytes) throw createRecordError("images", index, "data", t`The photo isn't valid base64.`);
  return bytes;
}
