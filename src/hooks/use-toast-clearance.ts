import { createContext, useEffect, useId } from "react";
import type { LayoutChangeEvent } from "react-native";

import { useRequiredContext } from "./use-required-context";

/** A view that is `bottom` above the window's bottom edge, or directly on the open keyboard. */
export type ToastClearance = { key: string; bottom: number; height: number };

/** Its value must be stable, as an effect depends on it. */
export const ToastClearanceContext = createContext<((clearance: ToastClearance) => void) | null>(
  null,
);

/**
 * Returns an `onLayout` handler that keeps toasts above a view. `bottom` is the view's distance
 * from the window's bottom edge.
 */
export function useToastClearance(bottom: number) {
  const setClearance = useRequiredContext(ToastClearanceContext, "ToastProvider");
  const key = useId();
  useEffect(() => () => setClearance({ key, bottom: 0, height: 0 }), [setClearance, key]);
  return ({ nativeEvent }: LayoutChangeEvent) =>
    setClearance({ key, bottom, height: nativeEvent.layout.height });
}
