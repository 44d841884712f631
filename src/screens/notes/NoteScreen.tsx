import { t } from "@lingui/core/macro";
import { useId } from "react";

import { ItemFallback } from "@/components/layout/ItemFallback";
import { useFocusCount } from "@/hooks/use-focus-count";
import { useNewId } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import { useReadNoteDraftQuery } from "@/store/notes-api";

import { NoteEditor } from "./NoteEditor";

type NoteScreenProps = { id: string; isNew?: boolean };

function NoteLoader({ id, isNew = false }: NoteScreenProps) {
  const query = useReadNoteDraftQuery({ id, readKey: useId() });
  const { colour, categoryId } = useAppSelector((state) => state.view.notes);
  const note = query.currentData;
  if (note === undefined || (note === null && !isNew))
    return <ItemFallback query={query} title={t`Note`} />;

  // A new note takes the grid's filters, so that it appears in the grid.
  const emptyNote = {
    id,
    title: "",
    bodyHtml: "",
    colour: colour ?? "plain",
    categoryId,
    pinned: false,
  };
  return <NoteEditor initialDraft={note ?? emptyNote} isNew={isNew} />;
}

export function NoteScreen(props: NoteScreenProps) {
  return <NoteLoader {...props} key={`${props.id} ${useFocusCount()}`} />;
}

export function NewNoteScreen() {
  return <NoteScreen id={useNewId()} isNew />;
}
