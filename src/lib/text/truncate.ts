/** Shortens `text` to at most `maxLength` UTF-16 units, ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // Drops half of a surrogate pair left by the cut.
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd()}…`;
}
