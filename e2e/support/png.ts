import type { Page } from "@playwright/test";

const BAND_COUNT = 10;

interface PngSummary {
  width: number;
  height: number;
  /** How many of ten horizontal bands lack either bright or dark pixels, and therefore show no text. */
  blankBandCount: number;
}

/** Decodes `png` in the browser of `page`. Rejects if it is not a valid PNG. */
export function summarizePng(page: Page, png: Buffer): Promise<PngSummary> {
  return page.evaluate(
    async ({ base64, bandCount }) => {
      const BRIGHTNESS_THRESHOLD = 128;
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
      if (context === null) throw new Error("OffscreenCanvas has no 2d context.");
      context.drawImage(image, 0, 0);
      const bandHeight = Math.floor(height / bandCount);
      let blankBandCount = 0;
      for (let bandIndex = 0; bandIndex < bandCount; bandIndex++) {
        const { data } = context.getImageData(0, bandIndex * bandHeight, width, bandHeight);
        const isRedChannel = (index: number): boolean => index % 4 === 0;
        const hasBrightPixel = data.some(
          (value, index) => isRedChannel(index) && value > BRIGHTNESS_THRESHOLD,
        );
        const hasDarkPixel = data.some((value, index) => isRedChannel(index) && value < BRIGHTNESS_THRESHOLD);
        if (!hasBrightPixel || !hasDarkPixel) blankBandCount++;
      }
      return { width, height, blankBandCount };
    },
    { base64: png.toString("base64"), bandCount: BAND_COUNT },
  );
}
