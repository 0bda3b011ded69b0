import { memo, type ReactElement } from "react";

import type { AccessibilityAction } from "@/components/card/card-pressable";
import { CardTile } from "@/components/card/card-tile";
import type { Card } from "@/content/card";
import { isCardSelected } from "@/domain/selections";
import { useDraft } from "@/store/stores-provider";

import { useIsCollective } from "./use-is-collective";

interface SelectableCardTileProps {
  card: Card;
  forwardAction: AccessibilityAction;
  onToggle: (card: Card) => void;
}

export const SelectableCardTile = memo(function SelectableCardTile({
  card,
  forwardAction,
  onToggle,
}: SelectableCardTileProps): ReactElement {
  const isSelected = useDraft((draft) => isCardSelected(draft, card.id)) ?? false;
  const sessionId = useDraft((draft) => draft.id);
  const isCollective = useIsCollective();
  return (
    <CardTile
      card={card}
      role={card.deck === "phrase" ? "radio" : "checkbox"}
      isSelected={isSelected}
      sessionId={sessionId}
      hidesEarlierPins={isCollective}
      extraAction={isSelected ? forwardAction : undefined}
      onPress={onToggle}
    />
  );
});
