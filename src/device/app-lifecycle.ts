import { AppState } from "react-native";

import type { AppLifecycle } from "@/ports/app-lifecycle";

export const deviceLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      listener(state === "active" || state === "background" ? state : "inactive");
    });
    return () => subscription.remove();
  },
};
