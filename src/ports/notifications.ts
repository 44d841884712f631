import type { ScheduledReminder } from "./reminder-scheduler";

export type NotificationPermission = { isGranted: boolean; canAsk: boolean };

export type NotificationResponse = {
  action: "open" | "done" | "snooze";
  notification: ScheduledReminder;
};

/** The parts of the notification system other than scheduling. */
export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  listDelivered(): Promise<ScheduledReminder[]>;
  dismiss(osNotificationId: string): Promise<void>;
  /** Also delivers the response that launched the app, once. Returns the unsubscribe function. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
};
