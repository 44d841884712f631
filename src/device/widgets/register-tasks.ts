import { createURL, openURL } from "expo-linking";
import { ToastAndroid } from "react-native";
import { registerWidgetTaskHandler } from "react-native-android-widget";

import { handleWidgetTick, handleWidgetUpdate } from "@/headless/widget-tasks";
import type { Services } from "@/services";
import { TICK_ACTION } from "@/widgets/click-actions";

/** Call it at module scope: a headless launch mounts no views. Only Android runs the task. */
export function registerWidgetTasks(services: Services) {
  registerWidgetTaskHandler(async ({ widgetAction, clickAction, clickActionData }) => {
    if (clickAction === TICK_ACTION) {
      await handleWidgetTick(services, String(clickActionData?.taskId), {
        openPath: (path) => openURL(createURL(path)),
        showMessage: (message) => ToastAndroid.show(message, ToastAndroid.LONG),
      });
    } else if (widgetAction !== "WIDGET_DELETED") {
      await handleWidgetUpdate(services);
    }
  });
}
