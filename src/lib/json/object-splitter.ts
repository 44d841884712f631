// Parses a JSON object of any size by cutting it at the commas between its members, and between the
// elements of its arrays, and passing each fragment to JSON.parse. Hermes has no JIT, which makes a
// tokenizer written in JavaScript many times slower than this.

// Each pattern skips to the next character that the splitter has to look at.
const SKIP_IN_STRING = /(?:[^"\\]*\\[^])*[^"\\]*/y;
const SKIP_BETWEEN_FRAGMENTS = /[^"{}[\],]*/y;
const SKIP_IN_FRAGMENT = /(?:[^"{}[\]]*"[^"\\]*")*[^"{}[\]]*/y;

export type JsonFragment =
  | { type: "member" | "element"; key: string; value: unknown; textLength: number }
  | { type: "arrayStart"; key: string };

export type JsonProblem = "syntax" | "truncated" | "notObject" | "tooDeep";

export class JsonSplitError extends Error {
  override name = "JsonSplitError";
  readonly problem: JsonProblem;

  constructor(problem: JsonProblem) {
    super(`Cannot split the JSON text: ${problem}.`);
    this.problem = problem;
  }
}

function parseMembers(json: string): [string, unknown][] {
  try {
    return Object.entries(JSON.parse(json));
  } catch {
    throw new JsonSplitError("syntax");
  }
}

/** Its methods throw a `JsonSplitError`. `maxDepth` counts the root object as 1. */
export function createObjectSplitter(
  maxDepth: number,
  onFragment: (fragment: JsonFragment) => void,
) {
  let depth = 0;
  let isInString = false;
  let isInMemberArray = false;
  /** The text since the last cut, up to the current chunk. */
  let pendingText = "";
  /** A backslash at the end of a chunk, which is scanned with the character that it escapes. */
  let unscannedText = "";
  /** Reopens what was open at the last cut, which makes the next fragment valid JSON. */
  let prefix = "";

  function cutFragment(text: string, suffix: "]}" | "}" | "") {
    const [member] = parseMembers(prefix + text + suffix);
    if (!member) {
      // A cut is made at a comma, which must have a value on both sides.
      if (prefix || suffix) throw new JsonSplitError("syntax");
      return;
    }

    const [key, value] = member;
    const textLength = text.length;
    const continuesArray = prefix.endsWith("[");
    if (Array.isArray(value)) {
      if (!continuesArray) onFragment({ type: "arrayStart", key });
      if (value.length > 0) onFragment({ type: "element", key, value: value[0], textLength });
      else if (continuesArray || isInMemberArray) throw new JsonSplitError("syntax");
    } else {
      onFragment({ type: "member", key, value, textLength });
    }
    prefix = isInMemberArray ? `{${JSON.stringify(key)}:[` : "{";
  }

  function trackNesting(bracket: string) {
    const isOpening = bracket === "{" || bracket === "[";
    if (depth === 0 && bracket === "[") throw new JsonSplitError("notObject");
    if (depth === (isOpening ? 1 : 2)) isInMemberArray = bracket === "[";
    depth += isOpening ? 1 : -1;
    if (depth < 0) throw new JsonSplitError("syntax");
    if (depth > maxDepth) throw new JsonSplitError("tooDeep");
  }

  function skipFrom(text: string, index: number): number {
    const isBetweenFragments = depth <= (isInMemberArray ? 2 : 1);
    const structurePattern = isBetweenFragments ? SKIP_BETWEEN_FRAGMENTS : SKIP_IN_FRAGMENT;
    const pattern = isInString ? SKIP_IN_STRING : structurePattern;
    pattern.lastIndex = index;
    pattern.test(text);
    return pattern.lastIndex;
  }

  return {
    writeText(chunk: string) {
      const text = unscannedText + chunk;
      let fragmentStart = 0;
      let index = skipFrom(text, 0);
      while (index < text.length) {
        const character = text.charAt(index);
        if (character === "\\") break;
        if (character === '"') {
          isInString = !isInString;
        } else if (character === ",") {
          cutFragment(pendingText + text.slice(fragmentStart, index), isInMemberArray ? "]}" : "}");
          pendingText = "";
          fragmentStart = index + 1;
        } else {
          trackNesting(character);
        }
        index = skipFrom(text, index + 1);
      }
      pendingText += text.slice(fragmentStart, index);
      unscannedText = text.slice(index);
    },

    endText() {
      if (depth > 0) throw new JsonSplitError("truncated");
      if (!prefix && !pendingText.trimStart().startsWith("{"))
        throw new JsonSplitError("notObject");
      cutFragment(pendingText, "");
    },
  };
}
