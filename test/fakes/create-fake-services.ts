import type { Services } from "@/services/services";

import { createFakeFilePicker, type FakeFilePicker } from "./fake-file-picker";
import { createFakeFileSharer, type FakeFileSharer } from "./fake-file-sharer";
import { createFakeImageCapturer, type FakeImageCapturer } from "./fake-image-capturer";
import { createFakeLinkOpener, type FakeLinkOpener } from "./fake-link-opener";
import { createFakeNotifier, type FakeNotifier } from "./fake-notifier";
import { createFakeStorage, type FakeStorage } from "./fake-storage";

export interface FakeServices extends Services {
  storage: FakeStorage;
  notifier: FakeNotifier;
  fileSharer: FakeFileSharer;
  filePicker: FakeFilePicker;
  imageCapturer: FakeImageCapturer;
  linkOpener: FakeLinkOpener;
}

export function createFakeServices(storageEntries: Iterable<[string, string]> = []): FakeServices {
  return {
    storage: createFakeStorage(storageEntries),
    notifier: createFakeNotifier(),
    fileSharer: createFakeFileSharer(),
    filePicker: createFakeFilePicker(),
    imageCapturer: createFakeImageCapturer(),
    linkOpener: createFakeLinkOpener(),
  };
}
