import { t } from "@lingui/core/macro";
import { useState } from "react";

import { useTimeContext } from "@/hooks/use-time-context";
import {
  buildRule,
  changeInterval,
  createEndlessSeries,
  getInterval,
  rebuildRule,
} from "@/lib/repeat/build-rule";
import { type Frequency, MAX_INTERVAL, type RepeatRule } from "@/lib/repeat/rule";

import { SegmentedControl } from "../basics/SegmentedControl";
import { ChipChoice } from "../forms/ChipChoice";
import { NumberRow } from "../forms/NumberRow";
import { SwitchRow } from "../forms/SwitchRow";

import { RepeatDayFields } from "./RepeatDayFields";
import { RepeatEndFields } from "./RepeatEndFields";

type RepeatEditorProps = {
  rule: RepeatRule;
  allowsAfterCompletion?: boolean;
  onChange(rule: RepeatRule): void;
};

const UNIT_BY_FREQUENCY = {
  daily: "interval",
  interval: "interval",
  weekly: "weekly",
  monthly: "monthly",
  monthlyWeekday: "monthly",
  yearly: "yearly",
} as const;

function needsCustomFields(rule: RepeatRule): boolean {
  if (rule.untilDate !== null || rule.count !== null || rule.afterCompletion) return true;
  if (rule.freq === "monthlyWeekday" || rule.freq === "yearly") return true;
  return rule.freq !== "interval" && getInterval(rule) !== 1;
}

export function RepeatEditor({ rule, allowsAfterCompletion, onChange }: RepeatEditorProps) {
  const { firstWeekday } = useTimeContext();
  const [isCustom, setIsCustom] = useState(needsCustomFields(rule));
  const unit = UNIT_BY_FREQUENCY[rule.freq];
  const intervalLabels = {
    interval: t`Days apart`,
    weekly: t`Weeks apart`,
    monthly: t`Months apart`,
    yearly: t`Years apart`,
  };

  function selectKind(kind: Frequency | "custom") {
    setIsCustom(kind === "custom");
    if (kind === "custom" || (kind === rule.freq && !needsCustomFields(rule))) return;
    const simpleRule = buildRule(
      kind,
      createEndlessSeries({ date: rule.startDate, time: rule.time }),
      firstWeekday,
    );
    onChange(kind === "interval" ? changeInterval(simpleRule, 2) : simpleRule);
  }

  return (
    <>
      <ChipChoice
        label={t`Repeats`}
        onChange={selectKind}
        options={[
          { value: "daily", label: t`Daily` },
          { value: "weekly", label: t`Weekly` },
          { value: "monthly", label: t`Monthly` },
          { value: "interval", label: t`Every N days` },
          { value: "custom", label: t`Custom` },
        ]}
        value={isCustom ? "custom" : rule.freq}
      />
      {isCustom && (
        <SegmentedControl
          label={t`Unit`}
          onChange={(freq) => onChange(rebuildRule(freq, rule, firstWeekday))}
          options={[
            { value: "interval", label: t`Days` },
            { value: "weekly", label: t`Weeks` },
            { value: "monthly", label: t`Months` },
            { value: "yearly", label: t`Years` },
          ]}
          role="radio"
          value={unit}
        />
      )}
      {(isCustom || rule.freq === "interval") && (
        <NumberRow
          label={intervalLabels[unit]}
          max={MAX_INTERVAL}
          onChange={(interval) => onChange(changeInterval(rule, interval))}
          value={getInterval(rule)}
        />
      )}
      {!rule.afterCompletion && (
        <RepeatDayFields isCustom={isCustom} onChange={onChange} rule={rule} />
      )}
      {isCustom && allowsAfterCompletion && (
        <SwitchRow
          description={t`Counts from the day you complete the task.`}
          label={t`After completion`}
          onChange={(afterCompletion) =>
            onChange(rebuildRule(unit, { ...rule, afterCompletion }, firstWeekday))
          }
          value={rule.afterCompletion}
        />
      )}
      {isCustom && <RepeatEndFields onChange={onChange} rule={rule} />}
    </>
  );
}
