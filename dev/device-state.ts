import { createEmitter } from "@/lib/async/emitter";
import { useSyncExternalStore } from "react";

import { INITIAL_NOTIFICATION_STATE } from "./ports/simulated-notifications";

const STORAGE_KEY = "simulated-device";

const INITIAL_STATE = {
  ...INITIAL_NOTIFICATION_STATE,
  clockOffsetMs: 0,
  /** Null follows the browser. */
  timeZone: null as string | null,
  isInBackground: false,
  failsNextWrite: false,
  isOffline: false,
  failsAds: false,
  deniesPhotos: false,
  lacksPasscode: false,
  isScreenProtected: false,
  unlockPrompt: null as string | null,
  sharedText: null as string | null,
  widgetSnapshotJson: null as string | null,
};

export type DeviceState = typeof INITIAL_STATE;

// A reload restarts the app, not the simulated device, so the state is kept in localStorage.
let state: DeviceState = {
  ...INITIAL_STATE,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}"),
  isInBackground: false,
  isScreenProtected: false,
  unlockPrompt: null,
};

const changes = createEmitter<Partial<DeviceState>>();

export const subscribeToDevice = changes.subscribe;

export function getDeviceState(): DeviceState {
  return state;
}

export function updateDeviceState(update: Partial<DeviceState>) {
  state = { ...state, ...update };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  changes.emit(update);
}

export function useDeviceValue<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  return useSyncExternalStore(subscribeToDevice, () => getDeviceState()[key]);
}
