import { t } from "@lingui/core/macro";
import { sumBy } from "es-toolkit";

import { type CollectionName, RECORD_SCHEMAS } from "../dataset/dataset";
import {
  createObjectSplitter,
  type JsonFragment,
  type JsonProblem,
  JsonSplitError,
} from "../json/object-splitter";
import { createFileError, MEGABYTE } from "../validation/file-input";

import {
  getForeignFileMessage,
  MAX_NESTING_DEPTH,
  MAX_RECORD_MEGABYTES,
  MAX_RECORD_VALUE_COUNT,
  MAX_TEXT_MEGABYTES,
} from "./format";

const HEADER_KEYS = ["app", "version", "timeZone", "settings"];

export type ParsedRecord = { name: CollectionName; value: unknown };

function isCollectionName(key: string): key is CollectionName {
  return Object.hasOwn(RECORD_SCHEMAS, key);
}

/** The count can stop early once it is over the limit. */
function countValues(value: unknown): number {
  if (typeof value !== "object" || value === null) return 1;
  const children = Array.isArray(value) ? value : Object.values(value);
  return children.length > MAX_RECORD_VALUE_COUNT
    ? children.length
    : 1 + sumBy(children, countValues);
}

function describeJsonProblem(problem: JsonProblem): string {
  return {
    syntax: t`This file isn't valid JSON. Choose a file made with “Export data”.`,
    truncated: t`This file isn't valid JSON: it ends too early. It may not have been copied completely.`,
    notObject: getForeignFileMessage(),
    tooDeep: t`This file is nested more than ${MAX_NESTING_DEPTH} levels deep, so it isn't a Do List Diary export.`,
  }[problem];
}

function runSplitter(step: () => void) {
  try {
    step();
  } catch (error) {
    throw error instanceof JsonSplitError
      ? createFileError(describeJsonProblem(error.problem))
      : error;
  }
}

/** Splits an export's bytes into unvalidated records, and enforces the limits on its structure. */
export function createExportParser() {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const header: Record<string, unknown> = {};
  /** In file order, with repeats. */
  const collectionNames: CollectionName[] = [];
  const records: ParsedRecord[] = [];
  /** The bytes read since the last chunk that completed a fragment. */
  let pendingByteCount = 0;
  let nonImageLength = 0;

  function handleFragment(fragment: JsonFragment) {
    const { key } = fragment;
    pendingByteCount = 0;
    if (fragment.type === "arrayStart") {
      if (isCollectionName(key)) collectionNames.push(key);
      return;
    }

    const { type, value, textLength } = fragment;
    if (key !== "images") nonImageLength += textLength;
    if (textLength > MAX_RECORD_VALUE_COUNT && countValues(value) > MAX_RECORD_VALUE_COUNT) {
      throw createFileError(
        t`An item in this file has more than ${MAX_RECORD_VALUE_COUNT} values.`,
      );
    }
    if (type === "element" && isCollectionName(key)) records.push({ name: key, value });
    if (type === "member" && HEADER_KEYS.includes(key)) header[key] = value;
  }

  const splitter = createObjectSplitter(MAX_NESTING_DEPTH, handleFragment);

  function decodeChunk(chunk: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw createFileError(t`This file isn't UTF-8 text. Choose a file made with “Export data”.`);
    }
  }

  function assertWithinLimits() {
    if (pendingByteCount > MAX_RECORD_MEGABYTES * MEGABYTE) {
      throw createFileError(t`An item in this file is larger than ${MAX_RECORD_MEGABYTES} MB.`);
    }
    if (nonImageLength > MAX_TEXT_MEGABYTES * MEGABYTE) {
      throw createFileError(
        t`This file holds more than ${MAX_TEXT_MEGABYTES} MB apart from its photos.`,
      );
    }
  }

  return {
    header,
    collectionNames,

    /** Returns the records that `chunk` completes. */
    parseChunk(chunk: Uint8Array): ParsedRecord[] {
      pendingByteCount += chunk.length;
      runSplitter(() => splitter.writeText(decodeChunk(chunk)));
      assertWithinLimits();
      return records.splice(0);
    },

    /** Returns the remaining records, or throws if the file is incomplete. */
    parseEnd(): ParsedRecord[] {
      runSplitter(splitter.endText);
      return records.splice(0);
    },
  };
}
