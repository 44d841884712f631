import { t } from "@lingui/core/macro";

import { FieldError } from "@/components/forms/FieldError";
import { NotesField } from "@/components/forms/NotesField";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { TitleField } from "@/components/forms/TitleField";
import { ChoiceSheet } from "@/components/overlays/ChoiceSheet";
import { SheetRow } from "@/components/overlays/SheetRow";
import { ReminderRows } from "@/components/reminders/ReminderRows";
import { useTags } from "@/components/tags/use-tags";
import { DueSheet } from "@/components/tasks/DueSheet";
import { listPriorityChoices } from "@/components/tasks/priority-choices";
import { useTimeContext } from "@/hooks/use-time-context";
import { getTaskAnchor } from "@/lib/reminders/firing-times";
import { findRepeatRule, type ReminderDraft } from "@/lib/reminders/reminder";
import { formatDue } from "@/lib/tasks/due";
import { applyDueEdit, followRuleEdit } from "@/lib/tasks/moved-firing";
import { getPriorityName } from "@/lib/tasks/priority-name";
import type { TaskDue } from "@/lib/tasks/task";

import { AssigneeSheet } from "./AssigneeSheet";
import { GoalRow } from "./GoalRow";
import { LabelsSheet } from "./LabelsSheet";
import type { TaskFormState } from "./use-task-form";

type TaskFieldsProps = { form: TaskFormState; isNew: boolean; continuesSeries?: boolean };

export function TaskFields({
  form: { draft, errors, updateDraft },
  isNew,
  continuesSeries,
}: TaskFieldsProps) {
  const timeContext = useTimeContext();
  const labels = useTags("label").tags.filter((label) => draft.labelIds.includes(label.id));
  const assignee = useTags("member").findTag(draft.assigneeId);

  function changeDue(due: TaskDue) {
    const reminders = draft.reminders.map((reminder) => ({
      ...reminder,
      rule: reminder.rule && applyDueEdit(reminder.rule, draft, due, timeContext.timeZone),
    }));
    updateDraft({ ...due, reminders });
  }

  function changeReminders(reminders: ReminderDraft[]) {
    const rule = findRepeatRule(draft.reminders);
    const editedRule = findRepeatRule(reminders);
    const due = rule && editedRule && followRuleEdit(draft, rule, editedRule, timeContext.timeZone);
    updateDraft({ ...due, reminders });
  }

  return (
    <>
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
      <SheetRow icon="calendar-outline" label={t`Due`} value={formatDue(draft, timeContext)}>
        <DueSheet onChange={changeDue} title={t`Due`} value={draft} />
      </SheetRow>
      <ReminderRows
        onChange={changeReminders}
        reminders={draft.reminders}
        subject={{
          type: "task",
          anchor: getTaskAnchor(draft, timeContext.timeZone),
          continuesSeries,
        }}
      />
      <FieldError message={errors.reminders} />
      <SheetRow
        icon="flag-outline"
        label={t`Priority`}
        value={draft.priority === "none" ? null : getPriorityName(draft.priority)}
      >
        <ChoiceSheet
          choices={listPriorityChoices()}
          onChange={(priority) => updateDraft({ priority })}
          title={t`Priority`}
          value={draft.priority}
        />
      </SheetRow>
      <SheetRow
        icon="pricetag-outline"
        label={t`Labels`}
        value={labels.map((label) => label.name).join(", ")}
      >
        <LabelsSheet onChange={(labelIds) => updateDraft({ labelIds })} value={draft.labelIds} />
      </SheetRow>
      <SheetRow icon="person-outline" label={t`Assignee`} value={assignee?.name}>
        <AssigneeSheet
          onChange={(assigneeId) => updateDraft({ assigneeId })}
          value={draft.assigneeId}
        />
      </SheetRow>
      <GoalRow goalId={draft.goalId} onChange={(goalId) => updateDraft({ goalId })} />
      <SwitchRow
        icon="list-outline"
        label={t`Checklist`}
        onChange={(isChecklist) => updateDraft({ isChecklist })}
        value={draft.isChecklist}
      />
    </>
  );
}
