import { t } from "@lingui/core/macro";

import { Button } from "@/components/basics/Button";
import { ButtonRow } from "@/components/forms/ButtonRow";
import { FieldRow, type FieldRowProps } from "@/components/forms/FieldRow";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatInstant } from "@/lib/date/format";
import { useGetLastAppImportQuery } from "@/store/other-apps-api";

import { ImportStepLayout } from "./ImportStepLayout";
import { useUndoImport } from "./use-undo-import";

function listSources(): FieldRowProps[] {
  return [
    {
      icon: "checkmark-circle-outline",
      label: "Todoist",
      description: t`A project's CSV export, or a backup zip`,
    },
    { icon: "list-outline", label: "TickTick", description: t`The CSV backup from its web app` },
    {
      icon: "calendar-outline",
      label: t`Calendars`,
      description: t`An .ics file from Google, Apple, Outlook or Tasks.org`,
    },
    {
      icon: "document-text-outline",
      label: "Google Keep",
      description: t`The zip from Google Takeout`,
    },
    {
      icon: "book-outline",
      label: "Day One",
      description: t`The JSON export, zipped with its photos`,
    },
    { icon: "happy-outline", label: "Daylio", description: t`The CSV export of your entries` },
    {
      icon: "flame-outline",
      label: "Loop Habit Tracker",
      description: t`The zip from “Export as CSV”`,
    },
  ];
}

export function StartStep({ onChooseFile }: { onChooseFile(): void }) {
  const timeContext = useTimeContext();
  const { data: lastImport, refetch } = useGetLastAppImportQuery();
  const undoImport = useUndoImport(refetch);
  return (
    <ImportStepLayout
      buttons={
        <Button
          icon="folder-open-outline"
          label={t`Choose a file`}
          onPress={onChooseFile}
          variant="filled"
        />
      }
      summary={t`Bring in what you keep in another app. The file is read on this device, and nothing here is replaced.`}
      title={t`Import`}
    >
      {lastImport && (
        <>
          <SectionHeading title={t`Last import`} />
          <ButtonRow
            description={`${lastImport.sourceName} · ${formatInstant(lastImport.importedAt, timeContext)}`}
            icon="arrow-undo-outline"
            label={t`Undo import`}
            onPress={undoImport}
          />
        </>
      )}
      <SectionHeading title={t`Files you can choose`} />
      {listSources().map((source) => (
        <FieldRow key={source.label} {...source} />
      ))}
    </ImportStepLayout>
  );
}
