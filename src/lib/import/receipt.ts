import * as z from "zod";

import { ITEM_TYPES } from "../items/item";
import { instantSchema } from "../validation/fields";

/** What the last import added. It holds ids and hashes, and none of the items' text. */
export const importReceiptSchema = z.object({
  sourceName: z.string(),
  importedAt: instantSchema,
  /** `revision` changes when the item is edited. */
  items: z.array(z.object({ type: z.enum(ITEM_TYPES), id: z.string(), revision: z.string() })),
  /** An item is kept or removed together with its owner. */
  ownerIdByItemId: z.record(z.string(), z.string()),
  tagIds: z.array(z.string()),
});

export type ImportReceipt = z.output<typeof importReceiptSchema>;
export type ItemRevision = ImportReceipt["items"][number];
