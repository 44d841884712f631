import { t } from "@lingui/core/macro";

import type { ItemRef } from "@/lib/items/item";
import { truncateText } from "@/lib/text/truncate";
import { trashCommands } from "@/store/trash-api";

import { useCommand } from "./use-command";
import { useToast } from "./use-toast";

/** Returns a function that deletes an item, offers Undo, and resolves to whether it succeeded. */
export function useDeleteItem() {
  const deleteItem = useCommand(trashCommands.deleteItem);
  const restoreItem = useCommand(trashCommands.restoreItem);
  const showToast = useToast();

  return async (item: ItemRef, itemTitle: string) => {
    const { ok } = await deleteItem(item);
    if (ok) {
      const title = truncateText(itemTitle, 40);
      showToast({
        key: item.id,
        message: t`Deleted “${title}”`,
        action: { label: t`Undo`, onPress: () => restoreItem(item) },
      });
    }
    return ok;
  };
}
