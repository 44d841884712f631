import * as z from "zod";

import { THEME_NAMES } from "@/theme/palette";

export const THEME_MODES = ["light", "dark", "system"] as const;

export const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES),
  mode: z.enum(THEME_MODES),
  diaryLock: z.boolean(),
  crashReports: z.boolean(),
});

export type Settings = z.output<typeof settingsSchema>;
