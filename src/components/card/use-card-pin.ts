import { useStore } from "zustand";

import { announceMessage } from "@/components/accessibility";
import type { Card } from "@/content/card";
import { triggerHaptic } from "@/design-system/haptics";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

import type { CardAction } from "./card-pressable";

/** `hidesEarlierPins` keeps the owner's pins from other sessions out of sight while the phone is passed around. */
export function useCardPin(
  card: Card,
  sessionId?: string,
  hidesEarlierPins = false,
): { isPinned: boolean; pinAction: CardAction } {
  const { t, language } = useTranslator();
  const { pins } = useStores();
  const isPinned = useStore(pins, ({ value }) =>
    value.some((pin) => pin.cardId === card.id && (!hidesEarlierPins || pin.sessionId === sessionId)),
  );

  function togglePin(): void {
    pins.setPinned(card.id, !isPinned, sessionId);
    triggerHaptic();
    const messageKey = isPinned ? "cards.unpinnedAnnouncement" : "cards.pinnedAnnouncement";
    announceMessage(t(messageKey, { card: card.label[language] }));
  }

  return {
    isPinned,
    pinAction: { name: "pin", label: t(isPinned ? "cards.unpin" : "cards.pin"), run: togglePin },
  };
}
