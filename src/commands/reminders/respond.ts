import { and, eq } from "drizzle-orm";

import { reminders } from "@/db/schema/reminders";
import { MINUTE_MS } from "@/lib/date/calendar-date";
import { getReminderPath } from "@/lib/reminders/notification";
import type { NotificationResponse } from "@/ports/notifications";
import type { ReminderPayload } from "@/ports/reminder-scheduler";

import type { CommandContext } from "../context";
import { setHabitDay } from "../habits";
import { completeTask } from "../tasks/complete-task";

import type { ReminderReconciler } from "./reconciler";

const SNOOZE_MS = 10 * MINUTE_MS;

async function snoozeReminder(
  { database, ports }: CommandContext,
  { reminderId, targetId, date }: ReminderPayload,
) {
  await database.write((transaction) =>
    transaction
      .update(reminders)
      .set({ snoozedUntil: ports.clock.now() + SNOOZE_MS, snoozedDate: date })
      .where(and(eq(reminders.id, reminderId), eq(reminders.targetId, targetId))),
  );
}

/**
 * Handles a tap on a notification or on one of its buttons, and resolves to the route to open, if
 * any. Android can deliver one response twice, so each action is idempotent.
 */
export async function respondToNotification(
  context: CommandContext & { reminderReconciler: ReminderReconciler },
  { action, notification }: NotificationResponse,
) {
  const { payload, osNotificationId } = notification;
  if (!payload) return null;
  if (action === "open") return getReminderPath(payload);

  if (action === "snooze") {
    await snoozeReminder(context, payload);
  } else if (payload.targetType === "habit") {
    await setHabitDay(context, { habitId: payload.targetId, date: payload.date, mark: "checked" });
  } else {
    const { status } = await completeTask(context, { id: payload.targetId, openSubtasks: "ask" });
    if (status === "needsConfirmation") return `/task/${payload.targetId}?complete=1` as const;
  }

  // Android leaves a notification in the tray after one of its buttons is pressed.
  await context.ports.notifications.dismiss(osNotificationId);
  await context.reminderReconciler.reconcileQueue();
  return null;
}
