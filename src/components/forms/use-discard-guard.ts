import { useScreenExit } from "@/hooks/use-screen-exit";

import { useDiscardDialog } from "../overlays/use-discard-dialog";

/** Asks before a changed form closes. Returns a function that leaves without asking. */
export function useDiscardGuard(isDirty: boolean) {
  return useScreenExit(isDirty, useDiscardDialog());
}
