import { Appearance } from "react-native";

import { createLazyComponent } from "@/components/lazy-component";
import type { ViewPorts } from "@/ports/views";

import { DateTimeInput } from "./DateTimeInput";

export const deviceViewPorts: ViewPorts = {
  setNativeMode: (mode) => Appearance.setColorScheme(mode === "system" ? "unspecified" : mode),
  // The app ships with no ad service, so the slot is always collapsed.
  AdSlot: () => null,
  DateTimeInput,
  EditorHost: createLazyComponent(() => import("./EditorHost")),
};
