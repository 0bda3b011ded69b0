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
/** In a viewport of this height the virtualized grid renders every card of a deck. */
export const TALL_VIEWPORT_HEIGHT = 9000;

/** Selects `deck` in the Cards tab and waits until all its cards are rendered. */
export async function showWholeDeck(app: AppDriver, deck: Deck): Promise<void> {
  await app.getControl("radio", `decks.${deck}`).tap();
  await app.waitUntilIdle();
  await expect(app.getCards("button")).toHaveCount(CARD_COUNTS[deck]);
}
