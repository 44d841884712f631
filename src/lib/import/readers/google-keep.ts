import { t } from "@lingui/core/macro";
import { compact, isPlainObject, partition } from "es-toolkit";
import * as z from "zod";

import { NOTE_COLOURS, type NoteColour } from "@/theme/palette";

import { getBlockText, parsePlainText } from "../../rich-text/document";
import { instantSchema } from "../../validation/fields";
import { appendDetails, formatDetail, joinLines } from "../details";
import { getDirectoryPath, getFileName, isUsableImage } from "../files/source-file";
import {
  createImportedNote,
  createImportedTask,
  createSkippedItem,
  type ImportedNote,
  type ReaderContext,
  type ReadItem,
} from "../imported-item";
import { parseForeignHtml } from "../markup";
import { listWarnings } from "../warnings";

const NEAREST_COLOURS = new Map<string, NoteColour>([
  ["cerulean", "blue"],
  ["pink", "red"],
  ["brown", "orange"],
]);

const textSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? "");
const flagSchema = z.boolean().nullish().transform(Boolean);
const microsecondsSchema = z.coerce
  .number()
  .positive()
  .transform((microseconds) => Math.floor(microseconds / 1000))
  .pipe(instantSchema)
  .nullable()
  .catch(null);

const noteSchema = z.object({
  title: textSchema,
  color: textSchema,
  isPinned: flagSchema,
  isArchived: flagSchema,
  isTrashed: flagSchema,
  textContent: textSchema,
  textContentHtml: textSchema,
  listContent: z.array(z.object({ text: textSchema, isChecked: flagSchema })).nullish(),
  labels: z.array(z.object({ name: textSchema })).nullish(),
  attachments: z.array(z.object({ filePath: textSchema, mimetype: textSchema })).nullish(),
  annotations: z.array(z.object({ url: textSchema })).nullish(),
  createdTimestampUsec: microsecondsSchema,
  userEditedTimestampUsec: microsecondsSchema,
});

type KeepNote = z.output<typeof noteSchema>;

function readColour(keepColour: string): NoteColour {
  const name = keepColour.toLowerCase();
  return NOTE_COLOURS.find((colour) => colour === name) ?? NEAREST_COLOURS.get(name) ?? "plain";
}

function listLabelNames({ labels }: KeepNote): string[] {
  return compact(labels?.map((label) => label.name) ?? []);
}

function readAttachments(
  { attachments, annotations, textContent }: KeepNote,
  context: ReaderContext,
) {
  const [pictures, media] = partition(attachments ?? [], ({ mimetype }) =>
    mimetype.startsWith("image/"),
  );
  const images = pictures.map(({ filePath }) =>
    // Takeout can list a ".jpeg" that it stores as ".jpg".
    [filePath, filePath.replace(/\.jpeg$/, ".jpg")]
      .map((name) => context.filesByPath.get(getDirectoryPath(context.path) + name))
      .find(isUsableImage),
  );
  const links = annotations?.map(({ url }) => url).filter((url) => !textContent.includes(url));
  return {
    images: compact(images),
    details: [
      ...(links ?? []),
      ...media.map(({ filePath }) => formatDetail(t`Attachment`, filePath)),
    ],
    warnings: listWarnings({
      missingImage: images.includes(undefined),
      unsupportedMedia: media.length > 0,
    }),
  };
}

function readBody({ textContent, textContentHtml }: KeepNote) {
  if (!textContentHtml) return textContent ? parsePlainText(textContent) : [];
  // Keep writes each blank line as a line break between two paragraphs.
  return parseForeignHtml(textContentHtml).flatMap((block) => {
    const text = getBlockText(block);
    return /^\n+$/.test(text) ? parsePlainText(text.slice(1)) : block;
  });
}

function readChecklist(
  source: KeepNote,
  note: ImportedNote,
  details: string[],
  context: ReaderContext,
) {
  const items = (source.listContent ?? []).filter((item) => item.text.trim() !== "");
  return createImportedTask(context.createItemId("keep-checklist", note.id), {
    title: note.title.trim() || t`Checklist`,
    notes: joinLines([source.textContent, ...details]),
    isChecklist: true,
    checklistItems: items.map(({ text, isChecked }) => ({ title: text, done: isChecked })),
    labelNames: listLabelNames(source),
    createdAt: note.createdAt,
    completedAt: source.isArchived ? (note.updatedAt ?? context.timeContext.now) : null,
    warnings: [
      ...note.warnings,
      ...listWarnings({
        abandoned: source.isArchived,
        checklistStyle: note.pinned || note.colour !== "plain",
      }),
    ],
  });
}

/** Returns null if `json` is not a Keep note. Takeout translates its directory names. */
export function readKeepNote(json: unknown, context: ReaderContext): ReadItem[] | null {
  if (!isPlainObject(json) || !("userEditedTimestampUsec" in json)) return null;
  const fileName = getFileName(context.path);
  const source = noteSchema.safeParse(json).data;
  if (!source) return [createSkippedItem(fileName, "unreadableItem")];
  if (source.isTrashed) return [createSkippedItem(source.title || fileName, "trashed")];

  const createdAt = source.createdTimestampUsec ?? source.userEditedTimestampUsec;
  const [categoryName = "", ...otherLabels] = listLabelNames(source);
  const { images, details, warnings } = readAttachments(source, context);
  const note = createImportedNote(
    context.createItemId("keep", createdAt ?? fileName, source.title),
    {
      title: source.title,
      body: appendDetails(readBody(source), [
        ...details,
        formatDetail(t`Labels`, otherLabels.join(", ")),
      ]),
      colour: readColour(source.color),
      pinned: source.isPinned,
      categoryName,
      images,
      createdAt,
      updatedAt: source.userEditedTimestampUsec,
      warnings,
    },
  );
  if (!source.listContent?.length) {
    return [{ ...note, warnings: [...warnings, ...listWarnings({ archived: source.isArchived })] }];
  }

  const checklist = readChecklist(source, note, details, context);
  // A task holds no images, so they go to a note of the same title.
  return images.length > 0 ? [checklist, { ...note, warnings: [] }] : [checklist];
}
