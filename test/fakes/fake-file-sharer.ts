import type { FileSharer } from "@/services/services";

export interface SharedFile {
  type: "json" | "png";
  fileName: string;
  /** The text of a JSON file, or the `imageUri` of a PNG. */
  content: string;
}

export interface FakeFileSharer extends FileSharer {
  /** Every file that reached the share sheet, in order. */
  sharedFiles: SharedFile[];
  /** Content by file name. As on a device, a file stays here until `purgeCache`, even if sharing failed. */
  cachedFiles: Map<string, string>;
  shouldFailShare: boolean;
  shouldFailPurge: boolean;
}

export function createFakeFileSharer(): FakeFileSharer {
  async function shareFile(file: SharedFile): Promise<void> {
    fileSharer.cachedFiles.set(file.fileName, file.content);
    if (fileSharer.shouldFailShare)
      throw new Error(`Simulated share failure for fileName "${file.fileName}".`);
    fileSharer.sharedFiles.push(file);
  }

  const fileSharer: FakeFileSharer = {
    shareJson: (fileName, content) => shareFile({ type: "json", fileName, content }),
    sharePng: (fileName, imageUri) => shareFile({ type: "png", fileName, content: imageUri }),
    async purgeCache() {
      if (fileSharer.shouldFailPurge) throw new Error("Simulated purgeCache failure.");
      fileSharer.cachedFiles.clear();
    },

    sharedFiles: [],
    cachedFiles: new Map(),
    shouldFailShare: false,
    shouldFailPurge: false,
  };
  return fileSharer;
}
