import { replaceNullCharacters } from "../text/null-characters";
import { truncateText } from "../text/truncate";

import { type Block, getBlockText, toPlainText } from "./document";
import { parseHtml } from "./parse-html";
import { toHtml } from "./to-html";
import { toMarkdown } from "./to-markdown";

const PREVIEW_LENGTH = 140;
const PREVIEW_BLOCK_COUNT = 5;

function createPreview(blocks: Block[]): Block[] {
  const preview: Block[] = [];
  let remainingLength = PREVIEW_LENGTH;
  for (const block of blocks) {
    if (remainingLength <= 0 || preview.length === PREVIEW_BLOCK_COUNT) break;
    if (getBlockText(block).trim() === "") continue;

    const spans = [];
    for (const span of block.spans) {
      if (remainingLength <= 0) break;
      spans.push({ ...span, text: truncateText(span.text, remainingLength).replaceAll("\n", " ") });
      remainingLength -= span.text.length;
    }
    preview.push({ ...block, spans });
  }
  return preview;
}

/** Sanitizes `html`, and derives the other stored forms of the body from it. */
export function deriveBody(html: string) {
  const blocks = parseHtml(replaceNullCharacters(html));
  return {
    bodyHtml: toHtml(blocks),
    bodyText: toPlainText(blocks),
    previewMarkdown: toMarkdown(createPreview(blocks)),
  };
}
