import { createContext, useEffect, useId } from "react";
import type { LayoutChangeEvent } from "react-native";

import { useRequiredContext } from "./use-required-context";

/** Sets how far above the window's bottom edge the view with `key` reaches. */
export const ToastClearanceContext = createContext<((key: string, height: number) => void) | null>(
  null,
);

/**
 * Returns an `onLayout` handler that keeps toasts above a view. `bottom` is the view's distance
 * from the window's bottom edge.
 */
export function useToastClearance(bottom: number) {
  const setClearance = useRequiredContext(ToastClearanceContext, "ToastProvider");
  const key = useId();
  useEffect(() => () => setClearance(key, 0), [setClearance, key]);
  return ({ nativeEvent }: LayoutChangeEvent) =>
    setClearance(key, bottom + nativeEvent.layout.height);
}
