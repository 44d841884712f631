import { createEmitter } from "@/lib/async/emitter";
import type { Clock } from "@/ports/clock";
import type { NotificationResponse, Notifications } from "@/ports/notifications";
import type { ReminderScheduler, ScheduledReminder } from "@/ports/reminder-scheduler";
import { partition } from "es-toolkit";

export const INITIAL_NOTIFICATION_STATE = {
  notificationPermission: "undetermined" as "undetermined" | "granted" | "denied",
  failsScheduling: false,
  showsSystemSettings: false,
  pendingNotifications: [] as ScheduledReminder[],
  deliveredNotifications: [] as ScheduledReminder[],
};

type NotificationState = typeof INITIAL_NOTIFICATION_STATE;

function removeById(notifications: ScheduledReminder[], id: string): ScheduledReminder[] {
  return notifications.filter((notification) => notification.osNotificationId !== id);
}

/** A stand-in for the system's notification service, for the preview and the tests. */
export function createSimulatedNotifications(
  clock: Clock,
  getState: () => NotificationState,
  updateState: (update: Partial<NotificationState>) => void,
) {
  const responses = createEmitter<NotificationResponse>();

  /** Moves the notifications whose time has come to the tray. */
  function deliverDue() {
    const { pendingNotifications, deliveredNotifications, notificationPermission } = getState();
    const [due, later] = partition(pendingNotifications, ({ fireAt }) => fireAt <= clock.now());
    if (due.length === 0) return;
    const shown = notificationPermission === "granted" ? due : [];
    updateState({
      pendingNotifications: later,
      deliveredNotifications: [...deliveredNotifications, ...shown],
    });
  }
  clock.subscribe(deliverDue);

  const reminderScheduler: ReminderScheduler = {
    async schedule(reminder) {
      if (getState().failsScheduling) throw new Error("Simulated scheduling failure.");
      updateState({
        pendingNotifications: [
          ...removeById(getState().pendingNotifications, reminder.osNotificationId),
          reminder,
        ],
      });
    },
    cancel: async (id) =>
      updateState({ pendingNotifications: removeById(getState().pendingNotifications, id) }),
    pending: async () => getState().pendingNotifications,
  };

  const notifications: Notifications = {
    async getPermission() {
      const { notificationPermission } = getState();
      return {
        isGranted: notificationPermission === "granted",
        canAsk: notificationPermission === "undetermined",
      };
    },
    // The simulated user allows the prompt. The device panel can deny the permission.
    async requestPermission() {
      if (getState().notificationPermission === "undetermined")
        updateState({ notificationPermission: "granted" });
    },
    openSettings: async () => updateState({ showsSystemSettings: true }),
    listDelivered: async () => getState().deliveredNotifications,
    dismiss: async (id) =>
      updateState({ deliveredNotifications: removeById(getState().deliveredNotifications, id) }),
    subscribeToResponses: responses.subscribe,
  };

  function sendResponse(response: NotificationResponse) {
    if (response.action === "open")
      void notifications.dismiss(response.notification.osNotificationId);
    responses.emit(response);
  }

  return { reminderScheduler, notifications, deliverDue, sendResponse };
}
