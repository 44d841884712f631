import type { Settings } from "./settings";

export const DEFAULT_SETTINGS: Settings = {
  theme: "forest",
  mode: "system",
  diaryLock: false,
  crashReports: true,
};
