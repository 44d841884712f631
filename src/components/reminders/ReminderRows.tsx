import { t } from "@lingui/core/macro";

import { useOverlay } from "@/hooks/use-overlay";
import { useTimeContext } from "@/hooks/use-time-context";
import { describeReminder, type ReminderSubject } from "@/lib/reminders/describe-reminder";
import type { ReminderDraft } from "@/lib/reminders/reminder";

import { ButtonRow } from "../forms/ButtonRow";

import { ReminderSheet } from "./ReminderSheet";

type ReminderRowsProps = {
  reminders: ReminderDraft[];
  subject: ReminderSubject;
  /** The editor stays open if this resolves to false. */
  onChange(reminders: ReminderDraft[]): void | Promise<boolean>;
};

function describeSilence(
  { enabled, offsetMinutes, rule }: ReminderDraft,
  { type, anchor }: ReminderSubject,
) {
  if (!enabled) return rule && type === "task" ? t`Repeats without an alert` : t`Off`;
  return offsetMinutes !== null && !anchor ? t`Needs a due date` : undefined;
}

/** A form row for each of an item's reminders, and one that adds another. */
export function ReminderRows({ reminders, subject, onChange }: ReminderRowsProps) {
  const timeContext = useTimeContext();
  const openOverlay = useOverlay();

  function editReminder(reminder?: ReminderDraft) {
    const otherReminders = reminders.filter((other) => other !== reminder);
    // On a repeating event, only a relative reminder follows cancelled and moved occurrences.
    const canAddRule = !subject.anchor?.rule && otherReminders.every((other) => !other.rule);

    function replaceReminder(result: ReminderDraft | null) {
      if (!result) return onChange(otherReminders);
      if (!reminder) return onChange([...reminders, result]);
      return onChange(reminders.map((other) => (other === reminder ? result : other)));
    }
    openOverlay(
      <ReminderSheet
        canRepeat={Boolean(reminder?.rule) || canAddRule}
        onChange={replaceReminder}
        reminder={reminder}
        subject={subject}
      />,
    );
  }

  if (reminders.length === 0) {
    return (
      <ButtonRow
        description={subject.type === "task" ? t`Also sets how it repeats` : undefined}
        icon="notifications-outline"
        isUnset
        label={t`Reminder`}
        onPress={editReminder}
        value={t`None`}
      />
    );
  }
  return (
    <>
      {reminders.map((reminder) => (
        <ButtonRow
          description={describeSilence(reminder, subject)}
          icon={reminder.enabled ? "notifications-outline" : "notifications-off-outline"}
          key={reminder.id}
          label={t`Reminder`}
          onPress={() => editReminder(reminder)}
          value={describeReminder(reminder, subject, timeContext)}
        />
      ))}
      <ButtonRow icon="add" isUnset label={t`Add reminder`} onPress={editReminder} />
    </>
  );
}
