import { t } from "@lingui/core/macro";
import { isEqual } from "es-toolkit";

import type { DataKind } from "@/db/data-kinds";
import { selectActiveReminders } from "@/db/queries/active-reminders";
import { coalesceRuns } from "@/lib/async/coalesce-runs";
import { createEmitter } from "@/lib/async/emitter";
import { readTimeContext } from "@/lib/date/time-context";
import type { Instant } from "@/lib/date/time-zone";
import { planQueueChanges } from "@/lib/reminders/queue-plan";
import type { NotificationPermission } from "@/ports/notifications";
import type { ScheduledReminder } from "@/ports/reminder-scheduler";

import type { CommandContext } from "../context";
import { applyTimeZoneChange } from "../current-zone";

import { recordSchedule, selectScheduleRecords } from "./record-schedule";

/** The kinds of data that firings depend on. */
export const REMINDER_SOURCE_KINDS: DataKind[] = [
  "reminder",
  "task",
  "habit",
  "event",
  "note",
  "diary",
];

const TEST_DELAY_MS = 5000;

type ReminderStatus = {
  /** Null until the first run. */
  permission: NotificationPermission | null;
  hasError: boolean;
  /** The time of the last scheduled firing, or null if none is scheduled. */
  scheduledThrough: Instant | null;
  hasMore: boolean;
};

export type ReminderReconciler = ReturnType<typeof createReminderReconciler>;

/** The only code that changes the system's notification queue. */
export function createReminderReconciler(context: CommandContext) {
  const { database, errorLog } = context;
  const { reminderScheduler, notifications, clock } = context.ports;
  const changes = createEmitter();
  let status: ReminderStatus = {
    permission: null,
    hasError: false,
    scheduledThrough: null,
    hasMore: false,
  };
  let testNotification: ScheduledReminder | null = null;
  // Android lists notifications as pending even after a force stop has cleared their alarms.
  let needsRearming = true;

  async function updateQueue(): Promise<ReminderStatus> {
    const rearmsAll = needsRearming;
    needsRearming = false;
    await applyTimeZoneChange(context);

    // The queue is read before the time, so a notification that fires in between is in the past.
    const [pending, delivered, permission] = await Promise.all([
      reminderScheduler.pending(),
      notifications.listDelivered(),
      notifications.getPermission(),
    ]);
    const notifiedIds = [...pending, ...delivered].flatMap(
      ({ payload }) => payload?.reminderId ?? [],
    );
    const [reminders, records] = await database.read((reader) =>
      Promise.all([
        selectActiveReminders(reader, readTimeContext(clock), notifiedIds),
        selectScheduleRecords(reader),
      ]),
    );
    const plan = planQueueChanges(
      { reminders, pending, delivered, testNotification, rearmsAll },
      readTimeContext(clock),
    );

    const cancellations = await Promise.allSettled(
      plan.toCancel.map(({ osNotificationId }) => reminderScheduler.cancel(osNotificationId)),
    );
    const failedCancellationCount = cancellations.filter(
      (result) => result.status === "rejected",
    ).length;
    const updates = await Promise.allSettled([
      ...plan
        .listToSchedule(failedCancellationCount)
        .map((notification) => reminderScheduler.schedule(notification)),
      ...plan.toDismiss.map(({ osNotificationId }) => notifications.dismiss(osNotificationId)),
    ]);
    await recordSchedule(database, records, reminders, plan.notifications).catch(
      errorLog.recordError,
    );

    const failure = [...cancellations, ...updates].find((result) => result.status === "rejected");
    if (failure) void errorLog.recordError(failure.reason);
    return {
      permission,
      hasError: failure !== undefined,
      scheduledThrough: plan.notifications.at(-1)?.fireAt ?? null,
      hasMore: plan.hasMore,
    };
  }

  /** Never rejects: a failure sets `hasError`. */
  const reconcileQueue = coalesceRuns(async () => {
    const nextStatus = await updateQueue().catch((error: unknown) => {
      void errorLog.recordError(error);
      return { ...status, hasError: true };
    });
    if (nextStatus.hasError) needsRearming = true;
    if (isEqual(nextStatus, status)) return;
    status = nextStatus;
    changes.emit();
  });

  function rearmQueue(): Promise<void> {
    needsRearming = true;
    return reconcileQueue();
  }

  return {
    getStatus: () => status,
    subscribe: changes.subscribe,
    reconcileQueue,
    rearmQueue,

    async requestPermission() {
      await notifications.requestPermission().catch(errorLog.recordError);
      await rearmQueue();
    },

    sendTestReminder() {
      const fireAt = clock.now() + TEST_DELAY_MS;
      testNotification = {
        osNotificationId: `test@${fireAt}`,
        fireAt,
        title: t`Test reminder`,
        body: t`Reminders are working.`,
        category: null,
        payload: null,
      };
      return reconcileQueue();
    },
  };
}
