export interface Pin {
  cardId: string;
  pinnedAt: string;
  sessionId?: string;
}

/** Returns those of `otherPins` whose card is not in `pins`. */
export function findNewPins(pins: Pin[], otherPins: Pin[]): Pin[] {
  const pinnedCardIds = new Set(pins.map(({ cardId }) => cardId));
  return otherPins.filter(({ cardId }) => !pinnedCardIds.has(cardId));
}

export function mergePins(pins: Pin[], otherPins: Pin[]): Pin[] {
  return [...pins, ...findNewPins(pins, otherPins)];
}
