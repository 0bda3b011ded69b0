import { useCallback, useMemo, useRef, useState } from "react";

import { type PinChangeHandler, type Pins, usePins } from "@/components/card/use-pins";
import { useDraft, useStores } from "@/store/stores-provider";

import { useIsCollective } from "./use-is-collective";

/**
 * Returns the pins that the current participant may see. A collective turn shows only the cards pinned
 * during it, and never changes an earlier pin. The caller must be mounted once per turn.
 */
export function useTurnPins(): Pins {
  const { pins } = useStores();
  const storedPins = usePins(useDraft((draft) => draft.id));
  const { setPinned: setStoredPin } = storedPins;
  const addedCardIdsRef = useRef(new Set<string>());
  const [turnCardIds, setTurnCardIds] = useState<string[]>([]);
  const setPinned = useCallback<PinChangeHandler>(
    (cardId, isPinned) => {
      setTurnCardIds((cardIds) => (isPinned ? [...cardIds, cardId] : cardIds.filter((id) => id !== cardId)));
      const isStored = pins.getState().value.some((pin) => pin.cardId === cardId);
      if (!isStored) addedCardIdsRef.current.add(cardId);
      if (addedCardIdsRef.current.has(cardId)) setStoredPin(cardId, isPinned);
    },
    [pins, setStoredPin],
  );
  const pinnedCardIds = useMemo(() => new Set(turnCardIds), [turnCardIds]);
  return useIsCollective() ? { pinnedCardIds, setPinned } : storedPins;
}
