import { useWindowDimensions } from "react-native";

import { fontScales } from "@/theme/tokens";

/** Whether the system's font setting is too large for side-by-side layouts. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= fontScales.large;
}
