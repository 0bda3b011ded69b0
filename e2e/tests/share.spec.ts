import { SAMPLE_IDS } from "../screen-states/screen-state";
import { expect, test } from "../support/fixtures";
import { summarizePng } from "../support/png";

const MIN_WIDTH_PX = 1080;
/** iOS can return a blank image above this size. */
const MAX_SIZE_PX = 8000;
const BOARDS = [
  { name: "a saved individual board", sample: "history-1", path: `/board/${SAMPLE_IDS.individual}` },
  { name: "the largest unsaved board", sample: "full-board", path: "/session" },
];

// The app scales the image by the pixel ratio, which must equal that of the capturer's stand-in.
test.use({ deviceScaleFactor: 3 });

for (const { name, sample, path } of BOARDS) {
  test(`${name} is shared as a PNG of a usable size with content from top to bottom`, async ({
    app,
    page,
  }) => {
    await app.launch({ sample, path });
    await app.tapButton("share.title");
    await expect(app.getControl("img", "share.preview")).toBeVisible();
    await app.waitUntilIdle();
    const file = await app.downloadFile(app.getButton("share.action"));
    const { width, height, blankBandCount } = await summarizePng(page, file.content);
    expect(file.name).toMatch(/^sentiero-\d{4}-\d{2}-\d{2}\.png$/);
    expect(width).toBeGreaterThanOrEqual(MIN_WIDTH_PX);
    expect(height).toBeGreaterThan(width);
    expect(height).toBeLessThanOrEqual(MAX_SIZE_PX);
    expect(blankBandCount).toBe(0);
  });
}
