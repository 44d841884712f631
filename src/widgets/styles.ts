import type { FlexWidgetStyle } from "react-native-android-widget";

import { size } from "@/theme/tokens";

export const TOUCH_TARGET_STYLE: FlexWidgetStyle = {
  alignItems: "center",
  borderRadius: size.touchTarget / 2,
  height: size.touchTarget,
  justifyContent: "center",
  width: size.touchTarget,
};

export const ROW_STYLE: FlexWidgetStyle = {
  alignItems: "center",
  flexDirection: "row",
  width: "match_parent",
};
