import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from "expo-notifications";

import type { ReminderScheduler } from "@/ports/reminder-scheduler";

import { decodeRequest, encodeReminder } from "./decode";
import { CHANNEL_ID, ensureNotificationSetup } from "./setup";

/** Android drops, and iOS rejects, a time that has passed when the request reaches the system. */
const MIN_LEAD_MS = 2000;

export const deviceReminderScheduler: ReminderScheduler = {
  async schedule(reminder) {
    await ensureNotificationSetup();
    const { osNotificationId, fireAt, title, body, category } = reminder;
    await scheduleNotificationAsync({
      identifier: osNotificationId,
      content: {
        title,
        body,
        sound: true,
        data: encodeReminder(reminder),
        ...(category && { categoryIdentifier: category }),
      },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: Math.max(fireAt, Date.now() + MIN_LEAD_MS),
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (osNotificationId) => cancelScheduledNotificationAsync(osNotificationId),

  async pending() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.flatMap((request) => decodeRequest(request) ?? []);
  },
};
