import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";

import { DoneStep } from "./DoneStep";
import { PreviewStep } from "./PreviewStep";
import { StartStep } from "./StartStep";
import { useImportFlow } from "./use-import-flow";

export function OtherAppsScreen() {
  const { step, chooseFile, confirmImport, resetFlow } = useImportFlow();
  return (
    <Screen>
      <TopBar />
      {step.name === "start" && <StartStep onChooseFile={chooseFile} />}
      {step.name === "preview" && (
        <PreviewStep
          fileName={step.file.name}
          onChooseFile={chooseFile}
          onConfirm={confirmImport}
          plan={step.plan}
        />
      )}
      {step.name === "done" && (
        <DoneStep onUndone={resetFlow} outcome={step.outcome} plan={step.plan} />
      )}
    </Screen>
  );
}
