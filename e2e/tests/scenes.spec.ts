import { type Language, LANGUAGES } from "@/domain/language";

import { SELECTED_SCENE_GROUPS } from "../scenes";
import { openScene, type Scene } from "../scenes/scene";
import { findAccessibilityProblems } from "../support/accessibility-audit";
import type { AppDriver } from "../support/app-driver";
import { LOCALES, type ViewportName, VIEWPORTS } from "../support/devices";
import { expect, test } from "../support/fixtures";
import { findLayoutProblems } from "../support/layout-audit";

/** Every language runs at 320 px. The other sizes are divided among them, the tightest going to the longest texts. */
const FURTHER_VIEWPORT_NAMES: Record<Language, ViewportName[]> = {
  en: ["390x844"],
  es: ["240x568", "820x1180"],
  it: ["240x568", "1180x820"],
};
/** Roles, names and colours are the same in every language. */
const AXE_LANGUAGE = "en";

const TIMEOUT_PER_SCENE_MS = 60_000;

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language] });

    // The scenes of a group share a page, so that the browser compiles the bundle once for all of them.
    for (const { groupName, scenes } of SELECTED_SCENE_GROUPS) {
      test(`the ${groupName} scenes have no layout or accessibility problem`, async ({ app }) => {
        test.setTimeout(scenes.length * TIMEOUT_PER_SCENE_MS);
        for (const scene of scenes) {
          const problems = await test.step(scene.name, () => findSceneProblems(app, scene));
          expect.soft(problems, scene.name).toEqual([]);
        }
      });
    }
  });
}

async function findSceneProblems(app: AppDriver, scene: Scene): Promise<string[]> {
  const { page, language } = app;
  await page.setViewportSize(VIEWPORTS["320x568"]);
  await openScene(app, scene);
  const problems = await findLayoutProblems(page);
  if (language === AXE_LANGUAGE) problems.push(...(await findAccessibilityProblems(page)));
  // Resizing costs a fraction of a launch.
  for (const viewportName of FURTHER_VIEWPORT_NAMES[language]) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await app.waitUntilIdle();
    problems.push(...(await findLayoutProblems(page)));
  }
  return problems;
}
