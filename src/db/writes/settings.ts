import { DEFAULT_SETTINGS } from "@/lib/settings/default-settings";
import type { Settings } from "@/lib/settings/settings";

import { type DeviceState, INITIAL_DEVICE_STATE } from "../queries/settings";
import { deviceState, settings, SINGLETON_ID } from "../schema/settings";
import type { Transaction } from "../transaction";

export async function updateSettings(transaction: Transaction, changes: Partial<Settings>) {
  await transaction
    .insert(settings)
    .values({ id: SINGLETON_ID, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}

export async function updateDeviceState(transaction: Transaction, changes: Partial<DeviceState>) {
  await transaction
    .insert(deviceState)
    .values({ id: SINGLETON_ID, ...INITIAL_DEVICE_STATE, ...changes })
    .onConflictDoUpdate({ target: deviceState.id, set: changes });
}
