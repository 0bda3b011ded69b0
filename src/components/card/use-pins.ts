import { useCallback, useMemo } from "react";
import { useStore } from "zustand";

import { useStores } from "@/store/stores-provider";

export type PinChangeHandler = (cardId: string, isPinned: boolean) => void;

export interface Pins {
  pinnedCardIds: ReadonlySet<string>;
  setPinned: PinChangeHandler;
}

/** New pins record `sessionId`. */
export function usePins(sessionId?: string): Pins {
  const { pins } = useStores();
  const storedPins = useStore(pins, ({ value }) => value);
  return {
    pinnedCardIds: useMemo(() => new Set(storedPins.map(({ cardId }) => cardId)), [storedPins]),
    setPinned: useCallback(
      (cardId, isPinned) => pins.setPinned(cardId, isPinned, sessionId),
      [pins, sessionId],
    ),
  };
}
