import { type Block, getBlockText, type Span } from "./document";

const HEADING_PREFIXES = { h1: "# ", h2: "## " };
/** Invisible, and counted as a letter by CommonMark's rules for where emphasis can start and end. */
const WORD_JOINER = "\u2060";
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_[\]<>~|&#]/g, "\\$&");
}

/** A marker between `outerCharacter` and inner punctuation would be read as text. */
function getInnerJoiner(innerCharacter = "", outerCharacter = " "): string {
  return outerCharacter.trim() === "" || LETTER_OR_DIGIT.test(innerCharacter) ? "" : WORD_JOINER;
}

function formatSpans(spans: Span[]): string {
  let markdown = "";
  for (const [index, { text, isBold, isItalic }] of spans.entries()) {
    const marker = "*".repeat(2 * Number(isBold) + Number(isItalic));
    const content = escapeMarkdown(text.trim());
    if (marker === "" || content === "") {
      markdown += escapeMarkdown(text);
      continue;
    }
    // Emphasis cannot start or end with whitespace, or touch another marker.
    const trailingSpace = text.slice(text.trimEnd().length);
    markdown += text.slice(0, text.length - text.trimStart().length);
    if (markdown.endsWith("*")) markdown += WORD_JOINER;
    const opening = marker + getInnerJoiner(content[0], markdown.at(-1));
    const closing =
      getInnerJoiner(content.at(-1), trailingSpace[0] ?? spans[index + 1]?.text[0]) + marker;
    markdown += opening + content + closing + trailingSpace;
  }
  return markdown;
}

function escapeLineStart(line: string): string {
  return line
    .trim()
    .replace(/^[-+=]/, "\\$&")
    .replace(/^(\d+)([.)])/, "$1\\$2");
}

function formatBlock({ tag, listDepth, spans }: Block): string {
  const lines = formatSpans(spans).trim().split("\n").map(escapeLineStart);
  if (tag !== "p") return HEADING_PREFIXES[tag] + lines.join(" ");
  const bullet = listDepth > 0 ? `${"  ".repeat(listDepth - 1)}- ` : "";
  return bullet + lines.join(`\\\n${"  ".repeat(listDepth)}`);
}

/** Text that looks like Markdown is escaped, so that it renders as it was typed. */
export function toMarkdown(blocks: Block[]): string {
  let previousDepth = 0;
  return blocks
    .filter((block) => getBlockText(block).trim() !== "")
    .map((block) => {
      // Dropping an empty item can leave its children more than one level deeper than the list.
      const listDepth = Math.min(block.listDepth, previousDepth + 1);
      const separator = listDepth > 0 && previousDepth > 0 ? "\n" : "\n\n";
      previousDepth = listDepth;
      return separator + formatBlock({ ...block, listDepth });
    })
    .join("")
    .trimStart();
}
