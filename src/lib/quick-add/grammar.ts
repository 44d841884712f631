import type { TimeContext } from "../date/time-context";

/** A phrase ends with its word, so "Monday's", "4pm-ish" and "monday.com" do not match. */
export const WORD_END = "(?=[.,;:!?]*(?:\\s|$))";

/** `length` is the number of characters matched at the start of the text. */
export type Match<Value> = { length: number; value: Value };

/** `groups` holds the lower-cased captures. Returning null rejects the match. */
type Resolver<Value> = (groups: (string | undefined)[], timeContext: TimeContext) => Value | null;

export type Matcher<Value> = (text: string, timeContext: TimeContext) => Match<Value> | null;

/** Returns a function that applies the first of `rules` to match the start of a text. */
export function createMatcher<Value>(
  rules: [pattern: string, resolve: Resolver<Value>][],
): Matcher<Value> {
  const compiledRules = rules.map(([pattern, resolve]) => ({
    expression: new RegExp(`^(?:${pattern.replaceAll(" ", "\\s+")})${WORD_END}`, "i"),
    resolve,
  }));

  return (text, timeContext) => {
    for (const { expression, resolve } of compiledRules) {
      const result = expression.exec(text);
      if (!result) continue;
      const groups = result.slice(1).map((group: string | undefined) => group?.toLowerCase());
      const value = resolve(groups, timeContext);
      if (value !== null) return { length: result[0].length, value };
    }
    return null;
  };
}

/** Extends a match with each of `suffixMatchers` that follows it, in order, merging the values. */
export function appendSuffixes<Value extends object>(
  matcher: Matcher<Value>,
  suffixMatchers: Matcher<Partial<Value>>[],
): Matcher<Value> {
  return (text, timeContext) => {
    const match = matcher(text, timeContext);
    if (!match) return null;

    let { length, value } = match;
    for (const matchSuffix of suffixMatchers) {
      const suffix = matchSuffix(text.slice(length), timeContext);
      length += suffix?.length ?? 0;
      value = { ...value, ...suffix?.value };
    }
    return { length, value };
  };
}
