import { memo, type ReactElement } from "react";

import type { AccessibilityAction } from "@/components/card/card-pressable";
import { CardTile } from "@/components/card/card-tile";
import type { PinChangeHandler } from "@/components/card/use-pins";
import type { Card } from "@/content/card";
import { isCardSelected } from "@/domain/selections";
import { useDraft } from "@/store/stores-provider";

interface SelectableCardTileProps {
  card: Card;
  isPinned: boolean;
  forwardAction: AccessibilityAction;
  onToggle: (card: Card) => void;
  onPinChange: PinChangeHandler;
}

export const SelectableCardTile = memo(function SelectableCardTile({
  card,
  forwardAction,
  onToggle,
  ...pinProps
}: SelectableCardTileProps): ReactElement {
  const isSelected = useDraft((draft) => isCardSelected(draft, card.id)) ?? false;
  return (
    <CardTile
      card={card}
      role={card.deck === "phrase" ? "radio" : "checkbox"}
      isSelected={isSelected}
      extraAction={isSelected ? forwardAction : undefined}
      onPress={onToggle}
      {...pinProps}
    />
  );
});
