import fc from "fast-check";
import MarkdownIt from "markdown-it";

import { deriveBody } from "./body";
import { parseHtml } from "./parse-html";
import { toHtml } from "./to-html";
import { toMarkdown } from "./to-markdown";

test.each([
  "<h1>Title</h1><h2>Part</h2><p>A <strong>bold</strong> and <em>italic</em> word</p>",
  "<ul><li><p>One</p><ul><li><p>Nested</p></li></ul></li><li><p>Two</p></li></ul><p>After</p>",
  "<p>Line<br>break</p><p></p><p>After a blank line</p>",
  "<p>&lt;b&gt; *x* # 1 &amp; more</p>",
])("keeps the toolbar's formats in %s", (html) => {
  expect(deriveBody(html).bodyHtml).toBe(html);
});

test.each([
  ['<p onclick="run()">Hi<script>run()</script></p>', "<p>Hi</p>"],
  [
    '<p><img src="https://example.com/a.png"><a href="https://example.com">Link</a></p>',
    "<p>Link</p>",
  ],
  ["<h4>Deep</h4><ol><li>First</li></ol>", "<h2>Deep</h2><ul><li><p>First</p></li></ul>"],
  [
    '<b style="font-weight:normal">Plain <span style="font-weight: 700">bold</span></b>',
    "<p>Plain <strong>bold</strong></p>",
  ],
  ["<table><tr><td>Left</td><td>Right</td></tr></table>", "<p>Left</p><p>Right</p>"],
  ["<pre>one\ntwo</pre>", "<p>one<br>two</p>"],
])("reduces %s to the toolbar's formats", (html, expected) => {
  expect(deriveBody(html).bodyHtml).toBe(expected);
});

test("a line whose bullet was removed does not get it back", () => {
  expect(deriveBody("<ul><li><p>Milk</p><h1>Later</h1></li></ul>").bodyHtml).toBe(
    "<ul><li><p>Milk</p></li></ul><h1>Later</h1>",
  );
});

test("two spaces on either side of a format change both survive", () => {
  expect(deriveBody("<p>a <em> b</em></p>").bodyHtml).toBe("<p>a <em>\u00a0b</em></p>");
});

test("the text has no tags and one line per block", () => {
  expect(deriveBody("<h1>Plan</h1><p>Buy <strong>milk</strong></p>").bodyText).toBe(
    "Plan\nBuy milk",
  );
});

test("the preview of a long body is short", () => {
  expect(deriveBody(`<p>${"a".repeat(100_000)}</p>`).previewMarkdown).toBe(`${"a".repeat(139)}…`);
});

const texts = fc.string({
  unit: fc.constantFrom(...'ab1 \n*_#-+=.)[]<>&`\\~|!:"。超', "🎉"),
  minLength: 1,
  maxLength: 6,
});
const documents = fc
  .array(
    fc.record({
      tag: fc.constantFrom("p", "h1", "h2"),
      listDepth: fc.constantFrom(0, 0, 1, 2),
      spans: fc.array(fc.record({ text: texts, isBold: fc.boolean(), isItalic: fc.boolean() }), {
        maxLength: 4,
      }),
    }),
    { maxLength: 4 },
  )
  .map((blocks) => deriveBody(toHtml(blocks)).bodyHtml);

test("sanitizing a stored body changes nothing", () => {
  fc.assert(
    fc.property(documents, (html) => void expect(deriveBody(html).bodyHtml).toBe(html)),
    { numRuns: 500 },
  );
});

test("rendered Markdown has the same characters in the same formats", () => {
  const listCharacters = (html) =>
    parseHtml(html).flatMap(({ spans, tag, listDepth }) =>
      spans.flatMap(({ text, ...span }) =>
        [...text.replace(/[\s\u2060]/g, "")].map((character) => ({
          character,
          tag,
          isBullet: listDepth > 0,
          ...span,
        })),
      ),
    );
  const markdownIt = new MarkdownIt();

  const property = fc.property(documents, (html) => {
    expect(listCharacters(markdownIt.render(toMarkdown(parseHtml(html))))).toEqual(
      listCharacters(html),
    );
  });
  fc.assert(property, { numRuns: 1000 });
});
