import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from "expo-image-picker";

import type { PhotoPick, Photos } from "@/ports/photos";

const JPEG_QUALITY = 0.85;

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && "code" in error && String(error.code).includes("PERMISSION");
}

function toPhotoPick(assets: ImagePickerAsset[] | null): PhotoPick {
  return assets
    ? { status: "picked", uris: assets.map((asset) => asset.uri) }
    : { status: "cancelled" };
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
      return toPhotoPick(result.assets);
    } catch (error) {
      if (isPermissionError(error)) return { status: "denied" };
      throw error;
    }
  },

  async takeInterruptedPick() {
    const result = await getPendingResultAsync();
    return toPhotoPick(result && "assets" in result ? result.assets : null);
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
