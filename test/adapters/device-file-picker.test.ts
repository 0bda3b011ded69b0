import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { createDeviceFilePicker } from "@/services/device/device-file-picker";
import { createDeviceFileSharer } from "@/services/device/device-file-sharer";

// jest-expo backs expo-file-system with an in-memory file system.
const SOURCE_URI = new File(Paths.document, "export.json").uri;

// The spy has the type of the last, deprecated overload, so it is widened to accept the current result type.
const pickFileAsync: jest.SpyInstance = jest.spyOn(File, "pickFileAsync");

beforeEach(() => {
  const file = new File(SOURCE_URI);
  file.write("{}");
  pickFileAsync.mockReset().mockResolvedValue({ canceled: false, result: file });
});

test("pickFile accepts every MIME type", async () => {
  await createDeviceFilePicker().pickFile();

  expect(pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ["*/*"] });
});

test("pickFile resolves to the size and the text of the file", async () => {
  const pickedFile = await createDeviceFilePicker().pickFile();

  expect(pickedFile?.sizeInBytes).toBe(2);
  expect(await pickedFile?.readText()).toBe("{}");
});

test("pickFile resolves to null if the user cancels", async () => {
  pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await createDeviceFilePicker().pickFile()).toBeNull();
});

if (Platform.OS === "ios") {
  test("purgeCache deletes the picker's temporary copy", async () => {
    await createDeviceFilePicker().pickFile();

    await createDeviceFileSharer().purgeCache();

    expect(new File(SOURCE_URI).exists).toBe(false);
    expect(Paths.cache.list()).toEqual([]);
  });
} else {
  test("purgeCache keeps the user's original file", async () => {
    await createDeviceFilePicker().pickFile();

    await createDeviceFileSharer().purgeCache();

    expect(new File(SOURCE_URI).exists).toBe(true);
  });
}
