const ASCII_ONLY = /^[\t-~]*$/;
const LATIN_OR_GREEK_ACCENTS = /([a-z\u00df-\u024f\u0370-\u03ff])[\u0300-\u036f]+/g;
// These accented Latin letters have no Unicode decomposition.
const STROKED_LETTERS: Record<string, string> = { ø: "o", ł: "l", đ: "d", ħ: "h" };

/** Folds case in any script. Upper-casing first maps "ß" to "ss". */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll("ς", "σ").normalize("NFC");
}

/** Folds case in any script, and accents on Latin and Greek letters only. */
export function foldForSearch(text: string): string {
  if (ASCII_ONLY.test(text)) return text.toLowerCase();
  return (
    foldCase(text)
      .normalize("NFD")
      .replace(LATIN_OR_GREEK_ACCENTS, "$1")
      .replace(/[øłđħ]/g, (letter) => STROKED_LETTERS[letter] ?? letter)
      // Keyboards substitute these while typing, so the writer cannot tell which one is stored.
      .replaceAll("\u00a0", " ")
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .normalize("NFC")
  );
}

/** The value of a `searchText` column. A newline keeps a match from spanning two fields. */
export function buildSearchText(...fields: string[]): string {
  return foldForSearch(fields.filter(Boolean).join("\n"));
}
