/** The trimmed lines of `text`, without the blank ones. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.trim())
    .filter(Boolean);
}
