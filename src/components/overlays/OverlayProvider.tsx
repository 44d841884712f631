import { type PropsWithChildren, useEffect, useState } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";

import {
  HasOverlayContext,
  type Overlay,
  OverlayKeyContext,
  type OverlayStack,
  OverlayStackContext,
} from "@/hooks/use-overlay";

function removeOverlay(overlays: Overlay[], key: string): Overlay[] {
  const remaining = overlays.filter((overlay) => overlay.key !== key);
  return remaining.length === overlays.length ? overlays : remaining;
}

function createOverlayStack(
  updateOverlays: (update: (current: Overlay[]) => Overlay[]) => void,
): OverlayStack {
  const guardByKey = new Map<string, () => Promise<boolean>>();
  const close = (key: string) => updateOverlays((current) => removeOverlay(current, key));
  return {
    close,
    open(overlay) {
      Keyboard.dismiss();
      updateOverlays((current) => [...removeOverlay(current, overlay.key), overlay]);
    },
    async requestClose(key) {
      const confirmClose = guardByKey.get(key);
      if (!confirmClose || (await confirmClose())) close(key);
    },
    addCloseGuard(key, confirmClose) {
      guardByKey.set(key, confirmClose);
      return () => guardByKey.delete(key);
    },
  };
}

type OverlayProviderProps = PropsWithChildren<{
  /** Every overlay closes when this value changes. */
  resetKey?: string;
}>;

/**
 * Draws sheets and dialogs in the app's own view tree. Native modals would cover toasts, escape the
 * app switcher blur, and fail on iOS when one is presented while another is being dismissed.
 */
export function OverlayProvider({ resetKey, children }: OverlayProviderProps) {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const [stack] = useState(() => createOverlayStack(setOverlays));
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setOverlays([]);
  }

  const topKey = overlays.at(-1)?.key;
  useEffect(() => {
    if (topKey === undefined || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      stack.requestClose(topKey);
      return true;
    });
    return () => subscription.remove();
  }, [stack, topKey]);

  return (
    <OverlayStackContext value={stack}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        <HasOverlayContext value={overlays.length > 0}>{children}</HasOverlayContext>
      </View>
      {overlays.map(({ key, content }) => (
        <View
          aria-hidden={key !== topKey}
          collapsable={false}
          key={key}
          onAccessibilityEscape={() => stack.requestClose(key)}
          style={StyleSheet.absoluteFill}
        >
          <OverlayKeyContext value={key}>{content}</OverlayKeyContext>
        </View>
      ))}
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
