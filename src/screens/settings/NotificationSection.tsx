import { t } from "@lingui/core/macro";

import { ButtonRow } from "@/components/forms/ButtonRow";
import { FieldRow } from "@/components/forms/FieldRow";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useReminderStatus } from "@/hooks/use-reminder-status";
import { useServices } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import { useToast } from "@/hooks/use-toast";
import { formatInstant } from "@/lib/date/format";

export function NotificationSection() {
  const { ports, reminderReconciler } = useServices();
  const { permission, scheduledThrough, hasMore, hasError } = useReminderStatus();
  const timeContext = useTimeContext();
  const showToast = useToast();

  function describePermission(): string | undefined {
    if (!permission) return undefined;
    if (permission.isGranted) return t`Allowed`;
    return permission.canAsk ? t`Not allowed yet` : t`Off`;
  }

  function describeSchedule(): string {
    if (hasError) return t`Some reminders couldn't be scheduled. The app keeps trying.`;
    if (!permission) return t`Checking…`;
    if (scheduledThrough === null) return t`No reminders are ahead.`;
    const date = formatInstant(scheduledThrough, timeContext);
    return hasMore ? t`${date}. Opening the app schedules the next ones.` : date;
  }

  async function sendTestReminder() {
    if (!permission?.isGranted) await reminderReconciler.requestPermission();
    await reminderReconciler.sendTestReminder();
    const status = reminderReconciler.getStatus();
    const isError = status.hasError || !status.permission?.isGranted;
    showToast({
      isError,
      message: isError
        ? t`Notifications are off — reminders won't alert you`
        : t`It will arrive in a few seconds.`,
    });
  }

  return (
    <>
      <SectionHeading title={t`Reminders`} />
      <ButtonRow
        description={t`Open system settings`}
        icon="notifications-outline"
        label={t`Notifications`}
        onPress={ports.notifications.openSettings}
        value={describePermission()}
      />
      <FieldRow
        description={describeSchedule()}
        icon="calendar-outline"
        label={t`Scheduled through`}
      />
      <ButtonRow
        icon="paper-plane-outline"
        label={t`Send a test reminder`}
        onPress={sendTestReminder}
      />
    </>
  );
}
