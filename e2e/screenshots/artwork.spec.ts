import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { DECKS } from "@/domain/steps";

import { isStateSelected } from "../screen-states";
import { SAMPLE_IDS } from "../screen-states/screen-state";
import { showWholeDeck, TALL_VIEWPORT_HEIGHT } from "../support/decks";
import { LOCALES } from "../support/devices";
import { test } from "../support/fixtures";

import { getOutputPath, SELECTED_LANGUAGES } from "./filters";

/** The grid has its maximum column count at this width. */
const DECK_SHEET_WIDTH = 1240;
const DECK_SHEET_BOTTOM_MARGIN = 20;
const SHARED_IMAGES = [
  { name: "shared-image-individual", sample: "individual-board" },
  { name: "shared-image-collective", sample: "collective-board" },
  { name: "shared-image-max", sample: "full-board" },
];

for (const language of SELECTED_LANGUAGES) {
  test.describe(`decks-${language}`, () => {
    test.use({
      locale: LOCALES[language],
      viewport: { width: DECK_SHEET_WIDTH, height: TALL_VIEWPORT_HEIGHT },
    });

    for (const deck of DECKS.filter((name) => isStateSelected(`deck-${name}`))) {
      test(`deck-${deck}`, async ({ app, page }) => {
        await app.launch({ sample: "empty", path: "/cards" });
        await showWholeDeck(app, deck);
        const gridBottom = await app
          .getCards("button")
          .evaluateAll((tiles) => Math.max(...tiles.map((tile) => tile.getBoundingClientRect().bottom)));
        await page.screenshot({
          path: getOutputPath(`decks-${language}`, deck),
          clip: { x: 0, y: 0, width: DECK_SHEET_WIDTH, height: gridBottom + DECK_SHEET_BOTTOM_MARGIN },
        });
      });
    }
  });

  test.describe(`shared-images-${language}`, () => {
    // The app scales the image by the pixel ratio, which must equal that of the capturer's stand-in.
    test.use({ locale: LOCALES[language], deviceScaleFactor: 3 });

    for (const { name, sample } of SHARED_IMAGES.filter((image) => isStateSelected(image.name))) {
      test(name, async ({ app }) => {
        await app.launch({ sample, path: `/share/${SAMPLE_IDS.draft}` });
        await app.waitUntilIdle();
        const { content } = await app.downloadFile(app.getButton("share.action"));
        const outputPath = getOutputPath(`shared-images-${language}`, name);
        await mkdir(path.dirname(outputPath), { recursive: true });
        await writeFile(outputPath, content);
      });
    }
  });
}
