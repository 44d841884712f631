import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Documents } from "@/ports/files";

import { getFile, toReadableFile } from "./file-store";

export const deviceDocuments: Documents = {
  async pickFile() {
    // Android providers disagree on MIME types, so any file can be picked and its content decides.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const copy = new File(asset.uri);
    return {
      ...toReadableFile(copy, asset.name),
      async release() {
        if (copy.exists) copy.delete();
      },
    };
  },

  shareFile: (storedFile, mimeType) => shareAsync(getFile(storedFile).uri, { mimeType }),
};
