import { attempt, isPlainObject } from "es-toolkit";
import fc from "fast-check";

import { createObjectSplitter } from "./object-splitter";

function parseInChunks(text, chunkLength) {
  const members = new Map();
  const splitter = createObjectSplitter(Infinity, ({ type, key, value }) => {
    if (type === "element") members.get(key).push(value);
    else members.set(key, type === "member" ? value : []);
  });
  for (let index = 0; index < text.length; index += chunkLength) {
    splitter.writeText(text.slice(index, index + chunkLength));
  }
  splitter.endText();
  return Object.fromEntries(members);
}

const syntaxText = fc.string({ unit: fc.constantFrom(...'{}[],:"\\ 1a\ufeff😀'), maxLength: 4 });
const value = fc.oneof(
  syntaxText,
  fc.dictionary(syntaxText, syntaxText),
  fc.jsonValue({ maxDepth: 3 }),
);
const objectText = fc
  .tuple(
    fc.dictionary(syntaxText, fc.oneof(value, fc.array(value, { maxLength: 3 })), { maxKeys: 3 }),
    fc.nat(1),
  )
  .map(([object, indent]) => JSON.stringify(object, null, indent));
const editedText = fc
  .tuple(objectText, fc.nat(), fc.nat(2), syntaxText)
  .map(([text, offset, deleteCount, inserted]) => {
    const index = offset % (text.length + 1);
    return text.slice(0, index) + inserted + text.slice(index + deleteCount);
  });
const chunkLength = fc.integer({ min: 1, max: 50 });

test("gives the result of JSON.parse wherever the chunks end", () => {
  fc.assert(
    fc.property(objectText, chunkLength, (text, length) => {
      expect(JSON.stringify(parseInChunks(text, length))).toBe(JSON.stringify(JSON.parse(text)));
    }),
    { numRuns: 1000 },
  );
});

test("accepts exactly the objects that JSON.parse accepts", () => {
  fc.assert(
    fc.property(editedText, chunkLength, (text, length) => {
      const [, expected] = attempt(() => JSON.parse(text));
      const [, actual] = attempt(() => parseInChunks(text, length));
      expect(JSON.stringify(actual)).toBe(
        JSON.stringify(isPlainObject(expected) ? expected : null),
      );
    }),
    { numRuns: 5000 },
  );
});

test.each(['{,"a":1}', '{"a":1,}', '{"a":[,1]}', '{"a":[1,,2]}', '{"a":[1,]}', '{"a":1},', "{}{}"])(
  "refuses %s",
  (text) => {
    expect(() => parseInChunks(text, 3)).toThrow("syntax");
  },
);
