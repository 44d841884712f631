import type { NavigationState } from "expo-router/react-navigation";

import type { StackScreen } from "@/lib/diary/unlock-scope";

type NestedState = NonNullable<NavigationState["routes"][number]["state"]>;

export function listOpenScreens({ type, routes, index = 0 }: NestedState): StackScreen[] {
  const openRoutes = type === "tab" ? routes.slice(index, index + 1) : routes;
  return openRoutes.flatMap(({ key = "", name, state }) =>
    state ? listOpenScreens(state) : { key, name },
  );
}
