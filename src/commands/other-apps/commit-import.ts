import { groupBy, sumBy } from "es-toolkit";

import { writeBytesFile } from "@/db/files";
import { selectItemRevisions, selectLastSortOrder } from "@/db/queries/imported-items";
import { insertDataset } from "@/db/writes/dataset";
import type { Dataset } from "@/lib/dataset/dataset";
import type { Mood } from "@/lib/diary/entry";
import type { StoredImage } from "@/lib/images/image";
import type { SourceFile } from "@/lib/import/files/source-file";
import type { ImportPlan } from "@/lib/import/plan";
import type { ImportWarning } from "@/lib/import/warnings";
import {
  createPhaseControl,
  createProgressCounter,
  type JobControl,
  yieldProgress,
} from "@/lib/jobs/job";

import type { CommandContext } from "../context";
import { storeImage } from "../images/store-image";

import { writeImportReceipt } from "./receipt-file";

export type ImportRequest = { plan: ImportPlan; moodByName: Map<string, Mood | null> };

/** `warnings` are for the images that could not be decoded. */
export type ImportOutcome = { imageCount: number; warnings: ImportWarning[] };

type OwnedImage = { ownerId: string; image: StoredImage };

/** Storing an image takes about as long as inserting this many records. */
const RECORDS_PER_IMAGE = 500;

async function importImage(
  context: CommandContext,
  source: SourceFile,
): Promise<StoredImage | null> {
  const { ports } = context;
  // The platform's image loader caches by URI, so each image needs a name of its own.
  const file = { directory: "temporary", name: `import-${ports.createId()}` } as const;
  await writeBytesFile(ports.files, file, await source.readBytes());
  try {
    const uri = await ports.files.getUri(file);
    return uri === null ? null : await storeImage(context, uri);
  } finally {
    await ports.files.remove(file);
  }
}

function completeDataset(
  { plan, moodByName }: ImportRequest,
  images: OwnedImage[],
  lastSortOrder: number,
): Dataset {
  const { tasks, notes, diaryEntries } = plan.dataset;
  const imagesByOwnerId = groupBy(images, ({ ownerId }) => ownerId);
  const listImageIds = (ownerId: string) =>
    imagesByOwnerId[ownerId]?.map(({ image }) => image.id) ?? [];
  return {
    ...plan.dataset,
    // Lists show the highest `sortOrder` first, so this keeps the file's order.
    tasks: tasks.map((task, index) => ({
      ...task,
      sortOrder: lastSortOrder + tasks.length - index,
    })),
    notes: notes.map((note) => ({ ...note, imageIds: listImageIds(note.id) })),
    diaryEntries: diaryEntries.map((entry) => {
      const moodName = plan.customMoodByEntryId.get(entry.id);
      const mood = moodName === undefined ? entry.mood : (moodByName.get(moodName) ?? null);
      return { ...entry, mood, imageIds: listImageIds(entry.id) };
    }),
    images: images.map(({ image }) => image),
  };
}

function listIds(...collections: { id: string }[][]): string[] {
  return collections.flat().map(({ id }) => id);
}

function countRecords(dataset: Dataset): number {
  return sumBy(Object.values(dataset), (records) => records.length);
}

function writeImport(
  { database, ports }: CommandContext,
  request: ImportRequest,
  images: OwnedImage[],
  control: JobControl,
) {
  return database.write(async (transaction) => {
    const dataset = completeDataset(request, images, await selectLastSortOrder(transaction));
    await insertDataset(
      transaction,
      dataset,
      createProgressCounter(control, countRecords(dataset)),
    );

    const { tasks, events, habits, notes, diaryEntries, labels, members, categories } = dataset;
    const items = await selectItemRevisions(
      transaction,
      listIds(tasks, events, habits, notes, diaryEntries),
    );
    control.throwIfCancelled();
    // Inside the transaction, so that no import is committed without the means to undo it.
    await writeImportReceipt(ports, {
      sourceName: request.plan.sourceName,
      importedAt: ports.clock.now(),
      items,
      ownerIdByItemId: request.plan.ownerIdByItemId,
      tagIds: listIds(labels, members, categories),
    });
  });
}

/** Adds the whole plan. After a failure or a cancellation, no row or image of it remains. */
export async function commitImport(
  context: CommandContext,
  request: ImportRequest,
  control: JobControl,
): Promise<ImportOutcome> {
  const { diaryGate, ports, runFileJob } = context;
  const { plan } = request;
  await diaryGate.assertOpen();
  const stepCount = plan.images.length + countRecords(plan.dataset) / RECORDS_PER_IMAGE;

  return runFileJob(async () => {
    const images: OwnedImage[] = [];
    const warnings: ImportWarning[] = [];
    try {
      for (const [index, { ownerId, ownerTitle, file }] of plan.images.entries()) {
        await yieldProgress(control, index / stepCount);
        const image = await importImage(context, file);
        if (image) images.push({ ownerId, image });
        else warnings.push({ code: "missingImage", title: ownerTitle });
      }
      await writeImport(
        context,
        request,
        images,
        createPhaseControl(control, plan.images.length / stepCount, 1),
      );
    } catch (error) {
      for (const { image } of images)
        await ports.files.remove({ directory: "images", name: image.fileName });
      throw error;
    }
    return { imageCount: images.length, warnings };
  });
}
