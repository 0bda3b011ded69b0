import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createDeviceFileSharer } from "@/services/device/device-file-sharer";

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function getCachedFile(fileName: string): File {
  return new File(Paths.cache, "transfers", fileName);
}

function createCapture(content: string): File {
  const file = new File(Paths.cache, "capture.png");
  file.write(content);
  return file;
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  Paths.cache.list().forEach((entry) => entry.delete());
});

test("shareJson passes the file URI with the JSON MIME type and UTI", async () => {
  await createDeviceFileSharer().shareJson("export.json", "{}");

  expect(shareAsync).toHaveBeenCalledWith(getCachedFile("export.json").uri, {
    mimeType: "application/json",
    UTI: "public.json",
  });
});

test("shareJson leaves the content in the cache for the receiver to read", async () => {
  await createDeviceFileSharer().shareJson("export.json", '{"title":"Città"}');

  expect(await getCachedFile("export.json").text()).toBe('{"title":"Città"}');
});

test("sharePng passes the URI of a copy with the PNG MIME type and UTI", async () => {
  await createDeviceFileSharer().sharePng("board.png", createCapture("pixels").uri);

  expect(shareAsync).toHaveBeenCalledWith(getCachedFile("board.png").uri, {
    mimeType: "image/png",
    UTI: "public.png",
  });
});

test("sharePng replaces an earlier file with the same name", async () => {
  const fileSharer = createDeviceFileSharer();

  await fileSharer.sharePng("board.png", createCapture("first").uri);
  await fileSharer.sharePng("board.png", createCapture("second").uri);

  expect(await getCachedFile("board.png").text()).toBe("second");
});

test("a call during another share is ignored", async () => {
  const fileSharer = createDeviceFileSharer();

  await Promise.all([fileSharer.shareJson("first.json", "{}"), fileSharer.shareJson("second.json", "{}")]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("a failed share rejects and does not block the next one", async () => {
  const fileSharer = createDeviceFileSharer();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Share failed."));

  await expect(fileSharer.shareJson("export.json", "{}")).rejects.toThrow("Share failed.");
  await fileSharer.shareJson("export.json", "{}");

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test("purgeCache deletes the files of an earlier launch", async () => {
  await createDeviceFileSharer().shareJson("export.json", "{}");

  await createDeviceFileSharer().purgeCache();

  expect(getCachedFile("export.json").exists).toBe(false);
});

test("purgeCache resolves if nothing was shared", async () => {
  await expect(createDeviceFileSharer().purgeCache()).resolves.toBeUndefined();
});
