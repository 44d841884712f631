import { respondToNotification } from "@/commands/reminders/respond";
import { sortBy } from "es-toolkit";

import { formatWallClock } from "./format-due";

/** Resolves once the queue reflects every change so far. */
export function settleReminders(services) {
  return services.reminderReconciler.reconcileQueue();
}

export async function listPending(services) {
  await settleReminders(services);
  return sortBy(await services.ports.reminderScheduler.pending(), ["fireAt"]);
}

/** In the device's current zone. */
export async function listPendingTimes(services) {
  const { timeZone } = services.ports.clock.getRegion();
  return (await listPending(services)).map(({ fireAt }) => formatWallClock(fireAt, timeZone));
}

/** Responds to the latest notification in the tray, and resolves to the route that it opens. */
export async function pressNotificationButton(services, action) {
  const notification = (await services.ports.notifications.listDelivered()).at(-1);
  return respondToNotification(services, { action, notification });
}
