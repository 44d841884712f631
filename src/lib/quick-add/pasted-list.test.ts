import { formatChecklistText } from "../tasks/checklist-text";
import { splitLines } from "../text/lines";

import { parsePastedList } from "./pasted-list";

const members = [
  { id: "sam", name: "Sam" },
  { id: "junior", name: "Sam (Jr)" },
  { id: "mum", name: "mum" },
];

function parseText(text) {
  return parsePastedList(splitLines(text), members);
}

test.each([
  ["Eggs\r\n\r\n  Rice  \n", null, ["Eggs", "Rice"]],
  ["- Eggs\n* Rice\n• Tea\n-", null, ["Eggs", "Rice", "Tea"]],
  ["Trip\n1. Tent\n2) Stove", "Trip", ["Tent", "Stove"]],
  ["To pack:\nTent\nStove", "To pack", ["Tent", "Stove"]],
  ["1.5 kg flour\n-5 degree bag", null, ["1.5 kg flour", "-5 degree bag"]],
  ["☐ Eggs\n☐ Rice", null, ["Eggs", "Rice"]],
  ["1. Shop\n☐ Eggs", "1. Shop", ["Eggs"]],
])("%j has the heading %j and the items %j", (text, expectedHeading, expectedTitles) => {
  const { heading, items } = parseText(text);
  expect(heading).toBe(expectedHeading);
  expect(items.map((item) => item.title)).toEqual(expectedTitles);
});

test.each([
  ["- [x] Eggs", { title: "Eggs", done: true, assignee: null }],
  ["[ ] Eggs", { title: "Eggs", done: false, assignee: null }],
  ["☑\ufe0f Eggs (SAM)", { title: "Eggs", done: true, assignee: members[0] }],
  ["☐ Eggs (Sam (Jr))", { title: "Eggs", done: false, assignee: members[1] }],
  ["☐ Eggs (mum)", { title: "Eggs", done: false, assignee: members[2] }],
  ["☐ Eggs (Ravi)", { title: "Eggs", done: false, assignee: { id: null, name: "Ravi" } }],
  ["☐ Eggs (free range)", { title: "Eggs (free range)", done: false, assignee: null }],
  ["☐ Eggs (12)", { title: "Eggs (12)", done: false, assignee: null }],
  ["- Eggs (Ravi)", { title: "Eggs (Ravi)", done: false, assignee: null }],
])("the line %j is %j", (line, expected) => {
  expect(parseText(`Shop\n${line}`).items).toEqual([expected]);
});

test("a shared title's own brackets are not read as an assignee", () => {
  const subtasks = [
    { title: "Milk (Tesco)", done: false, assigneeId: null },
    { title: "Gift (Sam)", done: false, assigneeId: null },
    { title: "Tea (Assam)", done: true, assigneeId: "sam" },
  ];
  const checklist = { title: "Shop", assigneeId: null, subtasks };
  const text = formatChecklistText(checklist, members, { remainingOnly: false });

  expect(parseText(text).items).toEqual([
    { title: "Milk (Tesco)", done: false, assignee: null },
    { title: "Gift (Sam)", done: false, assignee: null },
    { title: "Tea (Assam)", done: true, assignee: members[0] },
  ]);
});
