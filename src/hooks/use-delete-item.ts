import { t } from "@lingui/core/macro";

import type { ItemRef } from "@/lib/items/item";
import { truncateText } from "@/lib/text/truncate";
import { trashCommands } from "@/store/trash-api";

import { useCommand } from "./use-command";
import { useToast } from "./use-toast";

export function useDeletionToast() {
  const showToast = useToast();
  return (item: { id: string; title: string }, undo: () => void) => {
    const title = truncateText(item.title, 40);
    showToast({
      key: item.id,
      message: t`Deleted “${title}”`,
      action: { label: t`Undo`, onPress: undo },
    });
  };
}

/** Returns a function that deletes an item, offers Undo, and resolves to whether it succeeded. */
export function useDeleteItem() {
  const deleteItem = useCommand(trashCommands.deleteItem);
  const restoreItem = useCommand(trashCommands.restoreItem);
  const showDeletionToast = useDeletionToast();

  return async (item: ItemRef, title: string) => {
    const { ok } = await deleteItem(item);
    if (ok) showDeletionToast({ id: item.id, title }, () => restoreItem(item));
    return ok;
  };
}
