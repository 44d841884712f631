import { toPlainText } from "../rich-text/document";

import { parseMarkdown, parseTextWithTags } from "./markup";

test.each([
  ["a link keeps its address", "[map](https://example.org/a)", "map (https://example.org/a)"],
  ["a bare link appears once", "<https://example.org>", "https://example.org"],
  [
    "a remote image becomes text",
    "![Pier](https://example.org/a.png)",
    "Pier (https://example.org/a.png)",
  ],
  ["a list keeps its numbers", "2019. Moved\n2020. Stayed in", "2019. Moved\n2020. Stayed in"],
  [
    "a list keeps numbers that skip",
    "1999. Born\n2017. Left school",
    "1999. Born\n2017. Left school",
  ],
  ["HTML stays text", "<script>alert(1)</script>", "<script>alert(1)</script>"],
  ["a line break stays", "One\nTwo", "One\nTwo"],
  ["a link definition stays", "[note]: important", "[note]: important"],
])("in Markdown, %s", (_behaviour, markdown, expected) => {
  expect(toPlainText(parseMarkdown(markdown))).toBe(expected);
});

test.each([
  "I <3 you",
  "a <b and c> d",
  "<grin>",
  "example.org/?a=1&copy=2",
  "<script>x</script>",
  "One\n\nTwo",
])("%j is not read as HTML", (text) => {
  expect(toPlainText(parseTextWithTags(text))).toBe(text);
});
