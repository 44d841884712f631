import { type PropsWithChildren, useEffect, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { CrashScreen } from "./CrashScreen";

/**
 * Handles errors thrown outside rendering, which would otherwise end the process. `children` stay
 * mounted beneath the error screen, so an open form keeps its text.
 */
export function UncaughtErrorGate({ children }: PropsWithChildren) {
  const [crash, setCrash] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    // A browser's errors bypass ErrorUtils, and its `import()` needs the default handler to throw.
    if (Platform.OS === "web") return;
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      Keyboard.dismiss();
      setCrash({ error });
      // In development, the default handler opens LogBox and leaves the process running.
      if (__DEV__) defaultHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, []);

  return (
    <>
      <View aria-hidden={crash !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {crash && (
        <View style={StyleSheet.absoluteFill}>
          <CrashScreen error={crash.error} onReturn={() => setCrash(null)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
