import { packRows } from "@/components/screen/pack-rows";

import { SELECTED_STATE_GROUPS } from "../screen-states";
import { openScreenState, type ScreenState } from "../screen-states/screen-state";
import type { AppDriver } from "../support/app-driver";
import { LOCALES, VIEWPORTS } from "../support/devices";
import { test } from "../support/fixtures";

import { calculateSheetGrid, type Capture, writeContactSheet } from "./contact-sheet";
import { getOutputPath, SELECTED_LANGUAGES, SELECTED_VIEWPORT_NAMES } from "./filters";

const selectedStates = SELECTED_STATE_GROUPS.flatMap(({ states }) => states);
/** A run over some of the states keeps the sheets of the last complete run. */
const isFiltered = process.env.STATES !== undefined;

for (const language of SELECTED_LANGUAGES) {
  for (const viewportName of SELECTED_VIEWPORT_NAMES) {
    const directoryName = `${viewportName}-${language}`;
    const { columnCount, rowCount } = calculateSheetGrid(VIEWPORTS[viewportName]);

    test.describe(directoryName, () => {
      test.use({ locale: LOCALES[language], viewport: VIEWPORTS[viewportName] });

      for (const [sheetIndex, states] of packRows(
        selectedStates,
        columnCount * rowCount,
        countCaptures,
      ).entries()) {
        const sheetNumber = String(sheetIndex + 1).padStart(2, "0");
        const sheetName = isFiltered ? `filtered-${sheetNumber}` : `${sheetNumber}-${states[0]?.name}`;

        test(sheetName, async ({ app, browser }) => {
          test.slow();
          const captures: Capture[] = [];
          for (const state of states)
            captures.push(...(await test.step(state.name, () => captureState(app, state, directoryName))));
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
async function captureState(app: AppDriver, state: ScreenState, directoryName: string): Promise<Capture[]> {
  async function takeCapture(caption: string): Promise<Capture> {
    return {
      caption,
      png: await app.page.screenshot({ path: getOutputPath(`${directoryName}/screens`, caption) }),
    };
  }
  await openScreenState(app, state);
  const firstCapture = await takeCapture(state.name);
  if (!state.hasEndScreenshot) return [firstCapture];
  await app.scrollToEnd();
  return [firstCapture, await takeCapture(`${state.name}-end`)];
}

function countCaptures({ hasEndScreenshot }: ScreenState): number {
  return hasEndScreenshot ? 2 : 1;
}
