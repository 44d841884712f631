import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { ButtonRow } from "@/components/forms/ButtonRow";
import { useJob } from "@/components/jobs/use-job";
import { SectionHeading } from "@/components/layout/SectionHeading";
import type { JobControl } from "@/lib/jobs/job";
import type { Services } from "@/services";

import { type Exporter, useExport } from "../backup/use-export";
import { loadCommands } from "../other-apps/load-commands";

async function shareCalendar(services: Services, control: JobControl) {
  const file = await (await loadCommands()).exportCalendar(services, control);
  control.reportProgress(1);
  await services.ports.documents.shareFile(file, "text/calendar");
}

async function loadMarkdownExporter(): Promise<Exporter> {
  return {
    exportData: (await loadCommands()).exportMarkdown,
    shareExport: ({ ports }, file) => ports.documents.shareFile(file, "application/zip"),
  };
}

export function OtherAppsSection() {
  const runJob = useJob();
  const exportWriting = useExport(loadMarkdownExporter);

  return (
    <>
      <SectionHeading title={t`Other apps`} />
      <ButtonRow
        description={t`Todoist, Google Keep, Day One and more`}
        icon="enter-outline"
        label={t`Import from another app`}
        onPress={() => router.navigate("/settings/other-apps")}
      />
      <ButtonRow
        description={t`An .ics file for any calendar app`}
        icon="calendar-outline"
        label={t`Export calendar`}
        onPress={() =>
          runJob({ title: t`Exporting`, failureTitle: t`Couldn't export`, run: shareCalendar })
        }
      />
      <ButtonRow
        description={t`A zip of Markdown files and photos`}
        icon="document-text-outline"
        label={t`Export diary and notes`}
        onPress={exportWriting}
      />
    </>
  );
}
