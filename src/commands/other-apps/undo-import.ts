import { selectItemRevisions } from "@/db/queries/imported-items";
import { deleteItems, deleteUnusedTags } from "@/db/writes/remove-import";
import type { ItemRevision } from "@/lib/import/receipt";
import { type JobControl, yieldProgress } from "@/lib/jobs/job";

import type { CommandContext } from "../context";

import { readImportReceipt, removeImportReceipt } from "./receipt-file";

/** Removes what the last import added, except for items that have been edited since. */
export async function undoImport(
  { database, diaryGate, ports, runFileJob }: CommandContext,
  control: JobControl,
) {
  await diaryGate.assertOpen();
  return runFileJob(async () => {
    const {
      items = [],
      tagIds = [],
      ownerIdByItemId = {},
    } = (await readImportReceipt(ports)) ?? {};
    const getOwnerId = ({ id }: ItemRevision) => ownerIdByItemId[id] ?? id;
    const revisionById = new Map(items.map(({ id, revision }) => [id, revision]));
    await yieldProgress(control, 0);

    const counts = await database.write(async (transaction) => {
      const currentItems = await selectItemRevisions(transaction, [...revisionById.keys()]);
      const keptOwnerIds = new Set(
        currentItems
          .filter(({ id, revision }) => revisionById.get(id) !== revision)
          .map(getOwnerId),
      );
      const unedited = currentItems.filter((item) => !keptOwnerIds.has(getOwnerId(item)));
      control.reportProgress(0.5);
      await deleteItems(
        transaction,
        unedited.map(({ id }) => id),
      );
      await deleteUnusedTags(transaction, tagIds);
      control.throwIfCancelled();
      return { removedCount: unedited.length, keptCount: keptOwnerIds.size };
    });

    await removeImportReceipt(ports);

    return counts;
  });
}
