import { useCallback } from "react";

import { announceMessage } from "@/components/hooks/accessibility";
import type { Card } from "@/content/card";
import { triggerHaptic } from "@/design-system/haptics";
import { useTranslator } from "@/i18n/use-translator";

import type { AccessibilityAction } from "./card-pressable";
import type { PinChangeHandler } from "./use-pins";

/** Returns the action that toggles the pin of `card`, with its haptic and its announcement. */
export function usePinAction(
  card: Card,
  isPinned: boolean,
  onPinChange: PinChangeHandler,
): AccessibilityAction {
  const { t, language } = useTranslator();
  const togglePin = useCallback(() => {
    onPinChange(card.id, !isPinned);
    triggerHaptic();
    const messageKey = isPinned ? "cards.unpinnedAnnouncement" : "cards.pinnedAnnouncement";
    announceMessage(t(messageKey, { card: card.label[language] }));
  }, [card, isPinned, language, onPinChange, t]);
  return { name: "pin", label: t(isPinned ? "cards.unpin" : "cards.pin"), run: togglePin };
}
