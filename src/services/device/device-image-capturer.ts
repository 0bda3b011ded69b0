import { captureRef, releaseCapture } from "react-native-view-shot";

import type { ImageCapturer } from "@/services/services";

export function createDeviceImageCapturer(): ImageCapturer {
  return {
    async capturePng(view) {
      // Without `useRenderInContext`, iOS can return a blank image for a tall view and report success.
      const location = await captureRef(view, { format: "png", result: "tmpfile", useRenderInContext: true });
      return {
        // iOS returns a path and Android a URI. `releaseCapture` needs the unchanged value.
        uri: location.startsWith("file://") ? location : `file://${location}`,
        release: () => releaseCapture(location),
      };
    },
  };
}
