import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { FilePicker } from "@/services/services";

import { prepareCacheFile } from "./cache-directory";

const PICKED_FILE_NAME = "picked-file";

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile() {
      // No type filter: mail and messaging apps often save JSON as application/octet-stream.
      // The library also reports a picker error as a cancellation.
      const { result: file } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
      if (file === null) return null;

      // iOS returns a copy in the temporary directory, which `purgeCache` would miss.
      // Android returns the user's original, which must not be moved.
      if (Platform.OS === "ios") await file.move(prepareCacheFile(PICKED_FILE_NAME), { overwrite: true });

      return { sizeInBytes: file.size, readText: () => file.text() };
    },
  };
}
