import { t } from "@lingui/core/macro";
import { useState } from "react";

import { Button } from "@/components/basics/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { RepeatEditor } from "@/components/repeat/RepeatEditor";
import { SchedulePreview } from "@/components/repeat/SchedulePreview";
import { useCloseOverlay } from "@/hooks/use-overlay";
import { useTimeContext } from "@/hooks/use-time-context";
import type { EventDraft } from "@/lib/events/event";
import { getSpanStart } from "@/lib/events/span";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";
import { describeRule } from "@/lib/repeat/describe-rule";
import { type RepeatRule, repeatRuleSchema } from "@/lib/repeat/rule";

type RepeatSheetProps = { event: EventDraft; onChange(rule: RepeatRule | null): void };

export function RepeatSheet({ event, onChange }: RepeatSheetProps) {
  const region = useTimeContext();
  const closeOverlay = useCloseOverlay();
  const [initialRule] = useState(
    event.rule ??
      buildRule("weekly", createEndlessSeries(getSpanStart(event.span)), region.firstWeekday),
  );
  const [rule, setRule] = useState(initialRule);
  const validRule = repeatRuleSchema.safeParse(rule).data;

  function submitRule(result: RepeatRule | null) {
    closeOverlay();
    onChange(result);
  }

  return (
    <Sheet
      isDirty={rule !== initialRule}
      onConfirm={() => validRule && submitRule(validRule)}
      title={t`Repeat`}
    >
      <RepeatEditor onChange={setRule} rule={rule} />
      {validRule && <SchedulePreview lines={[]} summary={describeRule(validRule, region)} />}
      <Button label={t`Don't repeat`} onPress={() => submitRule(null)} />
    </Sheet>
  );
}
