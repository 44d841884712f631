import { t } from "@lingui/core/macro";
import { useState } from "react";

import { useSeriesScope } from "@/components/events/use-series-scope";
import { DeleteButton } from "@/components/forms/DeleteButton";
import { FieldError } from "@/components/forms/FieldError";
import { NotesField } from "@/components/forms/NotesField";
import { ColourPicker } from "@/components/forms/SwatchPicker";
import { TitleField } from "@/components/forms/TitleField";
import { useDiscardGuard } from "@/components/forms/use-discard-guard";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { TopBar } from "@/components/layout/TopBar";
import { SheetRow } from "@/components/overlays/SheetRow";
import { ReminderRows } from "@/components/reminders/ReminderRows";
import { useCommand } from "@/hooks/use-command";
import { useDeletionToast } from "@/hooks/use-delete-item";
import { useDraft } from "@/hooks/use-draft";
import { useAppDispatch } from "@/hooks/use-store";
import { useTimeContext } from "@/hooks/use-time-context";
import { useToast } from "@/hooks/use-toast";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { canSeriesFollowMove, isRuleEdited, rescheduleDraft } from "@/lib/events/edit-event";
import type { EventDraft } from "@/lib/events/event";
import { getSpanStart } from "@/lib/events/span";
import { describeRule } from "@/lib/repeat/describe-rule";
import type { RepeatRule } from "@/lib/repeat/rule";
import { calendarCommands } from "@/store/calendar-api";
import { calendarViewChanged } from "@/store/view-slice";

import { EventTimeFields } from "./EventTimeFields";
import { RepeatSheet } from "./RepeatSheet";

type EventFormProps = { saved: EventDraft; date: CalendarDate; isNew?: boolean };

export function EventForm({ saved, date, isNew }: EventFormProps) {
  const region = useTimeContext();
  const { draft, updateDraft, errors, setErrors, isDirty } = useDraft(saved);
  // Each picked date moves the rule from here, so that earlier picks leave no trace.
  const [ruleOrigin, setRuleOrigin] = useState(saved);
  const leaveScreen = useDiscardGuard(isDirty);
  const askForScope = useSeriesScope();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showDeletionToast = useDeletionToast();
  const saveEvent = useCommand(calendarCommands.saveEvent, setErrors);
  const deleteEvent = useCommand(calendarCommands.deleteEvent);
  const undoEventChange = useCommand(calendarCommands.undoEventChange);

  function changeRule(rule: RepeatRule | null) {
    setRuleOrigin({ ...draft, rule });
    updateDraft({ rule });
  }

  function chooseSaveScope(startDate: CalendarDate) {
    if (!saved.rule) return "all";
    const allowsSingle = !isRuleEdited(saved, draft);
    if (allowsSingle && !canSeriesFollowMove(saved.rule, date, startDate)) return "this";
    return askForScope(t`Change which events?`, { allowsSingle });
  }

  async function handleSave() {
    if (!isNew && !isDirty) return leaveScreen();
    const startDate = getSpanStart(draft.span).date;
    const scope = await chooseSaveScope(startDate);
    const result = scope && (await saveEvent({ draft, date, scope }));
    if (!result?.ok) return;
    if (isNew && startDate !== date) dispatch(calendarViewChanged({ date: startDate }));
    if (saved.rule && !draft.rule) {
      const action = { label: t`Undo`, onPress: () => undoEventChange(result.value) };
      showToast({ message: t`The event no longer repeats`, action });
    }
    leaveScreen();
  }

  async function handleDelete() {
    const scope = saved.rule
      ? await askForScope(t`Delete which events?`, { isDestructive: true })
      : "all";
    const result = scope && (await deleteEvent({ id: saved.id, date, scope }));
    if (!result?.ok) return;
    showDeletionToast({ id: `${saved.id} ${date}`, title: saved.title }, () =>
      undoEventChange(result.value),
    );
    leaveScreen();
  }

  return (
    <Screen>
      <TopBar onSave={handleSave} title={isNew ? t`New event` : t`Event`} />
      <ScrollBody>
        <TitleField
          autoFocus={isNew}
          error={errors.title}
          label={t`Title`}
          onChange={(title) => updateDraft({ title })}
          value={draft.title}
        />
        <NotesField
          error={errors.notes}
          onChange={(notes) => updateDraft({ notes })}
          value={draft.notes}
        />
        <EventTimeFields
          error={errors.span}
          onChange={(span) => updateDraft(rescheduleDraft(ruleOrigin, span))}
          span={draft.span}
        />
        <SheetRow
          icon="repeat"
          label={t`Repeat`}
          value={draft.rule && describeRule(draft.rule, region)}
        >
          <RepeatSheet event={draft} onChange={changeRule} />
        </SheetRow>
        <FieldError message={errors.rule} />
        <ReminderRows
          onChange={(reminders) => updateDraft({ reminders })}
          reminders={draft.reminders}
          subject={{ type: "event", anchor: { ...draft, excludedDates: [] } }}
        />
        <FieldError message={errors.reminders} />
        <SectionHeading title={t`Colour`} />
        <ColourPicker onChange={(colour) => updateDraft({ colour })} value={draft.colour} />
        {!isNew && <DeleteButton label={t`Delete event`} onPress={handleDelete} />}
      </ScrollBody>
    </Screen>
  );
}
