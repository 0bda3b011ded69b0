export interface Pin {
  cardId: string;
  pinnedAt: string;
  sessionId?: string;
}

/** Returns `pins` followed by those of `otherPins` whose card is not pinned yet. */
export function mergePins(pins: Pin[], otherPins: Pin[]): Pin[] {
  const pinnedCardIds = new Set(pins.map(({ cardId }) => cardId));
  return [...pins, ...otherPins.filter(({ cardId }) => !pinnedCardIds.has(cardId))];
}
