import { addListener } from "expo-quick-actions";

import type { LauncherShortcuts } from "@/ports/home-screen";

/**
 * Only iOS reports shortcuts here, and only while the app is running. The others are deep links,
 * which the router handles; see plugins/with-launcher-shortcuts.js.
 */
export const deviceLauncherShortcuts: LauncherShortcuts = {
  subscribe(listener) {
    const subscription = addListener((action) => listener(String(action.params?.path)));
    return () => subscription.remove();
  },
};
