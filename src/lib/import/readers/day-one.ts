import { t } from "@lingui/core/macro";
import { attempt, compact, sortBy, uniq } from "es-toolkit";
import * as z from "zod";

import { isKnownTimeZone, toWallClock } from "../../date/time-zone";
import { type Block, parsePlainText } from "../../rich-text/document";
import { instantSchema } from "../../validation/fields";
import { appendDetails, formatDetail } from "../details";
import { getDirectoryPath, getFileName, isUsableImage } from "../files/source-file";
import { createSkippedItem, type ReaderContext, type ReadItem } from "../imported-item";
import { parseMarkdown } from "../markup";
import { listWarnings } from "../warnings";

const PHOTO_MARKER = /dayone-moment:\/\/(\w+)/g;

const textSchema = z.string().nullish();
const mediaSchema = z.array(z.unknown()).nullish();
const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => Date.parse(text))
  .pipe(instantSchema)
  .nullable()
  .catch(null);

const photoSchema = z.object({
  identifier: textSchema,
  md5: textSchema,
  type: textSchema,
  orderInEntry: z.number().catch(0),
});

const entrySchema = z.object({
  uuid: textSchema,
  creationDate: timestampSchema,
  modifiedDate: timestampSchema,
  timeZone: textSchema,
  text: textSchema,
  richText: textSchema,
  starred: z.boolean().catch(false),
  tags: z.array(z.string()).nullish(),
  location: z
    .object({ placeName: textSchema, localityName: textSchema, country: textSchema })
    .nullable()
    .catch(null),
  weather: z
    .object({ conditionsDescription: textSchema, temperatureCelsius: z.coerce.number().nullish() })
    .nullable()
    .catch(null),
  photos: z.array(photoSchema).nullish(),
  videos: mediaSchema,
  audios: mediaSchema,
  pdfAttachments: mediaSchema,
});

const richTextSchema = z.object({ contents: z.array(z.object({ text: textSchema })) });
const journalSchema = z.object({ metadata: z.object({}), entries: z.array(z.unknown()) });

type Entry = z.output<typeof entrySchema>;

function readBody({ text, richText }: Entry): Block[] {
  if (text || !richText) return parseMarkdown(text ?? "");
  const [, document] = attempt(() => richTextSchema.parse(JSON.parse(richText)));
  return parsePlainText(document?.contents.map((run) => run.text).join("") ?? richText);
}

function listDetails({ tags, location, weather, starred }: Entry): string[] {
  const places = [location?.placeName, location?.localityName, location?.country];
  const celsius = weather?.temperatureCelsius;
  const temperature = typeof celsius === "number" ? `${Math.round(celsius)} °C` : null;
  return [
    formatDetail(t`Tags`, tags?.join(", ")),
    formatDetail(t`Location`, uniq(compact(places)).join(", ")),
    formatDetail(t`Weather`, compact([weather?.conditionsDescription, temperature]).join(", ")),
    starred ? t`Starred` : "",
  ];
}

function findPhoto(
  { md5, identifier, type }: z.output<typeof photoSchema>,
  context: ReaderContext,
) {
  const stem = `${getDirectoryPath(context.path)}photos/${md5 ?? identifier}`;
  return [type, "jpeg", "jpg", "png", "heic"]
    .map((extension) => context.filesByPath.get(`${stem}.${extension}`))
    .find(isUsableImage);
}

function readEntry(value: unknown, entryNumber: number, context: ReaderContext): ReadItem {
  const entry = entrySchema.safeParse(value).data;
  if (!entry || entry.creationDate === null) {
    const fileName = getFileName(context.path);
    const reason = entry ? "undatedItem" : "unreadableItem";
    return createSkippedItem(t`${fileName}, entry ${entryNumber}`, reason);
  }

  const timeZone = entry.timeZone && isKnownTimeZone(entry.timeZone) ? entry.timeZone : null;
  const { date } = toWallClock(entry.creationDate, timeZone ?? context.timeContext.timeZone);
  const photos = sortBy(entry.photos ?? [], ["orderInEntry"]);
  const images = compact(photos.map((photo) => findPhoto(photo, context)));
  const hasDanglingMarker = [...(entry.text ?? "").matchAll(PHOTO_MARKER)].some(
    ([, identifier]) => !photos.some((photo) => photo.identifier === identifier),
  );
  const mediaCount = compact([entry.videos, entry.audios, entry.pdfAttachments]).flat().length;
  return {
    type: "diary",
    id: context.createItemId("day-one", entry.uuid ?? entry.creationDate),
    title: date,
    date,
    mood: null,
    customMood: null,
    body: appendDetails(readBody(entry), [
      ...listDetails(entry),
      mediaCount > 0 ? t`Attachments left in Day One: ${mediaCount}` : "",
    ]),
    images,
    createdAt: entry.creationDate,
    updatedAt: entry.modifiedDate,
    warnings: listWarnings({
      missingImage: images.length < photos.length || hasDanglingMarker,
      unsupportedMedia: mediaCount > 0,
      unknownTimeZone: timeZone === null,
    }),
  };
}

/** Resolves to null if `json` is not a Day One journal. */
export async function readDayOne(
  json: unknown,
  context: ReaderContext,
): Promise<ReadItem[] | null> {
  const journal = journalSchema.safeParse(json).data;
  if (!journal) return null;
  return context.mapRecords([...journal.entries.entries()], ([index, entry]) =>
    readEntry(entry, index + 1, context),
  );
}
