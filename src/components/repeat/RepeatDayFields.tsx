import { t } from "@lingui/core/macro";
import { upperFirst } from "es-toolkit";

import { rebuildRule } from "@/lib/repeat/build-rule";
import { describeOrdinal } from "@/lib/repeat/describe-rule";
import { LAST_ORDINAL } from "@/lib/repeat/ordinal";
import type { RepeatRule } from "@/lib/repeat/rule";

import { ChipChoice } from "../forms/ChipChoice";
import { NumberRow } from "../forms/NumberRow";
import { toggleWeekday, WeekdayPicker } from "../forms/WeekdayPicker";

const ORDINALS = [1, 2, 3, 4, LAST_ORDINAL] as const;

type RepeatDayFieldsProps = {
  rule: RepeatRule;
  isCustom: boolean;
  onChange(rule: RepeatRule): void;
};

/** Picks the days within each week or month. */
export function RepeatDayFields({ rule, isCustom, onChange }: RepeatDayFieldsProps) {
  if (rule.freq === "weekly") {
    return (
      <WeekdayPicker
        onPress={(weekday) =>
          onChange({ ...rule, weekdays: toggleWeekday(rule.weekdays, weekday) })
        }
        value={rule.weekdays}
      />
    );
  }
  if (rule.freq !== "monthly" && rule.freq !== "monthlyWeekday") return null;

  return (
    <>
      {isCustom && (
        <ChipChoice
          label={t`Day in the month`}
          onChange={(freq) => onChange(rebuildRule(freq, rule))}
          options={[
            { value: "monthly", label: t`On a date` },
            { value: "monthlyWeekday", label: t`On a weekday` },
          ]}
          value={rule.freq}
        />
      )}
      {rule.freq === "monthly" ? (
        <NumberRow
          label={t`Day of the month`}
          max={31}
          onChange={(monthDay) => onChange({ ...rule, monthDay })}
          value={rule.monthDay}
        />
      ) : (
        <>
          <ChipChoice
            label={t`Week of the month`}
            onChange={(ordinal) => onChange({ ...rule, ordinal })}
            options={ORDINALS.map((value) => ({
              value,
              label: upperFirst(describeOrdinal(value)),
            }))}
            value={rule.ordinal}
          />
          <WeekdayPicker
            onPress={(weekday) => onChange({ ...rule, weekday })}
            role="radio"
            value={[rule.weekday]}
          />
        </>
      )}
    </>
  );
}
