import { omit } from "es-toolkit";

import { DEFAULT_SETTINGS } from "@/lib/settings/default-settings";
import type { Settings } from "@/lib/settings/settings";

import { deviceState, settings } from "../schema/settings";
import type { Reader } from "../transaction";

export type DeviceState = Omit<typeof deviceState.$inferSelect, "id">;

export const INITIAL_DEVICE_STATE: DeviceState = {
  timeZone: null,
  lastExportAt: null,
  diaryLockOffered: false,
};

export async function selectSettings(reader: Reader): Promise<Settings> {
  const row = await reader.select().from(settings).get();
  return row ? omit(row, ["id"]) : DEFAULT_SETTINGS;
}

export async function selectDeviceState(reader: Reader): Promise<DeviceState> {
  const row = await reader.select().from(deviceState).get();
  return row ? omit(row, ["id"]) : INITIAL_DEVICE_STATE;
}
