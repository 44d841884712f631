import { plural, t } from "@lingui/core/macro";
import { useState } from "react";

import type { ImportRequest } from "@/commands/other-apps/commit-import";
import { Button } from "@/components/basics/Button";
import { ThemedText } from "@/components/basics/ThemedText";
import { useIsDiaryOpen, useUnlockDiary } from "@/components/diary-lock/use-diary-lock";
import { EmptyState } from "@/components/layout/EmptyState";
import { SectionHeading } from "@/components/layout/SectionHeading";
import type { Mood } from "@/lib/diary/entry";
import type { ImportPlan } from "@/lib/import/plan";

import { ImportStepLayout } from "./ImportStepLayout";
import { MoodMapping } from "./MoodMapping";
import { RecordCounts } from "./RecordCounts";
import { WarningSections } from "./WarningSections";

type PreviewStepProps = {
  plan: ImportPlan;
  fileName: string;
  onConfirm(request: ImportRequest): void;
  onChooseFile(): void;
};

export function PreviewStep({ plan, fileName, onConfirm, onChooseFile }: PreviewStepProps) {
  const isDiaryOpen = useIsDiaryOpen();
  const unlockDiary = useUnlockDiary();
  const [moodByName, setMoodByName] = useState(new Map<string, Mood | null>());

  if (!isDiaryOpen) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        message={t`Unlock your diary to go on with this import.`}
      >
        <Button label={t`Unlock diary`} onPress={unlockDiary} variant="filled" />
      </EmptyState>
    );
  }

  const { dataset, duplicateCount } = plan;
  const hasRecords = Object.values(dataset).some((records) => records.length > 0);
  return (
    <ImportStepLayout
      buttons={
        <>
          {hasRecords && (
            <Button
              label={t`Import`}
              onPress={() => onConfirm({ plan, moodByName })}
              variant="filled"
            />
          )}
          <Button
            label={t`Choose another file`}
            onPress={onChooseFile}
            variant={hasRecords ? "plain" : "filled"}
          />
        </>
      }
      summary={`${plan.sourceName} · ${fileName}`}
      title={hasRecords ? t`Ready to import` : t`Nothing new`}
    >
      {hasRecords && (
        <RecordCounts dataset={dataset} imageCount={plan.images.length} title={t`To add`} />
      )}
      {duplicateCount > 0 && (
        <>
          <SectionHeading title={t`Already here`} />
          <ThemedText tone="quietText" variant="detail">
            {plural(duplicateCount, {
              one: "# item is in the app or in Recently deleted, and is not updated from this file.",
              other:
                "# items are in the app or in Recently deleted, and are not updated from this file.",
            })}
          </ThemedText>
        </>
      )}
      <MoodMapping
        moodByName={moodByName}
        moodNames={[...plan.customMoodByEntryId.values()]}
        onChange={setMoodByName}
      />
      <WarningSections warnings={plan.warnings} />
    </ImportStepLayout>
  );
}
