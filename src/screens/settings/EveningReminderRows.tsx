import { t } from "@lingui/core/macro";
import { useState } from "react";

import { PickerRow } from "@/components/forms/DateTimeRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { useCommand } from "@/hooks/use-command";
import { useNewId } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import type { TimeOfDay } from "@/lib/date/time-zone";
import { createReminderDraft, DIARY_PROMPT_ID } from "@/lib/reminders/reminder";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";
import { reminderCommands, useListRemindersQuery } from "@/store/reminders-api";

const DEFAULT_TIME = "21:00";

export function EveningReminderRows() {
  const newId = useNewId();
  const { today } = useTimeContext();
  const saveReminders = useCommand(reminderCommands.saveReminders);
  const reminder = useListRemindersQuery(DIARY_PROMPT_ID).data?.[0];
  // The picker must not snap back to the stored time while a change is being saved.
  const [pickedTime, setPickedTime] = useState<TimeOfDay | null>(null);
  if (pickedTime === reminder?.rule?.time) setPickedTime(null);
  const shownTime = pickedTime ?? reminder?.rule?.time ?? DEFAULT_TIME;

  async function saveReminder(enabled: boolean, time: TimeOfDay) {
    setPickedTime(time);
    const rule = buildRule("daily", createEndlessSeries({ date: today, time }));
    const reminders = [{ ...createReminderDraft(reminder?.id ?? newId, { rule }), enabled }];
    const { ok } = await saveReminders({
      target: { targetType: "diary", targetId: DIARY_PROMPT_ID },
      reminders,
    });
    if (!ok) setPickedTime(null);
  }

  return (
    <>
      <SwitchRow
        description={t`Opens the day's entry.`}
        icon="moon-outline"
        label={t`Evening reminder`}
        onChange={(enabled) => saveReminder(enabled, shownTime)}
        value={reminder?.enabled ?? false}
      />
      {reminder?.enabled && (
        <PickerRow
          label={t`Time`}
          mode="time"
          onChange={(time) => saveReminder(true, time)}
          value={shownTime}
        />
      )}
    </>
  );
}
