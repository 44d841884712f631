export const REMINDER_TARGET_TYPES = ["task", "habit", "event", "diary", "note"] as const;

export type ReminderPayload = {
  reminderId: string;
  targetType: (typeof REMINDER_TARGET_TYPES)[number];
  targetId: string;
  /** The occurrence that the firing belongs to, as `YYYY-MM-DD`. */
  date: string;
};

/** Selects the buttons. `completeInApp` has a Done button that opens the app. */
export type NotificationCategory = "snoozeOnly" | "complete" | "completeInApp";

/** One firing of a reminder. The test reminder has no category and no payload. */
export type ScheduledReminder = {
  osNotificationId: string;
  fireAt: number;
  title: string;
  body: string;
  category: NotificationCategory | null;
  payload: ReminderPayload | null;
};

export type ReminderScheduler = {
  /** Replaces a pending notification that has the same id. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(osNotificationId: string): Promise<void>;
  pending(): Promise<ScheduledReminder[]>;
};
