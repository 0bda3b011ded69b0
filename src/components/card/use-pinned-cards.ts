import { useMemo } from "react";
import { useStore } from "zustand";

import type { Card } from "@/content/card";
import { useStores } from "@/store/stores-provider";

/** Returns the pinned ones among `cards`, in the order of `cards`. */
export function usePinnedCards(cards: Card[]): Card[] {
  const pins = useStore(useStores().pins, ({ value }) => value);
  return useMemo(() => {
    const pinnedCardIds = new Set(pins.map(({ cardId }) => cardId));
    return cards.filter(({ id }) => pinnedCardIds.has(id));
  }, [cards, pins]);
}
