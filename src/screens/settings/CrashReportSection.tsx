import { plural, t } from "@lingui/core/macro";

import { ButtonRow } from "@/components/forms/ButtonRow";
import { FieldRow } from "@/components/forms/FieldRow";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useCommand } from "@/hooks/use-command";
import { useAppSelector } from "@/hooks/use-store";
import { errorLogCommands, useCountLoggedErrorsQuery } from "@/store/error-log-api";

function ErrorLogRow() {
  const { data: errorCount } = useCountLoggedErrorsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const shareErrorLog = useCommand(errorLogCommands.shareErrorLog);

  if (errorCount === undefined) return null;
  if (errorCount === 0) {
    return (
      <FieldRow
        description={t`No errors recorded`}
        icon="document-text-outline"
        isUnset
        label={t`Error log`}
      />
    );
  }
  return (
    <ButtonRow
      description={plural(errorCount, { one: "# error recorded", other: "# errors recorded" })}
      icon="document-text-outline"
      label={t`Share error log`}
      onPress={shareErrorLog}
    />
  );
}

export function CrashReportSection() {
  const isEnabled = useAppSelector((state) => state.settings.crashReports);
  const setCrashReports = useCommand(errorLogCommands.setCrashReports);
  return (
    <>
      <SectionHeading title={t`Troubleshooting`} />
      <SwitchRow
        description={t`Keeps a log of errors on this device, without anything you wrote. Only you can send it.`}
        icon="bug-outline"
        label={t`Crash reports`}
        onChange={setCrashReports}
        value={isEnabled}
      />
      {isEnabled && <ErrorLogRow />}
    </>
  );
}
