import { type PropsWithChildren, useReducer, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type Toast, ToastContext } from "@/hooks/use-toast";
import { type ToastClearance, ToastClearanceContext } from "@/hooks/use-toast-clearance";
import { size, space } from "@/theme/tokens";

import { ToastCard } from "./ToastCard";

/** The floating button, which stands on the tab bar. */
const FLOATING_BUTTON_HEIGHT = 72;
/** A toast covers a view that takes more of the window than this, as no room is left above it. */
const MAX_CLEARANCE_SHARE = 0.45;

function getToastKey(toast: Toast): string {
  return toast.key ?? toast.message;
}

function updateClearances(current: ToastClearance[], changed: ToastClearance): ToastClearance[] {
  const others = current.filter(({ key }) => key !== changed.key);
  return changed.height > 0 ? [...others, changed] : others;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<Toast[]>([]);

  const [clearances, setClearance] = useReducer(updateClearances, []);
  const maxClearance = useWindowDimensions().height * MAX_CLEARANCE_SHARE;
  const clearedViews = [
    { bottom: insets.bottom + size.tabBar, height: FLOATING_BUTTON_HEIGHT },
    ...clearances.filter(({ bottom, height }) => bottom + height <= maxClearance),
  ];
  const clearance = Math.max(...clearedViews.map(({ bottom, height }) => bottom + height));
  const keyboardClearance = Math.max(...clearedViews.map(({ height }) => height));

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
      <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
      <KeyboardStickyView
        offset={{ opened: clearance - keyboardClearance }}
        style={[styles.stack, { bottom: clearance + space.sm }]}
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
