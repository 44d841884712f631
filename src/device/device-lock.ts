import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { DeviceLock } from "@/ports/device-lock";

const FULL_BLUR = 1;

export const deviceLock: DeviceLock = {
  // isEnrolledAsync would leave out devices that have only a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,

  setScreenProtected(isProtected) {
    if (Platform.OS === "android")
      return isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isProtected
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
};
