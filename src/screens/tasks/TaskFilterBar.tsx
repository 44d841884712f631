import { t } from "@lingui/core/macro";

import { Chip } from "@/components/basics/Chip";
import { ChipScroller } from "@/components/basics/ChipGroup";
import { ChoiceSheet } from "@/components/overlays/ChoiceSheet";
import { SheetChip } from "@/components/overlays/SheetChip";
import { TagChoiceSheet } from "@/components/tags/TagChoiceSheet";
import { useTags } from "@/components/tags/use-tags";
import { listPriorityChoices } from "@/components/tasks/priority-choices";
import { getPriorityName } from "@/lib/tasks/priority-name";
import type { TaskFilters } from "@/lib/tasks/task-filters";

type TaskFilterBarProps = { filters: TaskFilters; onChange(changes: Partial<TaskFilters>): void };

export function TaskFilterBar({ filters, onChange }: TaskFilterBarProps) {
  const label = useTags("label").findTag(filters.labelId);
  const member = useTags("member").findTag(filters.memberId);
  return (
    <ChipScroller>
      <SheetChip label={t`Label`} value={label?.name}>
        <TagChoiceSheet
          kind="label"
          noneLabel={t`Any label`}
          onChange={(labelId) => onChange({ labelId })}
          title={t`Label`}
          value={filters.labelId}
        />
      </SheetChip>
      <SheetChip label={t`Priority`} value={filters.priority && getPriorityName(filters.priority)}>
        <ChoiceSheet
          choices={[{ value: null, label: t`Any priority` }, ...listPriorityChoices()]}
          onChange={(priority) => onChange({ priority })}
          title={t`Priority`}
          value={filters.priority}
        />
      </SheetChip>
      <SheetChip label={t`Member`} value={member?.name}>
        <TagChoiceSheet
          kind="member"
          noneLabel={t`Anyone`}
          onChange={(memberId) => onChange({ memberId })}
          title={t`Member`}
          value={filters.memberId}
        />
      </SheetChip>
      <Chip
        isSelected={filters.completed}
        label={t`Completed`}
        onPress={() => onChange({ completed: !filters.completed })}
        role="switch"
      />
    </ChipScroller>
  );
}
