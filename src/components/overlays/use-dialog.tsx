import { useOverlay } from "@/hooks/use-overlay";

import { Dialog, type DialogOptions } from "./Dialog";

/** Returns a function that shows a dialog and resolves to the chosen value, or null on Cancel. */
export function useDialog() {
  const openOverlay = useOverlay();
  return <Value extends string>(options: DialogOptions<Value>) =>
    new Promise<Value | null>((resolve) =>
      openOverlay(<Dialog<Value> {...options} onResult={resolve} />),
    );
}
