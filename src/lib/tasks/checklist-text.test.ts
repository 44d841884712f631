import { formatChecklistText } from "./checklist-text";

const members = [
  { id: "sam", name: "Sam" },
  { id: "maya", name: "Maya" },
];
const subtasks = [
  { title: "Milk", done: false, assigneeId: "sam" },
  { title: "Bread", done: true, assigneeId: null },
];

test.each([
  ["lists every item", null, false, "Shop\n☐ Milk (Sam)\n☑ Bread"],
  ["falls back to the task's assignee", "maya", false, "Shop\n☐ Milk (Sam)\n☑ Bread (Maya)"],
  ["can leave out ticked items", null, true, "Shop\n☐ Milk (Sam)"],
])("the text %s", (_name, assigneeId, remainingOnly, expected) => {
  expect(
    formatChecklistText({ title: "Shop", assigneeId, subtasks }, members, { remainingOnly }),
  ).toBe(expected);
});
