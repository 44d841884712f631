import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { useUnlockDiary } from "@/components/diary-lock/use-diary-lock";
import { ButtonRow } from "@/components/forms/ButtonRow";
import { useJob } from "@/components/jobs/use-job";
import { SectionHeading } from "@/components/layout/SectionHeading";
import type { JobControl } from "@/lib/jobs/job";
import type { Services } from "@/services";

import { loadCommands } from "../other-apps/load-commands";

async function shareCalendar(services: Services, control: JobControl) {
  const file = await (await loadCommands()).exportCalendar(services, control);
  control.reportProgress(1);
  await services.ports.documents.shareFile(file, "text/calendar");
}

async function shareMarkdown(services: Services, control: JobControl) {
  const file = await (await loadCommands()).exportMarkdown(services, control);
  // The diary can lock while its last images are being written.
  await services.diaryGate.assertOpen();
  await services.ports.documents.shareFile(file, "application/zip");
}

export function OtherAppsSection() {
  const runJob = useJob();
  const unlockDiary = useUnlockDiary();
  const jobTitles = { title: t`Exporting`, failureTitle: t`Couldn't export` };

  async function exportWriting() {
    if (await unlockDiary()) await runJob({ ...jobTitles, run: shareMarkdown });
  }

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
        onPress={() => runJob({ ...jobTitles, run: shareCalendar })}
      />
      <ButtonRow
        description={t`Markdown and photos, in a zip that has no lock`}
        icon="document-text-outline"
        label={t`Export diary and notes`}
        onPress={exportWriting}
      />
    </>
  );
}
