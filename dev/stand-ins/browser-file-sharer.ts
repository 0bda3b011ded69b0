import type { FileSharer } from "@/services/services";

/** Downloads each shared file. */
export function createBrowserFileSharer(): FileSharer {
  const objectUrls: string[] = [];
  return {
    async shareJson(fileName, content) {
      const objectUrl = URL.createObjectURL(new Blob([content], { type: "application/json" }));
      objectUrls.push(objectUrl);
      downloadFile(fileName, objectUrl);
    },
    sharePng: async (fileName, imageUri) => downloadFile(fileName, imageUri),
    purgeCache: async () => objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl)),
  };
}

function downloadFile(fileName: string, url: string): void {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = url;
  link.click();
}
