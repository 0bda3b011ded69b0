import { SELECTED_SCENE_GROUPS } from "../scenes";
import { openScene, type Scene } from "../scenes/scene";
import type { AppDriver } from "../support/app-driver";
import { LOCALES, VIEWPORTS } from "../support/devices";
import { test } from "../support/fixtures";

import { calculateSheetGrid, type Capture, writeContactSheet } from "./contact-sheet";
import { getOutputPath, SELECTED_LANGUAGES, SELECTED_VIEWPORT_NAMES } from "./filters";

const selectedScenes = SELECTED_SCENE_GROUPS.flatMap(({ scenes }) => scenes);
/** A run over some of the scenes keeps the sheets of the last complete run. */
const isFiltered = process.env.SCENES !== undefined;

for (const language of SELECTED_LANGUAGES) {
  for (const viewportName of SELECTED_VIEWPORT_NAMES) {
    const directoryName = `${viewportName}-${language}`;
    const { columnCount, rowCount } = calculateSheetGrid(VIEWPORTS[viewportName]);

    test.describe(directoryName, () => {
      test.use({ locale: LOCALES[language], viewport: VIEWPORTS[viewportName] });

      for (const [sheetIndex, scenes] of splitIntoSheets(selectedScenes, columnCount * rowCount).entries()) {
        const sheetNumber = String(sheetIndex + 1).padStart(2, "0");
        const sheetName = isFiltered ? `filtered-${sheetNumber}` : `${sheetNumber}-${scenes[0]?.name}`;

        test(sheetName, async ({ app, browser }) => {
          test.slow();
          const captures: Capture[] = [];
          for (const scene of scenes)
            captures.push(...(await test.step(scene.name, () => captureScene(app, scene, directoryName))));
          await writeContactSheet(browser, {
            title: directoryName,
            captures,
            columnCount,
            outputPath: getOutputPath(directoryName, sheetName),
          });
        });
      }
    });
  }
}

/** Also writes each capture at its original size, into the subdirectory `screens`. */
async function captureScene(app: AppDriver, scene: Scene, directoryName: string): Promise<Capture[]> {
  async function takeCapture(caption: string): Promise<Capture> {
    return {
      caption,
      png: await app.page.screenshot({ path: getOutputPath(`${directoryName}/screens`, caption) }),
    };
  }
  await openScene(app, scene);
  const firstCapture = await takeCapture(scene.name);
  if (!scene.isLong) return [firstCapture];
  await app.scrollToEnd();
  return [firstCapture, await takeCapture(`${scene.name}-end`)];
}

function splitIntoSheets(scenes: Scene[], cellCount: number): Scene[][] {
  const sheets: Scene[][] = [];
  let freeCellCount = 0;
  for (const scene of scenes) {
    const captureCount = scene.isLong ? 2 : 1;
    if (captureCount > freeCellCount) {
      sheets.push([]);
      freeCellCount = cellCount;
    }
    sheets.at(-1)?.push(scene);
    freeCellCount -= captureCount;
  }
  return sheets;
}
