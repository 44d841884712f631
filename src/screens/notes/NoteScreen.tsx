import { t } from "@lingui/core/macro";
import { useId, useState } from "react";

import { ItemFallback } from "@/components/layout/ItemFallback";
import { useFocusCount } from "@/hooks/use-focus-count";
import { useNewId } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import type { NoteDraft } from "@/lib/notes/note";
import { useReadNoteDraftQuery } from "@/store/notes-api";

import { NoteEditor } from "./NoteEditor";

type NoteScreenProps = { id: string; isNew?: boolean };

function NoteLoader({ id, isNew = false }: NoteScreenProps) {
  const { colour, categoryId } = useAppSelector((state) => state.view.notes);
  // A new note takes the grid's filters, so that it appears in the grid.
  const [emptyNote] = useState<NoteDraft>({
    id,
    title: "",
    bodyHtml: "",
    colour: colour ?? "plain",
    categoryId,
    pinned: false,
  });
  const query = useReadNoteDraftQuery({
    id,
    emptyDraft: isNew ? emptyNote : null,
    readKey: useId(),
  });
  if (!query.currentData) return <ItemFallback query={query} title={t`Note`} />;
  return <NoteEditor initialDraft={query.currentData} isNew={isNew} />;
}

export function NoteScreen(props: NoteScreenProps) {
  return <NoteLoader {...props} key={`${props.id} ${useFocusCount()}`} />;
}

export function NewNoteScreen() {
  return <NoteScreen id={useNewId()} isNew />;
}
