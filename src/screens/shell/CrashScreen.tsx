import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";

import { Button } from "@/components/basics/Button";
import { useCommand } from "@/hooks/use-command";
import { useServices } from "@/hooks/use-services";
import { errorLogCommands } from "@/store/error-log-api";

import { ProblemScreen } from "./ProblemScreen";

export function CrashScreen({ error, onReturn }: { error: unknown; onReturn(): void }) {
  const { errorLog } = useServices();
  const shareErrorLog = useCommand(errorLogCommands.shareErrorLog);
  const [recordCount, setRecordCount] = useState(0);

  useEffect(() => {
    errorLog
      .recordError(error)
      .then(errorLog.countRecords)
      .then(setRecordCount, errorLog.recordError);
  }, [errorLog, error]);

  return (
    <ProblemScreen message={t`Everything you saved is still here.`} title={t`Something went wrong`}>
      <Button label={t`Back to the app`} onPress={onReturn} variant="filled" />
      {recordCount > 0 && <Button label={t`Share error log`} onPress={shareErrorLog} />}
    </ProblemScreen>
  );
}
