import { getCaptureScale, getImageLayout } from "@/features/share/image-size";

describe("the shared image", () => {
  test.each([2, 3, 3.5, 4])("stays under 8,000 px at a pixel ratio of %d", (pixelRatio) => {
    const { width } = getImageLayout(8, 0);
    const heightsInPixels = [900, 2700, 6000, 30_000].map(
      (height) => height * pixelRatio * getCaptureScale(width, height, pixelRatio),
    );
    expect(Math.max(...heightsInPixels)).toBeLessThan(8000);
  });

  test("a typical individual board is captured at full size", () => {
    expect(getCaptureScale(getImageLayout(1, 0).width, 1200, 3)).toBe(1);
  });

  test("participants fill rows of at most four evenly", () => {
    const rowLengths = [1, 2, 3, 4, 5, 6, 7, 8].map((count) => getImageLayout(count, 0).participantsPerRow);
    expect(rowLengths).toEqual([1, 2, 3, 4, 3, 3, 4, 4]);
  });

  test("long notes widen it", () => {
    expect(getImageLayout(1, 8000).width).toBeGreaterThan(getImageLayout(1, 0).width);
  });
});
