import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { ButtonRow } from "@/components/forms/ButtonRow";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatInstant } from "@/lib/date/format";
import { DELETED_ITEM_RETENTION_DAYS } from "@/lib/items/item";
import { useGetLastExportTimeQuery } from "@/store/backup-api";

import { useDataReplacement } from "../backup/use-data-replacement";
import { useExport } from "../backup/use-export";

export function DataSection() {
  const timeContext = useTimeContext();
  const { data: lastExportAt } = useGetLastExportTimeQuery();
  const startExport = useExport();
  const { startImport } = useDataReplacement();

  function describeLastExport(): string | undefined {
    if (lastExportAt === undefined) return undefined;
    if (lastExportAt === null) return t`Not exported yet`;
    const time = formatInstant(lastExportAt, timeContext);
    return t`Last export: ${time}`;
  }

  return (
    <>
      <SectionHeading title={t`Your data`} />
      <ButtonRow
        description={describeLastExport()}
        icon="share-outline"
        label={t`Export data`}
        onPress={startExport}
      />
      <ButtonRow
        description={t`Replace everything with an export`}
        icon="download-outline"
        label={t`Import data`}
        onPress={startImport}
      />
      <ButtonRow
        description={t`Go back to an earlier day`}
        icon="time-outline"
        label={t`Snapshots`}
        onPress={() => router.navigate("/settings/snapshots")}
      />
      <ButtonRow
        description={t`Kept for ${DELETED_ITEM_RETENTION_DAYS} days`}
        icon="trash-outline"
        label={t`Recently deleted`}
        onPress={() => router.navigate("/settings/recently-deleted")}
      />
    </>
  );
}
