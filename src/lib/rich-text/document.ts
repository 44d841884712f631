/** A line break inside a block is "\n". */
export type Span = { text: string; isBold: boolean; isItalic: boolean };

export type Block = {
  tag: "p" | "h1" | "h2";
  /** The number of bullet lists around the block. 0 is outside any list. */
  listDepth: number;
  spans: Span[];
};

export function getBlockText(block: Block): string {
  return block.spans.map((span) => span.text).join("");
}

export function toPlainText(blocks: Block[]): string {
  return blocks.map(getBlockText).join("\n").trim();
}

/** Makes each line a paragraph. */
export function parsePlainText(text: string): Block[] {
  return text.split(/\r\n?|\n/).map((line) => ({
    tag: "p",
    listDepth: 0,
    spans: line === "" ? [] : [{ text: line, isBold: false, isItalic: false }],
  }));
}
