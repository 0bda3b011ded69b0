import { File } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";

import type { FileSharer } from "@/services/services";

import { deleteCacheDirectory, prepareCacheFile } from "./cache-directory";

const JSON_OPTIONS: SharingOptions = { mimeType: "application/json", UTI: "public.json" };
const PNG_OPTIONS: SharingOptions = { mimeType: "image/png", UTI: "public.png" };

export function createDeviceFileSharer(): FileSharer {
  let isSharing = false;

  /** Leaves the file in the cache: on Android `shareAsync` resolves before the receiver has read it. */
  async function shareFile(
    fileName: string,
    options: SharingOptions,
    writeFile: (file: File) => void | Promise<void>,
  ): Promise<void> {
    // A concurrent `shareAsync` throws on Android, so a call during an open share sheet is ignored.
    if (isSharing) return;
    isSharing = true;
    try {
      const file = prepareCacheFile(fileName);
      await writeFile(file);
      await shareAsync(file.uri, options);
    } finally {
      isSharing = false;
    }
  }

  return {
    shareJson: (fileName, content) => shareFile(fileName, JSON_OPTIONS, (file) => file.write(content)),
    sharePng: (fileName, imageUri) =>
      shareFile(fileName, PNG_OPTIONS, (file) => new File(imageUri).copy(file, { overwrite: true })),
    purgeCache: async () => deleteCacheDirectory(),
  };
}
