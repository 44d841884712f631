import { deviceLifecycle } from "@/device/app-lifecycle";
import type { AppLifecycle } from "@/ports/app-lifecycle";

import { subscribeToDevice } from "../device-state";

/** Follows both the browser tab's visibility and the device panel. */
export const previewLifecycle: AppLifecycle = {
  subscribe(listener) {
    const stopBrowser = deviceLifecycle.subscribe(listener);
    const stopDevice = subscribeToDevice(({ isInBackground }) => {
      if (isInBackground !== undefined) listener(isInBackground ? "background" : "active");
    });
    return () => {
      stopBrowser();
      stopDevice();
    };
  },
};
