import type { Services } from "@/services/services";

import { createDeviceFilePicker } from "./device-file-picker";
import { createDeviceFileSharer } from "./device-file-sharer";
import { createDeviceImageCapturer } from "./device-image-capturer";
import { createDeviceLinkOpener } from "./device-link-opener";
import { createDeviceNotifier } from "./device-notifier";
import { createDeviceStorage } from "./device-storage";

export function createDeviceServices(): Services {
  return {
    storage: createDeviceStorage(),
    notifier: createDeviceNotifier(),
    fileSharer: createDeviceFileSharer(),
    filePicker: createDeviceFilePicker(),
    imageCapturer: createDeviceImageCapturer(),
    linkOpener: createDeviceLinkOpener(),
  };
}
