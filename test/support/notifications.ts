import { sortBy } from "es-toolkit";

import { respondToNotification } from "@/commands/reminders/respond";

import { formatWallClock } from "./format-due";

/** Waits for work that is already under way, without asking the reconciler to run. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Runs the reconciler, and waits for any run that its own write starts. */
export async function settleReminders(services) {
  await services.reminderReconciler.reconcileQueue();
  await flushPromises();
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

export async function listDelivered(services) {
  await settleReminders(services);
  return services.ports.notifications.listDelivered();
}

/** Lets the queue settle, then moves the clock while the app is closed. */
export async function advanceTo(services, wallClock) {
  await settleReminders(services);
  services.ports.clock.setWallClock(wallClock);
}
