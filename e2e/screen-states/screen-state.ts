import { expect, type Locator } from "@playwright/test";

import type { StringKey } from "@/i18n/translator";

import type { AppDriver, LaunchOptions } from "../support/app-driver";

/** One screen in one state. */
export interface ScreenState extends LaunchOptions {
  name: string;
  sample: string;
  /** Leads from the launched app to the state. */
  prepare?: (app: AppDriver) => Promise<void>;
  /** A message or element that proves the state was reached. It is scrolled into view. */
  expectedElement: StringKey | ((app: AppDriver) => Locator);
  /** Adds a second screenshot, scrolled to the end. */
  hasEndScreenshot?: boolean;
}

export async function openScreenState(app: AppDriver, state: ScreenState): Promise<void> {
  const { path, sample, fault, permission, keyboardHeight, prepare, expectedElement } = state;
  await app.launch({ path, sample, fault, permission, keyboardHeight });
  await prepare?.(app);
  const expectedLocator =
    typeof expectedElement === "string" ? app.getMessage(expectedElement) : expectedElement(app);
  await expect(expectedLocator).toBeVisible();
  await app.waitUntilIdle();
  await expectedLocator.scrollIntoViewIfNeeded();
}

export function searchWithoutMatch(app: AppDriver): Promise<void> {
  return app.page.getByRole("searchbox").fill("zzzz");
}

/** The ids that dev/samples derives from its seeds. */
export const SAMPLE_IDS = {
  draft: "90000000-0000-4000-8000-000000000000",
  individual: "00000000-0000-4000-8000-000000000000",
  collective: "00000001-0000-4000-8000-000000000000",
};

export async function showPinnedCards(app: AppDriver): Promise<void> {
  // Only a small phone has this button, behind which its chips are collapsed.
  const filterButton = app.getButton("cards.filter");
  await app.waitUntilIdle();
  if (await filterButton.isVisible()) await filterButton.tap();
  await app.getControl("radio", "cards.pinned").tap();
}
