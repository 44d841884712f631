import { Parser } from "htmlparser2";

import type { Block } from "./document";

const HIDDEN_TAGS = new Set(["script", "style", "head", "title", "template", "svg", "iframe"]);
const LIST_TAGS = new Set(["ul", "ol"]);
const SUBHEADING_TAGS = new Set(["h2", "h3", "h4", "h5", "h6"]);
const BLOCK_TAGS = new Set([
  ...LIST_TAGS,
  ...SUBHEADING_TAGS,
  ..."h1 p li div blockquote pre hr tr td th dt dd section article figcaption".split(" "),
]);
const MAX_LIST_DEPTH = 8;

type Format = Pick<Block, "tag" | "listDepth"> & {
  isBold: boolean;
  isItalic: boolean;
  isHidden: boolean;
  isPreformatted: boolean;
  /** The enclosing `li`. Only its first block has a bullet. */
  listItem: { hasBlock: boolean } | null;
};

const ROOT_FORMAT: Format = {
  tag: "p",
  listDepth: 0,
  isBold: false,
  isItalic: false,
  isHidden: false,
  isPreformatted: false,
  listItem: null,
};

function getStyleValue(style: string, property: string): string | undefined {
  const declarations = style
    .toLowerCase()
    .split(";")
    .map((declaration) => declaration.split(":"));
  return declarations.find(([name]) => name?.trim() === property)?.[1]?.trim();
}

function getBlockTag(parent: Format, tagName: string): Block["tag"] {
  if (tagName === "h1") return "h1";
  return SUBHEADING_TAGS.has(tagName) ? "h2" : parent.tag;
}

function getListItem(parent: Format, tagName: string): Format["listItem"] {
  if (tagName === "li") return { hasBlock: false };
  return LIST_TAGS.has(tagName) ? null : parent.listItem;
}

function deriveFormat(parent: Format, tagName: string, style = ""): Format {
  const weight = getStyleValue(style, "font-weight");
  const slant = getStyleValue(style, "font-style");
  return {
    tag: getBlockTag(parent, tagName),
    listDepth: parent.listDepth + Number(LIST_TAGS.has(tagName)),
    isBold: weight
      ? weight === "bold" || Number(weight) >= 600
      : parent.isBold || tagName === "b" || tagName === "strong",
    isItalic: slant ? slant === "italic" : parent.isItalic || tagName === "i" || tagName === "em",
    isHidden: parent.isHidden || HIDDEN_TAGS.has(tagName),
    isPreformatted: parent.isPreformatted || tagName === "pre",
    listItem: getListItem(parent, tagName),
  };
}

/** Keeps the text and the toolbar's formats. Every other tag and attribute is dropped. */
export function parseHtml(html: string): Block[] {
  const blocks: Block[] = [];
  const parentFormats: Format[] = [];
  let format = ROOT_FORMAT;
  let openBlock: Block | null = null;

  function ensureBlock(): Block {
    if (!openBlock) {
      // A list nests one level at a time, and its items hold no headings.
      const listDepth = Math.min(
        format.listItem?.hasBlock ? 0 : format.listDepth,
        (blocks.at(-1)?.listDepth ?? 0) + 1,
        MAX_LIST_DEPTH,
      );
      openBlock = { tag: listDepth > 0 ? "p" : format.tag, listDepth, spans: [] };
      blocks.push(openBlock);
      if (format.listItem) format.listItem.hasBlock = true;
    }
    return openBlock;
  }

  function appendText(text: string) {
    const { isBold, isItalic } = format;
    const { spans } = ensureBlock();
    const lastSpan = spans.at(-1);
    if (lastSpan?.isBold === isBold && lastSpan.isItalic === isItalic) lastSpan.text += text;
    else spans.push({ text, isBold, isItalic });
  }

  new Parser({
    onopentag(tagName, attributes) {
      parentFormats.push(format);
      format = deriveFormat(format, tagName, attributes.style);
      if (format.isHidden) return;
      if (BLOCK_TAGS.has(tagName)) openBlock = null;
      // An empty paragraph is a blank line that the user typed.
      if (tagName === "p") ensureBlock();
      if (tagName === "br") appendText("\n");
    },
    onclosetag(tagName) {
      format = parentFormats.pop() ?? ROOT_FORMAT;
      if (BLOCK_TAGS.has(tagName)) openBlock = null;
    },
    ontext(text) {
      const isBetweenBlocks = !openBlock && /^[\t\n\r ]*$/.test(text);
      if (format.isHidden || isBetweenBlocks) return;
      appendText(
        format.isPreformatted ? text.replaceAll("\r", "") : text.replace(/[\r\n][\r\n\t ]*/g, " "),
      );
    },
  }).end(html);
  return blocks;
}
