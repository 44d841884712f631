import type { ViewPorts } from "@/ports/views";

import { AdPlaceholder } from "./AdPlaceholder";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";

export const previewViewPorts: ViewPorts = {
  AdSlot: AdPlaceholder,
  DateTimeInput: BrowserDateTimeInput,
};
