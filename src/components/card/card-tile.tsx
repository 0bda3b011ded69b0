import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import type { Card } from "@/content/card";
import { useLayout } from "@/design-system/layout";
import { colors, hues } from "@/design-system/tokens";
import { useTranslator } from "@/i18n/use-translator";

import { getArtwork } from "./card-appearance";
import { CardArtwork } from "./card-artwork";
import { type AccessibilityAction, CardPressable } from "./card-pressable";
import { LongPressArea } from "./long-press-area";
import { PhraseFace } from "./phrase-face";
import { usePinAction } from "./use-pin-action";
import type { PinChangeHandler } from "./use-pins";

const ARTWORK_HEIGHTS = { short: 60, regular: 88, tablet: 112 };

interface CardTileProps {
  card: Card;
  role: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  isPinned: boolean;
  /** For a grid that mixes decks, in which two cards can have the same label. */
  showsDeck?: boolean;
  /** Offered to screen readers beside pinning. */
  extraAction?: AccessibilityAction;
  onPress: (card: Card) => void;
  onPinChange: PinChangeHandler;
}

export const CardTile = memo(function CardTile({
  card,
  role,
  isSelected,
  isPinned,
  showsDeck = false,
  extraAction,
  onPress,
  onPinChange,
}: CardTileProps): ReactElement {
  const { t, language } = useTranslator();
  const pinAction = usePinAction(card, isPinned, onPinChange);
  const deckName = showsDeck ? t(`decks.${card.deck}`) : undefined;
  const labelParts = [
    `${card.label[language].replace(/\.$/, "")}. ${card.description[language]}`,
    deckName && `${deckName}.`,
    isPinned && t("cards.pinnedState"),
  ];
  return (
    <CardPressable
      role={role}
      label={labelParts.filter(Boolean).join(" ")}
      isChecked={isSelected}
      actions={extraAction ? [pinAction, extraAction] : [pinAction]}
      onPress={() => onPress(card)}
    >
      <View
        className={`grow rounded-card border-2 ${isSelected ? "border-text bg-surfaceSelected" : "border-border bg-surface"}`}
      >
        <PinnableFace card={card} deckName={deckName} onLongPress={pinAction.run} />
        {isPinned && <StateIcon icon="bookmark" color={hues.gold.light} className="left-2.5" />}
        {isSelected && <StateIcon icon="checkmark" color={colors.text} className="right-2.5" />}
      </View>
    </CardPressable>
  );
});

interface CardFaceProps {
  card: Card;
  deckName?: string;
}

interface PinnableFaceProps extends CardFaceProps {
  onLongPress: () => void;
}

/** Memoized, so that selecting the card renders only its border and badge. */
const PinnableFace = memo(function PinnableFace({
  card,
  deckName,
  onLongPress,
}: PinnableFaceProps): ReactElement {
  return (
    <LongPressArea testId={card.id} onLongPress={onLongPress}>
      <CardFace card={card} deckName={deckName} />
    </LongPressArea>
  );
});

function CardFace({ card, deckName }: CardFaceProps): ReactElement {
  const { language } = useTranslator();
  const { hasCompactCardLabels, sizeClass } = useLayout();
  if (card.deck === "phrase") {
    return (
      <View className="grow p-1">
        <PhraseFace cardId={card.id} text={card.label[language]} description={card.description[language]} />
      </View>
    );
  }
  return (
    <View className="grow p-1">
      <CardArtwork {...getArtwork(card.id)} height={ARTWORK_HEIGHTS[sizeClass]} />
      <AppText variant={hasCompactCardLabels ? "compactCardLabel" : "cardLabel"} className="px-[5px] pt-2">
        {card.label[language]}
      </AppText>
      <AppText variant="small" tone="secondary" className="px-[5px] pb-1.5 pt-0.5">
        {card.description[language]}
      </AppText>
      {deckName !== undefined && (
        <AppText variant="caption" tone="muted" className="mt-auto px-[5px] pb-1.5">
          {deckName}
        </AppText>
      )}
    </View>
  );
}

/** Ignores touches, so that a long press on it reaches `LongPressArea`. */
function StateIcon({
  icon,
  color,
  className,
}: {
  icon: IconName;
  color: string;
  className: string;
}): ReactElement {
  return (
    <View
      style={{ pointerEvents: "none" }}
      className={`absolute top-2.5 h-[26px] w-[26px] items-center justify-center rounded-pill bg-onPrimary ${className}`}
    >
      <Icon name={icon} size={15} color={color} />
    </View>
  );
}
