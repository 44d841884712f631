import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { Photos } from "@/ports/photos";

const JPEG_QUALITY = 0.85;

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && "code" in error && String(error.code).includes("PERMISSION");
}

export const devicePhotos: Photos = {
  async pickPhotos() {
    try {
      // The system picker runs outside the app, so no permission is requested first.
      const result = await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        orderedSelection: true,
      });
      return result.canceled
        ? { status: "cancelled" }
        : { status: "picked", uris: result.assets.map((asset) => asset.uri) };
    } catch (error) {
      if (isPermissionError(error)) return { status: "denied" };
      throw error;
    }
  },

  async encodeJpeg(uri, maxEdge) {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects: { release(): void }[] = [context];
    try {
      // The decoded size is upright. The picker's size can ignore the EXIF rotation.
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxEdge) {
        image = await context
          .resize(image.width > image.height ? { width: maxEdge } : { height: maxEdge })
          .renderAsync();
        nativeObjects.push(image);
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // A decoded photo takes tens of megabytes, too much to leave to garbage collection.
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
