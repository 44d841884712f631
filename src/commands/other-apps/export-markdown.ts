import { t } from "@lingui/core/macro";
import { chunk } from "es-toolkit";

import { selectBodies, selectExportedDocuments } from "@/db/diary/markdown-export";
import { readBytesFile, streamToFile } from "@/db/files";
import { readTimeContext } from "@/lib/date/time-context";
import { type JobControl, yieldProgress } from "@/lib/jobs/job";
import {
  createPathAllocator,
  type ExportedDocument,
  formatDocument,
  IMAGE_DIRECTORY,
} from "@/lib/markdown-export/document";
import { createZipWriter } from "@/lib/markdown-export/zip-writer";
import { InputError } from "@/lib/validation/input-error";
import type { FileWriter, StoredFile } from "@/ports/files";

import type { CommandContext } from "../context";

const DOCUMENT_BATCH_SIZE = 100;

async function writeArchive(
  { diaryGate, ports }: CommandContext,
  documents: ExportedDocument[],
  write: FileWriter["write"],
  control: JobControl,
) {
  const zip = createZipWriter(write);
  const allocatePath = createPathAllocator();
  let writtenCount = 0;
  for (const batch of chunk(documents, DOCUMENT_BATCH_SIZE)) {
    const ids = batch.map(({ id }) => id);
    const bodyById = await diaryGate.read((reader) => selectBodies(reader, ids));
    for (const document of batch) {
      const markdown = formatDocument(document, bodyById.get(document.id) ?? "");
      await zip.addText(allocatePath(document), markdown);
      for (const name of document.imageFileNames) {
        const bytes = await readBytesFile(ports.files, { directory: "images", name });
        if (bytes) await zip.addImage(`${IMAGE_DIRECTORY}/${name}`, bytes);
        await yieldProgress(control, writtenCount / documents.length);
      }
      writtenCount += 1;
    }
    await yieldProgress(control, writtenCount / documents.length);
  }
  await zip.finishArchive();
}

/** Writes the diary and notes to a temporary zip. Rejects while the diary is locked. */
export function exportMarkdown(context: CommandContext, control: JobControl): Promise<StoredFile> {
  const { diaryGate, ports, runFileJob } = context;
  return runFileJob(async () => {
    const documents = await diaryGate.read(selectExportedDocuments);
    if (documents.length === 0)
      throw new InputError({ file: t`There are no diary entries or notes yet.` });

    const { today } = readTimeContext(ports.clock);
    const file = { directory: "temporary", name: `do-list-diary-markdown-${today}.zip` } as const;
    await streamToFile(ports.files, file, (write) =>
      writeArchive(context, documents, write, control),
    );
    return file;
  });
}
