import type { FilePicker } from "@/services/services";

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile() {
      const file = await openFileChooser();
      return file ? { sizeInBytes: file.size, readText: () => file.text() } : null;
    },
  };
}

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}
