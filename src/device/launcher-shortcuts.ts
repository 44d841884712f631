import { type Action, addListener, initial } from "expo-quick-actions";

import type { LauncherShortcuts } from "@/ports/home-screen";

let launchAction = initial;

/** Only iOS reports shortcuts here. Android's are deep links, which the router handles. */
export const deviceLauncherShortcuts: LauncherShortcuts = {
  subscribe(listener) {
    const deliverAction = (action: Action) => listener(String(action.params?.path));
    if (launchAction) deliverAction(launchAction);
    launchAction = undefined;

    const subscription = addListener(deliverAction);
    return () => subscription.remove();
  },
};
