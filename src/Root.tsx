import { noop, once } from "es-toolkit";
import { ExpoRoot } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";

import { ToastProvider } from "@/components/overlays/ToastProvider";
import { PaletteProvider } from "@/components/PaletteProvider";
import { ServicesContext, ViewPortsContext } from "@/hooks/use-services";
import type { ViewPorts } from "@/ports/views";
import { routes } from "@/routes";
import { StartupGate } from "@/screens/shell/StartupGate";
import { UncaughtErrorGate } from "@/screens/shell/UncaughtErrorGate";
import type { Services } from "@/services";
import { createStore } from "@/store/create-store";

/** Returns the root component. The store outlives it, as Android remounts it with each activity. */
export function createRoot(services: Services, viewPorts: ViewPorts) {
  // The file opens on another thread while the screens load. `StartupGate` reports a failure.
  services.database.open().catch(noop);
  const getStore = once(() => createStore(services));

  return function Root() {
    const { store, persistor } = getStore();
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider preload={false}>
            <ServicesContext value={services}>
              <ViewPortsContext value={viewPorts}>
                <Provider store={store}>
                  <PersistGate persistor={persistor}>
                    <PaletteProvider>
                      <ToastProvider>
                        <UncaughtErrorGate>
                          <StartupGate>
                            <ExpoRoot context={routes} />
                          </StartupGate>
                        </UncaughtErrorGate>
                      </ToastProvider>
                    </PaletteProvider>
                  </PersistGate>
                </Provider>
              </ViewPortsContext>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
