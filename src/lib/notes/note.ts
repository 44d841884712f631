import * as z from "zod";

import { NOTE_COLOURS } from "@/theme/palette";

import {
  bodyHtmlSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_TITLE_LENGTH,
} from "../validation/fields";

export const noteDraftSchema = z.object({
  id: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  bodyHtml: bodyHtmlSchema,
  colour: z.enum(NOTE_COLOURS),
  categoryId: idSchema.nullable().default(null),
  pinned: z.boolean(),
});

export const noteSchema = noteDraftSchema.extend({
  imageIds: z.array(idSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
});

export type Note = z.output<typeof noteSchema>;
export type NoteDraft = z.output<typeof noteDraftSchema>;

/** What a card shows. */
export type NotePreview = Pick<Note, "id" | "title" | "colour" | "pinned"> & {
  previewMarkdown: string;
  /** The timestamp that the grid is sorted by. */
  sortedAt: number;
  categoryName: string | null;
  coverFileName: string | null;
};
