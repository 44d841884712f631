export type DeviceLock = {
  /** Whether the device has a passcode or biometrics. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false if the prompt fails or is cancelled. */
  authenticate(promptMessage: string): Promise<boolean>;
  /** Hides the app's content in the app switcher. */
  setScreenProtected(isProtected: boolean): Promise<void>;
};
