/** expo-sqlite treats a NUL character as the end of a text, and would drop the rest. */
export function replaceNullCharacters(text: string): string {
  return text.replaceAll("\0", " ");
}
