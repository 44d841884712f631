import { ThemedText } from "@/components/basics/ThemedText";
import { defineStyles } from "@/hooks/use-styles";
import { useSyncExternalStore } from "react";
import { View } from "react-native";

import { useDeviceValue } from "../device-state";

function subscribeToNetwork(listener: () => void) {
  const controller = new AbortController();
  window.addEventListener("online", listener, { signal: controller.signal });
  window.addEventListener("offline", listener, { signal: controller.signal });
  return () => controller.abort();
}

export function AdPlaceholder() {
  const styles = useStyles();
  const isBrowserOnline = useSyncExternalStore(subscribeToNetwork, () => navigator.onLine);
  const isOffline = useDeviceValue("isOffline");
  const failsAds = useDeviceValue("failsAds");
  if (!isBrowserOnline || isOffline || failsAds) return null;
  return (
    <View style={styles.banner}>
      <ThemedText tone="quietText" variant="caption">
        Ad placeholder
      </ThemedText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  banner: {
    alignItems: "center",
    backgroundColor: palette.well,
    height: 32,
    justifyContent: "center",
  },
}));
