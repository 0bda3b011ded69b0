export const STEPS = [1, 2, 3, 4, 5, 6, 7] as const;
export const CARD_STEPS = [2, 3, 4, 5, 6, 7] as const;
export const DECKS = ["feeling", "sensation", "emotion", "need", "resource", "phrase"] as const;

export type Step = (typeof STEPS)[number];
export type CardStep = (typeof CARD_STEPS)[number];
export type Deck = (typeof DECKS)[number];

export const SITUATION_STEP = 1;

export const STEP_BY_DECK = {
  feeling: 2,
  sensation: 3,
  emotion: 4,
  need: 5,
  resource: 6,
  phrase: 7,
} as const satisfies Record<Deck, CardStep>;

export const DECK_BY_STEP = {
  2: "feeling",
  3: "sensation",
  4: "emotion",
  5: "need",
  6: "resource",
  7: "phrase",
} as const satisfies Record<CardStep, Deck>;

export function isCardStep(step: Step): step is CardStep {
  return step !== SITUATION_STEP;
}

/** Returns the id of the deck's "I can't say right now" card, which completes a step on its own. */
export function getSkipCardId(deck: Deck): string {
  return `${deck}-cannot-say`;
}

export function isSkipCardId(cardId: string | undefined): boolean {
  return cardId !== undefined && cardId.endsWith("-cannot-say");
}
