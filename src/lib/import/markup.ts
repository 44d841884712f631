import { escape } from "es-toolkit";
import { Parser } from "htmlparser2";
import MarkdownIt from "markdown-it";

import type { Block } from "../rich-text/document";
import { parseHtml } from "../rich-text/parse-html";

const NON_TAG_BRACKET =
  /<(?!\/?(?:a|b|i|u|s|p|br|em|strong|strike|ul|ol|li|div|span|font|h[1-6]|html-blob)(?:\s+[\w-]+=[^<>]*)?\s?\/?>)/gi;
const NON_ENTITY_AMPERSAND = /&(?!#?\w+;)/g;

// Without "reference", a line such as "[1]: see below" stays text.
const markdownParser = new MarkdownIt({ breaks: true, html: false }).disable("reference");
// Markdown renumbers a list from its first item, which would rewrite a list of years.
markdownParser.renderer.rules.list_item_open = (tokens, index) =>
  `<li value="${tokens[index]?.info}">`;

/** Like `parseHtml`, but link addresses, image captions and list numbers are kept as text. */
export function parseForeignHtml(html: string): Block[] {
  const parts: string[] = [];
  /** The next number of each open list, or null for a bullet list. */
  const listNumbers: (number | null)[] = [];
  let link = { address: "", text: "" };
  let itemPrefix = "";

  function appendText(text: string) {
    link.text += text;
    if (text.trim() !== "") {
      parts.push(itemPrefix);
      itemPrefix = "";
    }
    parts.push(escape(text));
  }

  new Parser({
    onopentag(tagName, { style = "", href = "", src = "", alt = "", start = "1", value }) {
      parts.push(`<${tagName} style="${escape(style)}">`);
      if (tagName === "a") link = { address: href, text: "" };
      if (tagName === "img") appendText(/^https?:/.test(src) ? `${alt} (${src})`.trim() : alt);
      if (tagName === "ul") listNumbers.push(null);
      if (tagName === "ol") listNumbers.push(Number(start));
      const nextNumber = listNumbers.at(-1);
      if (tagName === "li" && typeof nextNumber === "number") {
        const itemNumber = Number(value || nextNumber);
        itemPrefix = `${itemNumber}. `;
        listNumbers[listNumbers.length - 1] = itemNumber + 1;
      }
    },
    ontext: appendText,
    onclosetag(tagName) {
      if (tagName === "a" && !link.text.includes(link.address)) appendText(` (${link.address})`);
      if (tagName === "ul" || tagName === "ol") listNumbers.pop();
      // HTML reads "</br>" as a second line break.
      if (tagName !== "br") parts.push(`</${tagName}>`);
    },
  }).end(html);
  return parseHtml(parts.join(""));
}

/** For plain text that can hold a few formatting tags. Any other "<" or "&" stays text. */
export function parseTextWithTags(text: string): Block[] {
  return parseForeignHtml(
    text
      .replace(NON_ENTITY_AMPERSAND, "&amp;")
      .replace(NON_TAG_BRACKET, "&lt;")
      .replaceAll("\n", "<br>"),
  );
}

export function parseMarkdown(markdown: string): Block[] {
  const html = markdownParser.render(markdown).replaceAll("<br>\n", "<br>");
  // A paragraph that held only an image is left empty.
  return parseForeignHtml(html).filter((block) => block.spans.length > 0);
}
