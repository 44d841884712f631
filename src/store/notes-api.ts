import type { Page } from "@/db/page";
import { countNotes, selectNoteDraft, selectNoteImages, selectNotePage } from "@/db/queries/notes";
import type { NoteDraft, NotePreview } from "@/lib/notes/note";
import type { NoteFilters } from "@/lib/notes/note-view";

import { api, definePaging, defineQuery, type FreshReadInput } from "./api";

export const {
  useListNotesInfiniteQuery,
  useCountNotesQuery,
  useReadNoteDraftQuery,
  useListNoteImagesQuery,
  endpoints: noteEndpoints,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listNotes: build.infiniteQuery<Page<NotePreview>, NoteFilters, number>({
      infiniteQueryOptions: definePaging(0),
      ...defineQuery(["note", "category"], (reader, { queryArg, pageParam }) =>
        selectNotePage(reader, queryArg, pageParam),
      ),
    }),
    countNotes: build.query<number, void>(defineQuery(["note"], countNotes)),
    readNoteDraft: build.query({
      ...defineQuery([], (reader, { id, emptyDraft }: FreshReadInput<NoteDraft>) =>
        selectNoteDraft(reader, id, emptyDraft),
      ),
      keepUnusedDataFor: 0,
    }),
    listNoteImages: build.query(defineQuery(["image"], selectNoteImages)),
  }),
});
