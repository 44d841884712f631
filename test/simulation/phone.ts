import { createServices } from "@/services";

import { createTestPorts } from "../support/test-services";

import { describeFiring } from "./oracle-firings";

/** The app on a device whose scheduler can fail and whose alarms can be lost. */
export function createPhone(clockOptions, random) {
  const ports = createTestPorts(clockOptions);
  const { notificationState, reminderScheduler } = ports;
  const armedIds = new Set();

  function failAtRandom() {
    if (phone.failurePercentage === 0 || !random.hasChance(phone.failurePercentage)) return;
    throw new Error("Simulated scheduler failure.");
  }

  ports.reminderScheduler = {
    async schedule(notification) {
      failAtRandom();
      await reminderScheduler.schedule(notification);
      armedIds.add(notification.osNotificationId);
      phone.maxPendingCount = Math.max(
        phone.maxPendingCount,
        notificationState.pendingNotifications.length,
      );
    },
    async cancel(osNotificationId) {
      failAtRandom();
      await reminderScheduler.cancel(osNotificationId);
    },
    async pending() {
      failAtRandom();
      phone.hasReadQueue = true;
      return reminderScheduler.pending();
    },
  };

  function describeArmed(notifications) {
    return notifications
      .filter(({ osNotificationId }) => armedIds.has(osNotificationId))
      .map(({ payload, fireAt }) => describeFiring(payload.targetId, fireAt))
      .sort((first, second) => first.fireAt - second.fireAt);
  }

  const phone = {
    ports,
    services: createServices(ports),
    failurePercentage: 0,
    hasReadQueue: false,
    maxPendingCount: 0,

    listPending: () => describeArmed(notificationState.pendingNotifications),

    /** Empties the tray, lets time pass with the app closed, and returns the firings that arrived. */
    passTime(durationMs) {
      notificationState.deliveredNotifications = [];
      ports.clock.advanceBy(durationMs);
      return describeArmed(notificationState.deliveredNotifications);
    },

    /** Like an Android force stop, this clears the alarms but leaves them listed as pending. */
    async restartApp() {
      armedIds.clear();
      phone.services = createServices(ports);
      await phone.services.refreshSystem();
    },
  };
  return phone;
}
