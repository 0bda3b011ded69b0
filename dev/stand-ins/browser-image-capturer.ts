import type { ImageCapturer } from "@/services/services";
import { toBlob } from "html-to-image";

/** The pixel ratio of current phones, so that the PNG has the dimensions that a device produces. */
const PIXEL_RATIO = 3;

export function createBrowserImageCapturer(): ImageCapturer {
  return {
    async capturePng(view) {
      if (!(view instanceof HTMLElement)) throw new TypeError("view must be a mounted DOM element.");
      const blob = await toBlob(view, { pixelRatio: PIXEL_RATIO });
      if (blob === null) throw new Error("The browser could not encode view as a PNG.");
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}
