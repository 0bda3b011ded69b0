import { LANGUAGES } from "@/domain/language";
import { DECKS } from "@/domain/steps";

import { showWholeDeck, TALL_VIEWPORT_HEIGHT } from "../support/decks";
import { LOCALES } from "../support/devices";
import { expect, test } from "../support/fixtures";
import { findLayoutProblems } from "../support/layout-audit";

for (const language of LANGUAGES) {
  for (const width of [320, 390]) {
    test.describe(`${language} at ${width} px`, () => {
      test.use({ locale: LOCALES[language], viewport: { width, height: TALL_VIEWPORT_HEIGHT } });

      test("the label and the description of every card fit its tile", async ({ app, page }) => {
        await app.launch({ sample: "empty", path: "/cards" });
        for (const deck of DECKS) {
          await showWholeDeck(app, deck);
          expect.soft(await findLayoutProblems(page), deck).toEqual([]);
        }
      });
    });
  }
}
