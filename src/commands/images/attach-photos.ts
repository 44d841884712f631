import { plural, t } from "@lingui/core/macro";
import { eq, sql } from "drizzle-orm";

import { readTextFile, writeTextFile } from "@/db/files";
import { getImageOwnerTable } from "@/db/item-tables";
import { images } from "@/db/schema/images";
import type { Transaction } from "@/db/transaction";
import type { Instant } from "@/lib/date/time-zone";
import type { ImageOwner, StoredImage } from "@/lib/images/image";
import { InputError } from "@/lib/validation/input-error";
import type { FileStore } from "@/ports/files";
import type { PhotoPick } from "@/ports/photos";

import type { CommandContext } from "../context";

import { storeImage } from "./store-image";

/** Exists while the picker is open, because Android can destroy the app's activity meanwhile. */
const PICK_OWNER_FILE = { directory: "state", name: "photo-pick-owner.json" } as const;

export async function readPickOwner(files: FileStore): Promise<ImageOwner | null> {
  return JSON.parse((await readTextFile(files, PICK_OWNER_FILE)) || "null");
}

function touchOwner(transaction: Transaction, { type, id }: ImageOwner, updatedAt: Instant) {
  const table = getImageOwnerTable(type);
  return transaction.update(table).set({ updatedAt }).where(eq(table.id, id));
}

async function addImages(context: CommandContext, owner: ImageOwner, uris: string[]) {
  const { database, ports } = context;
  const storedImages: StoredImage[] = [];
  for (const uri of uris) {
    const image = await storeImage(context, uri);
    if (image) storedImages.push(image);
    await ports.files.removeCacheCopy(uri);
  }

  const ownerKey = owner.type === "note" ? "noteId" : "entryId";
  const sortOrder = sql`(select coalesce(max(${images.sortOrder}) + 1, 0) from ${images} where ${images[ownerKey]} = ${owner.id})`;
  await database.write(async (transaction) => {
    for (const image of storedImages) {
      await transaction.insert(images).values({ ...image, [ownerKey]: owner.id, sortOrder });
    }
    await touchOwner(transaction, owner, ports.clock.now());
  });

  const failureCount = uris.length - storedImages.length;
  if (failureCount > 0) {
    throw new InputError({
      images: plural(failureCount, {
        one: "An image couldn't be read, so it wasn't added.",
        other: "# images couldn't be read, so they weren't added.",
      }),
    });
  }
}

async function finishPick(
  context: CommandContext,
  owner: ImageOwner,
  pendingPick: Promise<PhotoPick>,
) {
  try {
    const pick = await pendingPick;
    if (pick.status === "denied") {
      throw new InputError({
        images: t`Photo access is off. Allow it in system settings to add images.`,
      });
    }
    if (pick.status === "picked")
      await context.runFileJob(() => addImages(context, owner, pick.uris));
  } finally {
    await context.ports.files.remove(PICK_OWNER_FILE);
  }
}

/** Opens the picker and adds its photos to `owner`, which must be saved already. */
export async function attachPhotos(context: CommandContext, owner: ImageOwner) {
  await writeTextFile(context.ports.files, PICK_OWNER_FILE, JSON.stringify(owner));
  await finishPick(context, owner, context.ports.photos.pickPhotos());
}

/** Finishes a pick that was open when the app's activity was destroyed. */
export async function recoverPhotoPick(context: CommandContext) {
  const owner = await readPickOwner(context.ports.files);
  if (owner) await finishPick(context, owner, context.ports.photos.takeInterruptedPick());
}

/** The file is deleted later, once no snapshot names it either. */
export async function removeImage(
  { database, ports }: CommandContext,
  { owner, imageId }: { owner: ImageOwner; imageId: string },
) {
  await database.write(async (transaction) => {
    await transaction.delete(images).where(eq(images.id, imageId));
    await touchOwner(transaction, owner, ports.clock.now());
  });
}
