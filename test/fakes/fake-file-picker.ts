import type { FilePicker } from "@/services/services";

export interface FakeFilePicker extends FilePicker {
  /** The file that the user picks, or `null` to cancel. `sizeInBytes` defaults to the UTF-8 size of `text`. */
  file: { text: string; sizeInBytes?: number } | null;
  shouldFailRead: boolean;
}

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    async pickFile() {
      if (filePicker.file === null) return null;
      const { text, sizeInBytes = Buffer.byteLength(text) } = filePicker.file;
      return {
        sizeInBytes,
        async readText() {
          if (filePicker.shouldFailRead) throw new Error("Simulated readText failure.");
          return text;
        },
      };
    },

    file: null,
    shouldFailRead: false,
  };
  return filePicker;
}
