import { createContext, type ReactNode, useEffect, useId } from "react";

import { useRequiredContext } from "./use-required-context";

export type Overlay = { key: string; content: ReactNode };
export type OverlayStack = {
  open(overlay: Overlay): void;
  close(key: string): void;
  /** Closes the overlay if its guard, when it has one, resolves to true. */
  requestClose(key: string): void;
  /** Returns a function that removes the guard. */
  addCloseGuard(key: string, confirmClose: () => Promise<boolean>): () => void;
};

export const OverlayStackContext = createContext<OverlayStack | null>(null);
export const HasOverlayContext = createContext(false);
export const OverlayKeyContext = createContext<string | null>(null);

/**
 * Returns a function that shows a sheet or dialog until it closes or the caller unmounts. The
 * content keeps the props that it was opened with.
 */
export function useOverlay() {
  const stack = useRequiredContext(OverlayStackContext, "OverlayProvider");
  const key = useId();
  useEffect(() => () => stack.close(key), [stack, key]);
  return (content: ReactNode) => stack.open({ key, content });
}

/** Returns a function that closes the enclosing overlay, after `confirmClose` if it is given. */
export function useGuardedClose(confirmClose?: () => Promise<boolean>) {
  const stack = useRequiredContext(OverlayStackContext, "OverlayProvider");
  const key = useRequiredContext(OverlayKeyContext, "an overlay");
  useEffect(
    () => confirmClose && stack.addCloseGuard(key, confirmClose),
    [stack, key, confirmClose],
  );
  return () => stack.requestClose(key);
}

/** Returns a function that closes the enclosing overlay. */
export function useCloseOverlay() {
  const stack = useRequiredContext(OverlayStackContext, "OverlayProvider");
  const key = useRequiredContext(OverlayKeyContext, "an overlay");
  return () => stack.close(key);
}
