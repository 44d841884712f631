import { useEffect, useState } from "react";

import { type CommandEndpoint, useCommand } from "@/hooks/use-command";
import { usePorts } from "@/hooks/use-services";
import { type Autosaver, createAutosaver } from "@/lib/async/autosaver";

// While saves fail, a draft outlives its editor, and the next editor of the record continues it.
const unsavedById = new Map<string, unknown>();

function findOrCreateAutosaver<Draft extends { id: string }>(
  initialDraft: Draft,
  save: (draft: Draft) => Promise<boolean>,
): Autosaver<Draft> {
  const { id } = initialDraft;
  if (unsavedById.has(id)) return unsavedById.get(id) as Autosaver<Draft>;

  const autosaver = createAutosaver(initialDraft, save);
  autosaver.subscribe(() =>
    autosaver.hasUnsavedChanges() ? unsavedById.set(id, autosaver) : unsavedById.delete(id),
  );
  return autosaver;
}

export function useAutosaver<Draft extends { id: string }>(
  initialDraft: Draft,
  saveCommand: CommandEndpoint<Draft, void>,
) {
  const { lifecycle } = usePorts();
  const saveDraft = useCommand(saveCommand);
  const [autosaver] = useState(() =>
    findOrCreateAutosaver(initialDraft, async (draft) => (await saveDraft(draft)).ok),
  );

  // Timers stop in the background, where the system can end the app.
  useEffect(() => lifecycle.subscribe(() => autosaver.flushDraft()), [lifecycle, autosaver]);
  return autosaver;
}
