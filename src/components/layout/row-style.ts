import type { ViewStyle } from "react-native";

import type { Palette } from "@/theme/palette";

/** A flat row over a hairline. */
export function getRowStyle(palette: Palette): ViewStyle {
  return {
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    flexDirection: "row",
  };
}
