import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  IosAuthorizationStatus,
  type NotificationResponse as ExpoResponse,
  requestPermissionsAsync,
} from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { Notifications } from "@/ports/notifications";

import { decodeRequest, decodeResponse } from "./decode";
import { CHANNEL_ID, ensureNotificationSetup, opensApp } from "./setup";

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

export const deviceNotifications: Notifications = {
  async getPermission() {
    // Android 13 reports "denied" before the first prompt, so only `canAskAgain` tells them apart.
    const { status, canAskAgain, ios } = await getPermissionsAsync();
    const isAllowed = status === "granted" || ios?.status === IosAuthorizationStatus.PROVISIONAL;
    return {
      isGranted: isAllowed && !(await isChannelBlocked()),
      canAsk: !isAllowed && canAskAgain,
    };
  },

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await ensureNotificationSetup();
    await requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async listDelivered() {
    const notifications = await getPresentedNotificationsAsync();
    return notifications.flatMap(({ request }) => decodeRequest(request) ?? []);
  },

  dismiss: (osNotificationId) => dismissNotificationAsync(osNotificationId),

  subscribeToResponses(listener) {
    function deliverResponse(expoResponse: ExpoResponse) {
      clearLastNotificationResponse();
      const response = decodeResponse(expoResponse);
      if (response) listener(response);
    }

    // A button that does not open the app was handled by the headless task, possibly hours ago.
    const launchResponse = getLastNotificationResponse();
    if (launchResponse && opensApp(launchResponse.actionIdentifier))
      deliverResponse(launchResponse);

    const subscription = addNotificationResponseReceivedListener(deliverResponse);
    return () => subscription.remove();
  },
};
