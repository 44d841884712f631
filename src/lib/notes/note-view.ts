import type { Note } from "./note";

export type NoteView = {
  colour: Note["colour"] | null;
  categoryId: string | null;
  sortBy: "updatedAt" | "createdAt";
};
export type NoteFilters = NoteView & { searchQuery: string };

export const DEFAULT_NOTE_VIEW: NoteView = { colour: null, categoryId: null, sortBy: "updatedAt" };
