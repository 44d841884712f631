import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useCommand } from "@/hooks/use-command";
import { useReminderStatus } from "@/hooks/use-reminder-status";
import { useServices } from "@/hooks/use-services";
import type { NotificationResponse } from "@/ports/notifications";
import { reminderCommands } from "@/store/reminders-api";

/** Handles taps on notifications and on their buttons. */
export function useNotificationResponses() {
  const { notifications } = useServices().ports;
  const respondToNotification = useCommand(reminderCommands.respondToNotification);

  const handleResponse = useEffectEvent(async (response: NotificationResponse) => {
    const result = await respondToNotification(response);
    if (result.ok && result.value) router.navigate(result.value);
  });
  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}

/** Asks for permission, at most once per launch, as soon as there is a reminder to deliver. */
export function useNotificationPermissionPrompt() {
  const { reminderReconciler } = useServices();
  const { permission, scheduledThrough } = useReminderStatus();
  const hasAskedRef = useRef(false);
  const shouldAsk = scheduledThrough !== null && permission?.canAsk;

  useEffect(() => {
    if (!shouldAsk || hasAskedRef.current) return;
    hasAskedRef.current = true;
    void reminderReconciler.requestPermission();
  }, [shouldAsk, reminderReconciler]);
}
