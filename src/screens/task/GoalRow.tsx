import { t } from "@lingui/core/macro";

import { ChoiceSheet } from "@/components/overlays/ChoiceSheet";
import { SheetRow } from "@/components/overlays/SheetRow";
import { useListGoalTitlesQuery } from "@/store/goals-api";

/** Renders nothing until the user has a goal. */
export function GoalRow({
  goalId,
  onChange,
}: {
  goalId: string | null;
  onChange(goalId: string | null): void;
}) {
  const { data: goals = [] } = useListGoalTitlesQuery();
  if (goals.length === 0) return null;

  const goal = goals.find(({ id }) => id === goalId);
  const choices = goals.map(({ id, title }) => ({ value: id, label: title }));
  return (
    <SheetRow icon="trophy-outline" label={t`Goal`} value={goal?.title}>
      <ChoiceSheet
        choices={[{ value: null, label: t`No goal` }, ...choices]}
        onChange={onChange}
        title={t`Goal`}
        value={goal?.id ?? null}
      />
    </SheetRow>
  );
}
