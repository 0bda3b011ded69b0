import { LANGUAGES } from "@/domain/language";
import { STEPS } from "@/domain/steps";

import { LOCALES, VIEWPORTS } from "../support/devices";
import { expect, test } from "../support/fixtures";
import { findLayoutProblems } from "../support/layout-audit";
import { expectSevenPhases } from "../support/session-flow";

const VIEWPORT_NAMES = ["320x568", "390x844", "820x1180", "1180x820"] as const;
/** Five cards with a note for each of eight participants. */
const EXPECTED_NOTE_COUNT = 40;

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language] });

    for (const viewportName of VIEWPORT_NAMES) {
      test(`no phase of the eight-person board is clipped at ${viewportName}`, async ({ app, page }) => {
        await page.setViewportSize(VIEWPORTS[viewportName]);
        await app.launch({ sample: "full-board", path: "/session" });
        await expect(page.getByTestId("phase-6").getByText(/.{270}/)).toHaveCount(EXPECTED_NOTE_COUNT);
        await expectSevenPhases(app);
        await app.waitUntilIdle();

        for (const step of STEPS) {
          const phase = page.getByTestId(`phase-${step}`);
          const overflow = await phase.evaluate((element) => {
            const { left, right } = element.getBoundingClientRect();
            return {
              isOutsideViewport: left < 0 || right > innerWidth,
              isContentTaller: element.scrollHeight > element.clientHeight + 1,
            };
          });
          expect(overflow, `phase ${step}`).toEqual({ isOutsideViewport: false, isContentTaller: false });
          await phase.getByRole("heading").evaluate((heading) => heading.scrollIntoView({ block: "center" }));
          await expect(phase.getByRole("heading")).toBeInViewport({ ratio: 0.99 });
        }
        expect(await findLayoutProblems(page)).toEqual([]);
      });
    }
  });
}
