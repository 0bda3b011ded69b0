import { KEYBOARD_STATES } from "../screen-states/keyboard-states";
import { openScreenState } from "../screen-states/screen-state";
import { VIEWPORTS } from "../support/devices";
import { expect, test } from "../support/fixtures";

for (const viewportName of ["320x568", "240x568"] as const) {
  test.describe(viewportName, () => {
    test.use({ viewport: VIEWPORTS[viewportName] });

    for (const state of KEYBOARD_STATES) {
      test(`${state.name}: the focused input and the main button are above the keyboard`, async ({
        app,
        page,
      }) => {
        await openScreenState(app, state);
        const input = page.locator("input:focus, textarea:focus");
        const keyboardTop = (await page.locator("#keyboard").boundingBox())!.y;
        const button = (await page.getByRole("button").last().boundingBox())!;
        const inputBounds = (await input.boundingBox())!;
        // The ratio accounts for clipping by the scroll view.
        await expect(input).toBeInViewport({ ratio: 1 });
        expect(inputBounds.y + inputBounds.height).toBeLessThanOrEqual(button.y);
        expect(button.y + button.height).toBeLessThanOrEqual(keyboardTop);
      });
    }
  });
}
