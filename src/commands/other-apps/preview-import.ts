import { selectExistingItemIds } from "@/db/queries/imported-items";
import { selectTags } from "@/db/queries/tags";
import { readTimeContext } from "@/lib/date/time-context";
import { createImportPlan, type ImportPlan } from "@/lib/import/plan";
import { readImportFile } from "@/lib/import/read-import-file";
import { createPhaseControl, type JobControl, yieldProgress } from "@/lib/jobs/job";
import type { ReadableFile } from "@/ports/files";

import type { CommandContext } from "../context";

const READING_SHARE = 0.6;

/** Changes nothing. The plan reads images from `file`, which must stay open until the commit. */
export async function previewImport(
  { database, diaryGate, ports }: CommandContext,
  file: ReadableFile,
  control: JobControl,
): Promise<ImportPlan> {
  // The count of duplicates tells which entries the diary holds.
  await diaryGate.assertOpen();
  await yieldProgress(control, 0);
  const timeContext = readTimeContext(ports.clock);
  const result = await readImportFile(
    file,
    timeContext,
    createPhaseControl(control, 0, READING_SHARE),
  );

  const ids = result.items.flatMap((item) => (item.type === "skipped" ? [] : item.id));
  const existing = await database.read(async (reader) => ({
    existingIds: await selectExistingItemIds(reader, ids),
    existingTags: {
      label: await selectTags(reader, "label"),
      member: await selectTags(reader, "member"),
      category: await selectTags(reader, "category"),
    },
  }));
  const options = { ...existing, timeContext, createId: ports.createId };
  const plan = await createImportPlan(
    result,
    options,
    createPhaseControl(control, READING_SHARE, 1),
  );
  control.throwIfCancelled();
  return plan;
}
