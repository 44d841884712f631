import { t } from "@lingui/core/macro";

import { truncateText } from "../../text/truncate";
import { MAX_TITLE_LENGTH } from "../../validation/fields";

function toSingleLine(text: string): string {
  return text.replace(/[\p{Cc}\u2028\u2029]+/gu, " ").trim();
}

/** `overflow` is the whole text if `title` had to be shortened, and otherwise "". */
export function fitTitle(text: string, { maxLength = MAX_TITLE_LENGTH, isRequired = true } = {}) {
  const line = toSingleLine(text);
  return {
    title: truncateText(line, maxLength) || (isRequired ? t`Untitled` : ""),
    overflow: line.length > maxLength ? text : "",
  };
}
