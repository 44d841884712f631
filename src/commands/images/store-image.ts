import type { StoredImage } from "@/lib/images/image";

import type { CommandContext } from "../context";

const MAX_IMAGE_EDGE = 2048;

/**
 * Re-encodes the image at `sourceUri` into app storage, or resolves to null if it is unreadable.
 * Call it inside `runFileJob`, together with the write of the image's row.
 */
export async function storeImage(
  { ports: { photos, files, clock, createId }, errorLog }: CommandContext,
  sourceUri: string,
): Promise<StoredImage | null> {
  const encoded = await photos.encodeJpeg(sourceUri, MAX_IMAGE_EDGE).catch(errorLog.recordError);
  if (!encoded) return null;

  const id = createId();
  const fileName = `${id}.jpg`;
  await files.moveFromUri(encoded.uri, { directory: "images", name: fileName });
  return { id, fileName, width: encoded.width, height: encoded.height, createdAt: clock.now() };
}
