import { isEqual, omitBy } from "es-toolkit";
import { useState } from "react";

import type { FieldErrors } from "@/lib/validation/input-error";

/** Form state as edits over `saved`, so that untouched fields follow changes made elsewhere. */
export function useDraft<Draft extends object>(saved: Draft) {
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [errors, setErrors] = useState<Partial<FieldErrors>>({});
  const draft: Draft = { ...saved, ...edits };

  function updateDraft(changes: Partial<Draft>) {
    setEdits((current) => ({ ...current, ...changes }));
    const changedFields = Object.keys(changes);
    setErrors((current) =>
      omitBy(current, (_message, path) =>
        changedFields.some((field) => String(path).startsWith(field)),
      ),
    );
  }

  return { draft, updateDraft, errors, setErrors, isDirty: !isEqual(draft, saved) };
}
