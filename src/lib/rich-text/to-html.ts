import type { Block, Span } from "./document";

function escapeText(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

function formatSpan({ text, isBold, isItalic }: Span, index: number, spans: Span[]): string {
  const followsWord = /[^ \n]$/.test(spans[index - 1]?.text ?? "");
  // The editor collapses leading and repeated spaces on load, but keeps no-break spaces.
  const spacedText = text.replace(followsWord ? /([ \n]) /g : /(^|[ \n]) /g, "$1\u00a0");
  const html = escapeText(spacedText).replaceAll("\n", "<br>");
  const emphasized = isItalic ? `<em>${html}</em>` : html;
  return isBold ? `<strong>${emphasized}</strong>` : emphasized;
}

function formatListTransition(fromDepth: number, toDepth: number): string {
  if (toDepth > fromDepth) return "<ul><li>".repeat(toDepth - fromDepth);
  return "</li></ul>".repeat(fromDepth - toDepth) + (toDepth > 0 ? "</li><li>" : "");
}

export function toHtml(blocks: Block[]): string {
  const parts = blocks.map(({ tag, listDepth, spans }, index) => {
    const transition = formatListTransition(blocks[index - 1]?.listDepth ?? 0, listDepth);
    return `${transition}<${tag}>${spans.map(formatSpan).join("")}</${tag}>`;
  });
  return parts.join("") + formatListTransition(blocks.at(-1)?.listDepth ?? 0, 0);
}
