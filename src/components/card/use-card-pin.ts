import { useCallback, useState } from "react";
import { useStore } from "zustand";

import { announceMessage } from "@/components/hooks/accessibility";
import type { Card } from "@/content/card";
import { triggerHaptic } from "@/design-system/haptics";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

import type { AccessibilityAction } from "./card-pressable";

/** `hidesEarlierPins` keeps the owner's pins from other sessions out of sight while the phone is passed around. */
export function useCardPin(
  card: Card,
  sessionId?: string,
  hidesEarlierPins = false,
): { isPinned: boolean; pinAction: AccessibilityAction } {
  const { t, language } = useTranslator();
  const { pins } = useStores();
  const pin = useStore(pins, ({ value }) => value.find(({ cardId }) => cardId === card.id));
  const isPinHidden = hidesEarlierPins && pin !== undefined && pin.sessionId !== sessionId;
  // A long press on a card with a hidden pin toggles only the badge, so that it neither reveals nor removes the pin.
  const [badgedCardId, setBadgedCardId] = useState<string>();
  const isPinned = isPinHidden ? badgedCardId === card.id : pin !== undefined;

  const togglePin = useCallback(() => {
    if (isPinHidden) setBadgedCardId(isPinned ? undefined : card.id);
    else pins.setPinned(card.id, !isPinned, sessionId);
    triggerHaptic();
    const messageKey = isPinned ? "cards.unpinnedAnnouncement" : "cards.pinnedAnnouncement";
    announceMessage(t(messageKey, { card: card.label[language] }));
  }, [card, isPinHidden, isPinned, language, pins, sessionId, t]);

  return {
    isPinned,
    pinAction: { name: "pin", label: t(isPinned ? "cards.unpin" : "cards.pin"), run: togglePin },
  };
}
