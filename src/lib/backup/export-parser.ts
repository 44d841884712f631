import { t } from "@lingui/core/macro";
import { JSONParser, TokenType } from "@streamparser/json";

import {
  createFileError,
  MAX_NESTING_DEPTH,
  MAX_RECORD_MEGABYTES,
  MAX_RECORD_VALUE_COUNT,
  MAX_TEXT_MEGABYTES,
  MEGABYTE,
} from "./format";
import { COLLECTION_NAMES, type CollectionName } from "../dataset/dataset";
import { InputError } from "../validation/input-error";

const HEADER_KEYS = ["app", "version", "timeZone", "settings"];
const EMITTED_PATHS = [
  ...HEADER_KEYS.map((key) => `$.${key}`),
  ...COLLECTION_NAMES.map((name) => `$.${name}.*`),
];

export type ParsedRecord = { name: CollectionName; value: unknown };

function runParserStep(step: () => void, syntaxMessage: string) {
  try {
    step();
  } catch (error) {
    // The parser's own message quotes the file, and is not translated.
    throw error instanceof InputError ? error : createFileError(syntaxMessage);
  }
}

/** Splits an export's bytes into unvalidated records, and enforces the limits on its structure. */
export function createExportParser() {
  const parser = new JSONParser({ paths: EMITTED_PATHS, keepStack: false });
  const header: Record<string, unknown> = {};
  /** The top-level keys whose values are arrays. */
  const arrayKeys: unknown[] = [];
  const records: ParsedRecord[] = [];
  let depth = 0;
  let topLevelKey: unknown;
  let recordValueCount = 0;
  let recordByteCount = 0;
  let textByteCount = 0;

  parser.onToken = ({ token, value }) => {
    switch (token) {
      case TokenType.STRING:
        if (depth === 1) topLevelKey = value;
        break;
      case TokenType.COMMA:
        recordValueCount += 1;
        break;
      case TokenType.LEFT_BRACKET:
      case TokenType.LEFT_BRACE:
        if (depth === 1 && token === TokenType.LEFT_BRACKET) arrayKeys.push(topLevelKey);
        depth += 1;
        if (depth > MAX_NESTING_DEPTH) {
          throw createFileError(
            t`This file is nested more than ${MAX_NESTING_DEPTH} levels deep, so it isn't a Do List Diary export.`,
          );
        }
        break;
      case TokenType.RIGHT_BRACKET:
      case TokenType.RIGHT_BRACE:
        depth -= 1;
    }
  };

  parser.onValue = ({ key, value, stack }) => {
    const name = stack[1]?.key as CollectionName | undefined;
    if (name) records.push({ name, value });
    else header[String(key)] = value;
    recordValueCount = 0;
    recordByteCount = 0;
  };

  function assertWithinLimits() {
    if (recordValueCount > MAX_RECORD_VALUE_COUNT) {
      throw createFileError(
        t`An item in this file has more than ${MAX_RECORD_VALUE_COUNT} values.`,
      );
    }
    if (recordByteCount > MAX_RECORD_MEGABYTES * MEGABYTE) {
      throw createFileError(t`An item in this file is larger than ${MAX_RECORD_MEGABYTES} MB.`);
    }
    if (textByteCount > MAX_TEXT_MEGABYTES * MEGABYTE) {
      throw createFileError(
        t`This file holds more than ${MAX_TEXT_MEGABYTES} MB apart from its photos.`,
      );
    }
  }

  return {
    header,
    arrayKeys,

    /** Returns the records that `chunk` completes. Limits are accurate to one chunk. */
    parseChunk(chunk: Uint8Array): ParsedRecord[] {
      recordByteCount += chunk.length;
      if (topLevelKey !== "images") textByteCount += chunk.length;
      runParserStep(
        () => parser.write(chunk),
        t`This file isn't valid JSON in UTF-8. Choose a file made with “Export data”.`,
      );
      assertWithinLimits();
      return records.splice(0);
    },

    assertComplete() {
      if (parser.isEnded) return;
      runParserStep(
        () => parser.end(),
        t`This file isn't valid JSON: it ends too early. It may not have been copied completely.`,
      );
    },
  };
}
