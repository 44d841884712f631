import type { DeviceLock } from "@/ports/device-lock";

import { getDeviceState, updateDeviceState } from "../device-state";

let resolvePrompt: ((isAuthenticated: boolean) => void) | undefined;

export function answerUnlockPrompt(isAuthenticated: boolean) {
  updateDeviceState({ unlockPrompt: null });
  resolvePrompt?.(isAuthenticated);
}

export const previewDeviceLock: DeviceLock = {
  isAvailable: async () => !getDeviceState().lacksPasscode,
  authenticate: (unlockPrompt) =>
    new Promise((resolve) => {
      resolvePrompt = resolve;
      updateDeviceState({ unlockPrompt });
    }),
  setScreenProtected: async (isScreenProtected) => updateDeviceState({ isScreenProtected }),
};
