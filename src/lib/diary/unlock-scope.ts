/** A screen in the navigation stack. The first one is the active tab. */
export type StackScreen = { key: string; name: string };

const DIARY_ROUTE_PREFIXES = ["entry/", "day/", "search"];

/** An unlock covers the screen that asked for it, and diary screens opened from there. */
export function isWithinUnlockScope(
  stackAtUnlock: StackScreen[],
  currentStack: StackScreen[],
): boolean {
  const isOwnerOpen = stackAtUnlock.every(({ key }, index) => currentStack[index]?.key === key);
  const screensAbove = currentStack.slice(stackAtUnlock.length);
  return (
    isOwnerOpen &&
    screensAbove.every(({ name }) => DIARY_ROUTE_PREFIXES.some((prefix) => name.startsWith(prefix)))
  );
}
