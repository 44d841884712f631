import { t } from "@lingui/core/macro";
import { uniq } from "es-toolkit";

import { useTimeContext } from "@/hooks/use-time-context";
import { describeOffset, type ReminderSubject } from "@/lib/reminders/describe-reminder";
import { listOffsetPresets, type ReminderForm } from "@/lib/reminders/reminder-form";
import { omitOccurrenceMove, shiftRule } from "@/lib/repeat/build-rule";
import type { RepeatRule } from "@/lib/repeat/rule";
import { applyRuleEdit } from "@/lib/tasks/moved-firing";

import { ChipChoice } from "../forms/ChipChoice";
import { PickerRow } from "../forms/DateTimeRow";
import { RepeatEditor } from "../repeat/RepeatEditor";

type TimingFieldsProps = {
  form: ReminderForm;
  subject: ReminderSubject;
  onChange(changes: Partial<ReminderForm>): void;
};

export function OneTimeFields({
  form: { offsetMinutes, wallClock },
  subject,
  onChange,
}: TimingFieldsProps) {
  const timeContext = useTimeContext();
  const options = uniq([...listOffsetPresets(subject), offsetMinutes, null]).map((value) => ({
    value,
    label: value === null ? t`At a set time` : describeOffset(value, subject, timeContext),
  }));
  return (
    <>
      {options.length > 1 && (
        <ChipChoice
          label={t`When`}
          onChange={(value) => onChange({ offsetMinutes: value })}
          options={options}
          value={offsetMinutes}
        />
      )}
      {offsetMinutes === null && (
        <>
          <PickerRow
            label={t`Date`}
            mode="date"
            onChange={(date) => onChange({ wallClock: { ...wallClock, date } })}
            value={wallClock.date}
          />
          <PickerRow
            label={t`Time`}
            mode="time"
            onChange={(time) => onChange({ wallClock: { ...wallClock, time } })}
            value={wallClock.time}
          />
        </>
      )}
    </>
  );
}

export function RepeatFields({ form, subject, onChange }: TimingFieldsProps) {
  const rule = omitOccurrenceMove(form.rule);
  const changeRule = (editedRule: RepeatRule) =>
    onChange({ rule: applyRuleEdit(form.rule, editedRule) });

  function changeStartDate(startDate: string) {
    // These rules have no day fields, so the start date decides their day.
    const followsStartDate = rule.freq === "yearly" || rule.afterCompletion;
    changeRule(
      followsStartDate ? shiftRule(rule, rule.startDate, startDate) : { ...rule, startDate },
    );
  }

  return (
    <>
      {subject.type !== "habit" && (
        <>
          <RepeatEditor
            allowsAfterCompletion={subject.type === "task"}
            onChange={changeRule}
            rule={rule}
          />
          <PickerRow
            label={t`Starts`}
            mode="date"
            onChange={changeStartDate}
            value={rule.startDate}
          />
        </>
      )}
      <PickerRow
        label={t`Time`}
        mode="time"
        onChange={(time) => changeRule({ ...rule, time })}
        value={rule.time}
      />
    </>
  );
}
