import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS } from "@/lib/settings/default-settings";
import type { Settings } from "@/lib/settings/settings";

/** A persisted mirror of the settings in SQLite, available before the database opens. */
export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload },
});
