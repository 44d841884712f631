import { createEmitter } from "@/lib/async/emitter";

/** The device panel emits the route of a shortcut. */
export const previewLauncherShortcuts = createEmitter<string>();
