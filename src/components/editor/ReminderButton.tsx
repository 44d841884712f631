import { t } from "@lingui/core/macro";

import { useCommand } from "@/hooks/use-command";
import { useCloseOverlay, useOverlay } from "@/hooks/use-overlay";
import type { ImageOwner } from "@/lib/images/image";
import type { ReminderDraft } from "@/lib/reminders/reminder";
import { reminderCommands, useListRemindersQuery } from "@/store/reminders-api";

import { IconButton } from "../basics/IconButton";
import { Sheet } from "../overlays/Sheet";
import { ReminderRows } from "../reminders/ReminderRows";
import { ReminderSheet } from "../reminders/ReminderSheet";

type ReminderListSheetProps = {
  owner: ImageOwner;
  onChange(reminders: ReminderDraft[]): Promise<boolean>;
};

function ReminderListSheet({ owner, onChange }: ReminderListSheetProps) {
  const closeOverlay = useCloseOverlay();
  const { data: reminders = [] } = useListRemindersQuery(owner.id);
  return (
    <Sheet onConfirm={closeOverlay} title={t`Reminders`}>
      <ReminderRows onChange={onChange} reminders={reminders} subject={owner} />
    </Sheet>
  );
}

type ReminderButtonProps = { owner: ImageOwner; ensureSaved(): Promise<boolean> };

/** Edits the reminders of a note or entry. Each change is saved at once. */
export function ReminderButton({ owner, ensureSaved }: ReminderButtonProps) {
  const openOverlay = useOverlay();
  const saveReminders = useCommand(reminderCommands.saveReminders);
  const { data: storedReminders } = useListRemindersQuery(owner.id);
  const hasReminders = Boolean(storedReminders?.length);

  async function handleChange(reminders: ReminderDraft[]) {
    const target = { targetType: owner.type, targetId: owner.id };
    return (await ensureSaved()) && (await saveReminders({ target, reminders })).ok;
  }

  const sheet = hasReminders ? (
    <ReminderListSheet onChange={handleChange} owner={owner} />
  ) : (
    <ReminderSheet
      canRepeat
      onChange={(reminder) => handleChange(reminder ? [reminder] : [])}
      subject={owner}
    />
  );
  return (
    <IconButton
      disabled={!storedReminders}
      icon={hasReminders ? "notifications" : "notifications-outline"}
      label={hasReminders ? t`Reminders` : t`Add reminder`}
      onPress={() => openOverlay(sheet)}
    />
  );
}
