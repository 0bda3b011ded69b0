import { type Language, LANGUAGES } from "@/domain/language";

import { SELECTED_STATE_GROUPS } from "../screen-states";
import { openScreenState, type ScreenState } from "../screen-states/screen-state";
import { findAccessibilityProblems } from "../support/accessibility-audit";
import type { AppDriver } from "../support/app-driver";
import { LOCALES, type ViewportName, VIEWPORTS } from "../support/devices";
import { expect, test } from "../support/fixtures";
import { findLayoutProblems } from "../support/layout-audit";

/** Every language runs at 320 px. The other sizes are divided among them, the tightest going to the longest texts. */
const ADDITIONAL_VIEWPORT_NAMES: Record<Language, ViewportName[]> = {
  en: ["390x844"],
  es: ["240x568", "820x1180", "1024x768"],
  it: ["240x568", "1180x820"],
};
/** Roles, names and colours are the same in every language. */
const AXE_LANGUAGE = "en";

const TIMEOUT_PER_STATE_MS = 60_000;

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language] });

    // The states of a group share a page, so that the browser compiles the bundle once for all of them.
    for (const { groupName, states } of SELECTED_STATE_GROUPS) {
      test(`the ${groupName} states have no layout or accessibility problem`, async ({ app }) => {
        test.setTimeout(states.length * TIMEOUT_PER_STATE_MS);
        for (const state of states) {
          const problems = await test.step(state.name, () => findStateProblems(app, state));
          expect.soft(problems, state.name).toEqual([]);
        }
      });
    }
  });
}

async function findStateProblems(app: AppDriver, state: ScreenState): Promise<string[]> {
  const { page, language } = app;
  await page.setViewportSize(VIEWPORTS["320x568"]);
  await openScreenState(app, state);
  const problems = await findLayoutProblems(page);
  if (language === AXE_LANGUAGE) problems.push(...(await findAccessibilityProblems(page)));
  // Resizing costs a fraction of a launch.
  for (const viewportName of ADDITIONAL_VIEWPORT_NAMES[language]) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await app.waitUntilIdle();
    problems.push(...(await findLayoutProblems(page)));
  }
  return problems;
}
