import { isEqual, partition } from "es-toolkit";

import type { ScheduledReminder } from "@/ports/reminder-scheduler";

import { HOUR_MS } from "../date/calendar-date";
import type { TimeContext } from "../date/time-context";

import { type ActiveReminder, isOccurrenceClosed, isOccurrenceSkipped } from "./firings";
import { planNotifications } from "./notification";

const MAX_PENDING_COUNT = 50;
/** Android can deliver an alarm this late, so a past notification may still be on its way. */
const LATE_DELIVERY_MS = HOUR_MS;
/** Rescheduling a notification this close to its time could deliver it twice. */
const IMMINENT_MS = 5000;

type QueueState = {
  reminders: ActiveReminder[];
  pending: ScheduledReminder[];
  delivered: ScheduledReminder[];
  testNotification: ScheduledReminder | null;
  /** Schedules the pending notifications again. */
  rearmsAll: boolean;
};

/** Works out the changes that make the system's queue hold the earliest firings. */
export function planQueueChanges(
  { reminders, pending, delivered, testNotification, rearmsAll }: QueueState,
  timeContext: TimeContext,
) {
  const { now } = timeContext;
  const reminderById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  const pendingById = new Map(
    pending.map((notification) => [notification.osNotificationId, notification]),
  );

  function isRelevant({ payload }: ScheduledReminder): boolean {
    if (!payload) return true;
    const reminder = reminderById.get(payload.reminderId);
    return (
      reminder?.targetId === payload.targetId &&
      !isOccurrenceClosed(reminder, payload.date) &&
      !isOccurrenceSkipped(reminder, payload.date)
    );
  }

  function needsScheduling(notification: ScheduledReminder): boolean {
    const pendingNotification = pendingById.get(notification.osNotificationId);
    if (!pendingNotification) return true;
    return (
      notification.fireAt - now > IMMINENT_MS &&
      (rearmsAll || !isEqual(pendingNotification, notification))
    );
  }

  const late = pending.filter(
    (notification) =>
      notification.fireAt <= now &&
      notification.fireAt > now - LATE_DELIVERY_MS &&
      isRelevant(notification),
  );
  const tests = testNotification && testNotification.fireAt > now ? [testNotification] : [];
  const freeSlotCount = Math.max(0, MAX_PENDING_COUNT - late.length - tests.length);
  const { notifications, hasMore } = planNotifications(reminders, freeSlotCount, timeContext);
  const keptIds = new Set(
    [...late, ...tests, ...notifications].map((notification) => notification.osNotificationId),
  );

  const toCancel = pending.filter((notification) => !keptIds.has(notification.osNotificationId));

  /** A notification that could not be cancelled still occupies a slot. */
  function listToSchedule(failedCancellationCount: number): ScheduledReminder[] {
    const pendingCount = pending.length - toCancel.length + failedCancellationCount;
    const [replacements, additions] = partition(
      [...tests, ...notifications].filter(needsScheduling),
      ({ osNotificationId }) => pendingById.has(osNotificationId),
    );
    return [...replacements, ...additions.slice(0, Math.max(0, MAX_PENDING_COUNT - pendingCount))];
  }

  return {
    notifications,
    hasMore,
    toCancel,
    listToSchedule,
    toDismiss: delivered.filter((notification) => !isRelevant(notification)),
  };
}
