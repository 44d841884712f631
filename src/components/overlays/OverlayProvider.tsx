import { type PropsWithChildren, useEffect, useState } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { type Overlay, OverlayKeyContext, OverlayStackContext } from "@/hooks/use-overlay";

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
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setOverlays([]);
  }

  const [stack] = useState(() => ({
    open(overlay: Overlay) {
      // Unlike Keyboard.dismiss, this also closes a web view's keyboard.
      void KeyboardController.dismiss();
      setOverlays((current) => [...removeOverlay(current, overlay.key), overlay]);
    },
    close: (key: string) => setOverlays((current) => removeOverlay(current, key)),
  }));

  const topKey = overlays.at(-1)?.key;
  useEffect(() => {
    if (topKey === undefined || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      stack.close(topKey);
      return true;
    });
    return () => subscription.remove();
  }, [stack, topKey]);

  return (
    <OverlayStackContext value={stack}>
      <View aria-hidden={topKey !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(({ key, content }) => (
        <View
          aria-hidden={key !== topKey}
          collapsable={false}
          key={key}
          onAccessibilityEscape={() => stack.close(key)}
          style={StyleSheet.absoluteFill}
        >
          <OverlayKeyContext value={key}>{content}</OverlayKeyContext>
        </View>
      ))}
    </OverlayStackContext>
  );
}

function removeOverlay(overlays: Overlay[], key: string): Overlay[] {
  const remaining = overlays.filter((overlay) => overlay.key !== key);
  return remaining.length === overlays.length ? overlays : remaining;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
