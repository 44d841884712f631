import type { Documents } from "@/ports/files";
import { getDocumentAsync } from "expo-document-picker";

import { previewFileStore, toReadableFile } from "./file-store";

/** Uploads and downloads stand in for the document picker and the share sheet. */
export const previewDocuments: Documents = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return null;
    return { ...toReadableFile(asset.file), release: async () => URL.revokeObjectURL(asset.uri) };
  },

  async shareFile(storedFile) {
    const href = await previewFileStore.getUri(storedFile);
    if (href === null) throw new Error(`File "${storedFile.name}" does not exist.`);
    Object.assign(document.createElement("a"), { href, download: storedFile.name }).click();
  },
};
