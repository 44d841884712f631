import { t } from "@lingui/core/macro";

import { addCalendarMonths } from "@/lib/date/calendar-date";
import { MAX_OCCURRENCE_COUNT, type RepeatRule } from "@/lib/repeat/rule";

import { ChipChoice } from "../forms/ChipChoice";
import { PickerRow } from "../forms/DateTimeRow";
import { NumberRow } from "../forms/NumberRow";

type EndKind = "never" | "date" | "count";

function getEndKind({ untilDate, count }: RepeatRule): EndKind {
  if (untilDate !== null) return "date";
  return count === null ? "never" : "count";
}

export function RepeatEndFields({
  rule,
  onChange,
}: {
  rule: RepeatRule;
  onChange(rule: RepeatRule): void;
}) {
  function selectEndKind(kind: EndKind) {
    onChange({
      ...rule,
      untilDate: kind === "date" ? (rule.untilDate ?? addCalendarMonths(rule.startDate, 3)) : null,
      count: kind === "count" ? (rule.count ?? 10) : null,
    });
  }

  return (
    <>
      <ChipChoice
        label={t`Ends`}
        onChange={selectEndKind}
        options={[
          { value: "never", label: t`No end` },
          { value: "date", label: t`Until a date` },
          { value: "count", label: t`A number of times` },
        ]}
        value={getEndKind(rule)}
      />
      {rule.untilDate !== null && (
        <PickerRow
          label={t`Until`}
          mode="date"
          onChange={(untilDate) => onChange({ ...rule, untilDate })}
          value={rule.untilDate}
        />
      )}
      {rule.count !== null && (
        <NumberRow
          label={t`Times`}
          max={MAX_OCCURRENCE_COUNT}
          onChange={(count) => onChange({ ...rule, count })}
          value={rule.count}
        />
      )}
    </>
  );
}
