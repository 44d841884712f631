import { isWithinUnlockScope } from "./unlock-scope";

const toStack = (names) => names.map((name) => ({ key: name, name }));

test.each([
  [["diary"], ["diary", "entry/[id]"], true],
  [["diary"], ["diary", "search", "entry/[id]"], true],
  [["diary"], ["notes"], false],
  [["diary"], ["diary", "settings/index"], false],
  [["index", "search"], ["index", "search", "task/[id]"], false],
  [["index", "entry/new"], ["index"], false],
])("an unlock at %j, seen from %j, holds: %s", (stackAtUnlock, currentStack, expected) => {
  expect(isWithinUnlockScope(toStack(stackAtUnlock), toStack(currentStack))).toBe(expected);
});
