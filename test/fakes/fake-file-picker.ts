import type { FilePicker } from "@/services/services";

export interface FakeFilePicker extends FilePicker {
  /** The file that the user picks, or `null` to cancel. `sizeInBytes` defaults to the UTF-8 size of `text`. */
  file: { text: string; sizeInBytes?: number } | null;
  readCount: number;
  shouldFailPick: boolean;
  shouldFailRead: boolean;
}

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    async pickFile() {
      if (filePicker.shouldFailPick) throw new Error("Simulated pickFile failure.");
      if (filePicker.file === null) return null;
      const { text, sizeInBytes = Buffer.byteLength(text) } = filePicker.file;
      return {
        sizeInBytes,
        async readText() {
          filePicker.readCount += 1;
          if (filePicker.shouldFailRead) throw new Error("Simulated readText failure.");
          return text;
        },
      };
    },

    file: null,
    readCount: 0,
    shouldFailPick: false,
    shouldFailRead: false,
  };
  return filePicker;
}
