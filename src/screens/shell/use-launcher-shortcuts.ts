import { type Href, router } from "expo-router";
import { useEffect } from "react";

import { usePorts } from "@/hooks/use-services";

/** Opens the route of each launcher shortcut that the user chooses. */
export function useLauncherShortcuts() {
  const { launcherShortcuts } = usePorts();
  useEffect(
    () => launcherShortcuts.subscribe((path) => router.push(path as Href)),
    [launcherShortcuts],
  );
}
