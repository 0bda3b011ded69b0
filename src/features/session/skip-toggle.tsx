import type { ReactElement } from "react";

import type { Card } from "@/content/card";
import { isCardSelected } from "@/domain/selections";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

import { CompactToggleButton } from "./compact-toggle-button";

interface SkipToggleProps {
  card: Card;
  onToggle: (card: Card) => void;
}

export function SkipToggle({ card, onToggle }: SkipToggleProps): ReactElement {
  const { language } = useTranslator();
  const isSelected = useDraft((draft) => isCardSelected(draft, card.id)) ?? false;
  return (
    <CompactToggleButton
      label={card.label[language]}
      icon="ellipsis-horizontal"
      role={card.deck === "phrase" ? "radio" : "checkbox"}
      isActive={isSelected}
      onPress={() => onToggle(card)}
    />
  );
}
