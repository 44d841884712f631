import { eq, type SQLWrapper, sql } from "drizzle-orm";

import type { StoredImage } from "@/lib/images/image";

import { pickColumns } from "../columns";
import { images } from "../schema/images";
import type { Reader } from "../transaction";

type OwnerColumn = typeof images.noteId | typeof images.entryId;

export function selectOwnedImages(
  reader: Reader,
  ownerColumn: OwnerColumn,
  ownerId: string,
): Promise<StoredImage[]> {
  return reader
    .select(pickColumns(images, ["id", "fileName", "width", "height", "createdAt"]))
    .from(images)
    .where(eq(ownerColumn, ownerId))
    .orderBy(images.sortOrder);
}

/** A subquery for the file name of the owner's first image. */
export function selectCoverFileName(ownerColumn: OwnerColumn, ownerId: SQLWrapper) {
  return sql<string | null>`(
    select ${images.fileName} from ${images} where ${eq(ownerColumn, ownerId)}
    order by ${images.sortOrder} limit 1
  )`;
}
