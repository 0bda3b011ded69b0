import { expect, type Locator } from "@playwright/test";

import type { StringKey } from "@/i18n/translator";

import type { AppDriver, LaunchOptions } from "../support/app-driver";

/** One screen in one state. */
export interface Scene extends LaunchOptions {
  name: string;
  sample: string;
  /** Leads from the launched app to the state. */
  prepare?: (app: AppDriver) => Promise<void>;
  /** A message or element that proves the state was reached. It is scrolled into view. */
  marker: StringKey | ((app: AppDriver) => Locator);
  /** Adds a second screenshot, scrolled to the end. */
  isLong?: boolean;
}

export async function openScene(app: AppDriver, scene: Scene): Promise<void> {
  const { path, sample, fault, permission, prepare, marker } = scene;
  await app.launch({ path, sample, fault, permission });
  await prepare?.(app);
  const markerLocator = typeof marker === "string" ? app.getMessage(marker) : marker(app);
  await expect(markerLocator).toBeVisible();
  await app.waitUntilIdle();
  await markerLocator.scrollIntoViewIfNeeded();
}

export const NO_MATCH_QUERY = "zzzz";
/** The ids that dev/samples derives from its seeds. */
export const SAMPLE_IDS = {
  draft: "90000000-0000-4000-8000-000000000000",
  individual: "00000000-0000-4000-8000-000000000000",
  collective: "00000001-0000-4000-8000-000000000000",
};
