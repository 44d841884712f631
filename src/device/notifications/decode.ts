import type { NotificationRequest, NotificationResponse as ExpoResponse } from "expo-notifications";

import type { NotificationResponse } from "@/ports/notifications";
import type { ScheduledReminder } from "@/ports/reminder-scheduler";

const ACTION_BY_IDENTIFIER: Record<string, NotificationResponse["action"]> = {
  done: "done",
  doneInApp: "done",
  snooze: "snooze",
};

/** One JSON string, because iOS cannot store null values in a notification's data. */
export function encodeReminder(reminder: ScheduledReminder) {
  return { reminder: JSON.stringify(reminder) };
}

/** Returns null for a notification that the app did not schedule, such as Android's group summary. */
export function decodeRequest({ content }: NotificationRequest): ScheduledReminder | null {
  // A headless task receives the data unparsed, as `dataString`.
  const data =
    content.data ?? ("dataString" in content ? JSON.parse(String(content.dataString)) : {});
  return typeof data.reminder === "string" ? JSON.parse(data.reminder) : null;
}

export function decodeResponse(response: ExpoResponse): NotificationResponse | null {
  const notification = decodeRequest(response.notification.request);
  return (
    notification && {
      notification,
      action: ACTION_BY_IDENTIFIER[response.actionIdentifier] ?? "open",
    }
  );
}
