import * as z from "zod";

import { bodyHtmlSchema, calendarDateSchema, idSchema, instantSchema } from "../validation/fields";

export const MOODS = [1, 2, 3, 4, 5] as const;

export const diaryEntryDraftSchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  bodyHtml: bodyHtmlSchema,
  mood: z.literal(MOODS).nullable().default(null),
});

export const diaryEntrySchema = diaryEntryDraftSchema.extend({
  imageIds: z.array(idSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
});

export type Mood = (typeof MOODS)[number];
export type DiaryEntry = z.output<typeof diaryEntrySchema>;
export type DiaryEntryDraft = z.output<typeof diaryEntryDraftSchema>;

/** What a list row shows. */
export type EntryPreview = Pick<DiaryEntry, "id" | "date" | "mood"> & {
  previewMarkdown: string;
  coverFileName: string | null;
};

export type DiaryDay = { date: string; entryCount: number; meanMood: number | null };
