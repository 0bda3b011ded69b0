import { expect } from "@playwright/test";

import type { Deck } from "@/domain/steps";

import type { AppDriver } from "./app-driver";

/** The deck modules import React Native components, so Node cannot load them to count the cards. */
const CARD_COUNTS: Record<Deck, number> = {
  feeling: 48,
  sensation: 36,
  emotion: 24,
  need: 36,
  resource: 36,
  phrase: 36,
};
const TALL_VIEWPORT_HEIGHT = 9000;

/** Opens `deck` in the Cards tab, in a viewport so tall that the virtualized grid renders every card. */
export async function openWholeDeck(app: AppDriver, deck: Deck, width: number): Promise<void> {
  await app.page.setViewportSize({ width, height: TALL_VIEWPORT_HEIGHT });
  await app.launch({ sample: "empty", path: "/cards" });
  await app.getControl("radio", `decks.${deck}`).tap();
  await expect(app.getCards("button")).toHaveCount(CARD_COUNTS[deck]);
  await app.waitUntilIdle();
}
