import { t } from "@lingui/core/macro";
import { isEqual } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCloseOverlay } from "@/hooks/use-overlay";
import { usePorts } from "@/hooks/use-services";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatInstant } from "@/lib/date/format";
import { describeReminder, type ReminderSubject } from "@/lib/reminders/describe-reminder";
import { findPastTimeError } from "@/lib/reminders/future-time";
import { type ReminderDraft, reminderDraftSchema } from "@/lib/reminders/reminder";
import {
  createReminderForm,
  listNextFiringInstants,
  type ReminderForm,
  toReminderDraft,
} from "@/lib/reminders/reminder-form";
import { space } from "@/theme/tokens";

import { Button } from "../basics/Button";
import { SegmentedControl } from "../basics/SegmentedControl";
import { FieldError } from "../forms/FieldError";
import { SwitchRow } from "../forms/SwitchRow";
import { Sheet } from "../overlays/Sheet";
import { SchedulePreview } from "../repeat/SchedulePreview";

import { OneTimeFields, RepeatFields } from "./ReminderTimingFields";

const PREVIEW_COUNT = 3;

type ReminderSheetProps = {
  /** Omitted for a new reminder. */
  reminder?: ReminderDraft;
  subject: ReminderSubject;
  canRepeat: boolean;
  /** Receives null to remove the reminder. The sheet stays open if this resolves to false. */
  onChange(reminder: ReminderDraft | null): void | Promise<boolean>;
};

export function ReminderSheet({ reminder, subject, canRepeat, onChange }: ReminderSheetProps) {
  const timeContext = useTimeContext();
  const { createId, clock } = usePorts();
  const closeOverlay = useCloseOverlay();
  const [id] = useState(() => reminder?.id ?? createId());
  const [initialForm] = useState(() =>
    createReminderForm(reminder, subject, canRepeat, timeContext),
  );
  const [form, setForm] = useState(initialForm);
  const [error, setError] = useState<string | null>(null);

  // Undefined while a field is invalid. That field shows its own message.
  const draft = reminderDraftSchema.safeParse(
    toReminderDraft(id, form, subject, timeContext.timeZone),
  ).data;
  const nextInstants = draft
    ? listNextFiringInstants(draft, subject, PREVIEW_COUNT, timeContext)
    : [];
  const isDirty = !isEqual(form, initialForm);
  const TimingFields = form.kind === "once" ? OneTimeFields : RepeatFields;

  function updateForm(changes: Partial<ReminderForm>) {
    setForm((current) => ({ ...current, ...changes }));
    setError(null);
  }

  async function submitReminder(result: ReminderDraft | null) {
    if ((await onChange(result)) !== false) closeOverlay();
  }

  function confirmReminder() {
    if (reminder && !isDirty) return closeOverlay();
    if (!draft) return;
    const isRelativeInPast =
      draft.offsetMinutes !== null &&
      draft.enabled &&
      nextInstants.length === 0 &&
      !isEqual(draft, reminder);
    const timeError = isRelativeInPast
      ? t`Pick a future time.`
      : findPastTimeError(draft, reminder, clock.now());
    setError(timeError);
    if (!timeError) void submitReminder(draft);
  }

  return (
    <Sheet isDirty={isDirty} onConfirm={confirmReminder} title={t`Reminder`}>
      {canRepeat && (
        <View style={styles.kind}>
          <SegmentedControl
            label={t`Kind of reminder`}
            onChange={(kind) => updateForm({ kind })}
            options={[
              { value: "once", label: t`One-time` },
              { value: "repeat", label: t`Repeat` },
            ]}
            role="radio"
            value={form.kind}
          />
        </View>
      )}
      <TimingFields form={form} onChange={updateForm} subject={subject} />
      <FieldError message={error} />
      <SwitchRow
        description={
          form.kind === "repeat" && subject.type === "task"
            ? t`The task repeats even with alerts off.`
            : undefined
        }
        icon="notifications-outline"
        label={t`Alert me`}
        onChange={(enabled) => updateForm({ enabled })}
        value={form.enabled}
      />
      {draft?.fireAt === null && (
        <SchedulePreview
          lines={
            nextInstants.length > 0
              ? nextInstants.map((instant) => formatInstant(instant, timeContext))
              : [t`No alerts are ahead.`]
          }
          summary={describeReminder(draft, subject, timeContext)}
        />
      )}
      {reminder && (
        <Button
          icon="trash-outline"
          label={t`Remove reminder`}
          onPress={() => submitReminder(null)}
          variant="danger"
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ kind: { paddingBottom: space.sm } });
