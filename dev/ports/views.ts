import type { ViewPorts } from "@/ports/views";

import { AdPlaceholder } from "./AdPlaceholder";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { IframeEditorHost } from "./IframeEditorHost";

export const previewViewPorts: ViewPorts = {
  setNativeMode(mode) {
    document.body.style.colorScheme = mode === "system" ? "" : mode;
  },
  AdSlot: AdPlaceholder,
  DateTimeInput: BrowserDateTimeInput,
  EditorHost: IframeEditorHost,
};
