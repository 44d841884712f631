import { omit } from "es-toolkit";

import { DEFAULT_SETTINGS } from "@/lib/settings/default-settings";
import type { Settings } from "@/lib/settings/settings";

import { deviceState, settings, SINGLETON_ID } from "../schema/settings";
import type { Reader, Transaction } from "../transaction";

type DeviceState = Omit<typeof deviceState.$inferSelect, "id">;

const INITIAL_DEVICE_STATE: DeviceState = {
  timeZone: null,
  lastExportAt: null,
  diaryLockOffered: false,
};

export async function selectSettings(reader: Reader): Promise<Settings> {
  const row = await reader.select().from(settings).get();
  return row ? omit(row, ["id"]) : DEFAULT_SETTINGS;
}

export async function updateSettings(transaction: Transaction, changes: Partial<Settings>) {
  await transaction
    .insert(settings)
    .values({ id: SINGLETON_ID, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}

export async function selectDeviceState(reader: Reader): Promise<DeviceState> {
  const row = await reader.select().from(deviceState).get();
  return row ? omit(row, ["id"]) : INITIAL_DEVICE_STATE;
}

export async function updateDeviceState(transaction: Transaction, changes: Partial<DeviceState>) {
  await transaction
    .insert(deviceState)
    .values({ id: SINGLETON_ID, ...INITIAL_DEVICE_STATE, ...changes })
    .onConflictDoUpdate({ target: deviceState.id, set: changes });
}
