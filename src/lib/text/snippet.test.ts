import { findSnippet } from "./snippet";

test.each([
  ["Rentrée à l'École demain", "ecole", ["Rentrée à l'", "École", " demain"]],
  ["Große Straße 5", "strasse", ["Große ", "Straße", " 5"]],
  ["cafe\u0301 noir", "café", ["", "cafe\u0301", " noir"]],
  ["First line\n🎉 Second line", "second", ["🎉 ", "Second", " line"]],
  [`${"a".repeat(50)} end`, "end", [`…${"a".repeat(23)} `, "end", ""]],
])("%j searched for %j marks the original text", (text, query, [before, match, after]) => {
  expect(findSnippet(text, query)).toEqual({ before, match, after });
});

test("there is no snippet without a match", () => {
  expect(findSnippet("500 grams", "50%")).toBeNull();
});
