import { t } from "@lingui/core/macro";

import type { ImportOutcome } from "@/commands/other-apps/commit-import";
import { Button } from "@/components/basics/Button";
import { navigateBack } from "@/hooks/use-screen-exit";
import type { ImportPlan } from "@/lib/import/plan";

import { ImportStepLayout } from "./ImportStepLayout";
import { RecordCounts } from "./RecordCounts";
import { useUndoImport } from "./use-undo-import";
import { WarningSections } from "./WarningSections";

type DoneStepProps = { plan: ImportPlan; outcome: ImportOutcome; onUndone(): void };

export function DoneStep({ plan, outcome, onUndone }: DoneStepProps) {
  const undoImport = useUndoImport(onUndone);
  return (
    <ImportStepLayout
      buttons={
        <>
          <Button label={t`Done`} onPress={navigateBack} variant="filled" />
          <Button label={t`Undo import`} onPress={undoImport} />
        </>
      }
      summary={t`Have a look around. You can undo this import here until you make the next one.`}
      title={t`Imported`}
    >
      <RecordCounts dataset={plan.dataset} imageCount={outcome.imageCount} title={t`Added`} />
      <WarningSections warnings={[...plan.warnings, ...outcome.warnings]} />
    </ImportStepLayout>
  );
}
