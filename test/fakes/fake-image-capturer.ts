import type { ImageCapturer } from "@/services/services";

export interface FakeImageCapturer extends ImageCapturer {
  captures: { uri: string; isReleased: boolean }[];
  shouldFailCapture: boolean;
}

export function createFakeImageCapturer(): FakeImageCapturer {
  const imageCapturer: FakeImageCapturer = {
    async capturePng() {
      if (imageCapturer.shouldFailCapture) throw new Error("Simulated capturePng failure.");
      const capture = { uri: `file:///capture-${imageCapturer.captures.length + 1}.png`, isReleased: false };
      imageCapturer.captures.push(capture);
      return {
        uri: capture.uri,
        release() {
          capture.isReleased = true;
        },
      };
    },

    captures: [],
    shouldFailCapture: false,
  };
  return imageCapturer;
}
