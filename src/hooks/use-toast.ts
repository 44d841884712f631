import { createContext } from "react";

import { useRequiredContext } from "./use-required-context";

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
  /** A toast replaces the visible one that has the same key. Defaults to `message`. */
  key?: string;
};

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast() {
  return useRequiredContext(ToastContext, "ToastProvider");
}
