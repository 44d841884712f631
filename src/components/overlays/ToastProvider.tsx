import { type PropsWithChildren, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type Toast, ToastContext } from "@/hooks/use-toast";
import { size, space } from "@/theme/tokens";

import { ToastCard } from "./ToastCard";

/** Clears the tab bar and the entry bar or floating button above it. */
const BOTTOM_OFFSET = size.tabBar + 80;

function getToastKey(toast: Toast): string {
  return toast.key ?? toast.message;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<Toast[]>([]);

  function showToast(toast: Toast) {
    setToasts((current) => [
      ...current.filter((other) => getToastKey(other) !== getToastKey(toast)),
      toast,
    ]);
  }

  function dismissToast(toast: Toast) {
    setToasts((current) => current.filter((other) => other !== toast));
  }

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardStickyView
        offset={{ opened: insets.bottom + size.tabBar }}
        style={[styles.stack, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        {toasts.map((toast) => (
          <ToastCard key={getToastKey(toast)} onDismiss={dismissToast} toast={toast} />
        ))}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  stack: {
    alignItems: "center",
    gap: space.xs,
    left: space.lg,
    pointerEvents: "box-none",
    position: "absolute",
    right: space.lg,
  },
});
