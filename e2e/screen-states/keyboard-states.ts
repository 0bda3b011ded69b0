import type { Locator } from "@playwright/test";

import type { AppDriver } from "../support/app-driver";

import type { ScreenState } from "./screen-state";

/** The keyboard of a 320 × 568 iPhone with its suggestion bar, plus the 20-point status bar. */
const KEYBOARD_HEIGHT = 273;

const FOCUS_STATES: Omit<ScreenState, "expectedElement">[] = [
  {
    name: "keyboard-title",
    sample: "individual-1",
    prepare: (app) => focusInput(app, getInputs(app).first()),
  },
  {
    name: "keyboard-description",
    sample: "full-1",
    async prepare(app) {
      await focusInput(app, getInputs(app).first());
      await focusInput(app, getInputs(app).last());
    },
  },
  { name: "keyboard-last-name", sample: "full-participants", prepare: focusLastInput },
  { name: "keyboard-step-search", sample: "collective-3", prepare: focusLastInput },
  {
    name: "keyboard-last-note",
    sample: "full-4",
    async prepare(app) {
      await app.tapButton("session.notes");
      await focusLastInput(app);
    },
  },
  {
    name: "keyboard-custom-phrase",
    sample: "individual-7",
    async prepare(app) {
      await app.tapButton("session.writePhrase");
      await focusLastInput(app);
    },
  },
  { name: "keyboard-delete-all", sample: "typical", path: "/delete-data", prepare: focusLastInput },
];

export const KEYBOARD_STATES: ScreenState[] = FOCUS_STATES.map((state) => ({
  path: "/session",
  keyboardHeight: KEYBOARD_HEIGHT,
  expectedElement: (app) => app.page.locator("#keyboard"),
  ...state,
}));

function getInputs({ page }: AppDriver): Locator {
  return page.getByRole("textbox").or(page.getByRole("searchbox"));
}

/** Keeps the browser from scrolling, so that only the app can bring `input` into view. */
async function focusInput(app: AppDriver, input: Locator): Promise<void> {
  await input.evaluate((element) => element.focus({ preventScroll: true }));
  await app.waitUntilIdle();
}

async function focusLastInput(app: AppDriver): Promise<void> {
  await app.waitUntilIdle();
  await focusInput(app, getInputs(app).last());
}
