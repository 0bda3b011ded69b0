import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { getSelectionLabel } from "@/components/card/card-appearance";
import { CardThumbnail } from "@/components/card/card-thumbnail";
import { TextButton } from "@/components/text-button";
import { applyOpacity } from "@/design-system/color";
import { hues } from "@/design-system/tokens";
import { getDistinctName } from "@/domain/participants";
import type { SharedCard } from "@/domain/shared-cards";
import { STEP_BY_DECK } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";

import { useBoard } from "./board-context";

const COLLAPSED_CARD_COUNT = 4;
/** The image cannot expand; its phases mark the remaining shared cards. */
const STATIC_CARD_COUNT = 8;

interface SharedCardsPanelProps {
  sharedCards: SharedCard[];
  /** Puts the question beside the cards instead of below them. */
  isWide: boolean;
}

export function SharedCardsPanel({ sharedCards, isWide }: SharedCardsPanelProps): ReactElement {
  const { t } = useTranslator();
  const { session, isStatic } = useBoard();
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstCard] = sharedCards;
  const visibleCards = isExpanded
    ? sharedCards
    : sharedCards.slice(0, isStatic ? STATIC_CARD_COUNT : COLLAPSED_CARD_COUNT);
  const hiddenCardCount = sharedCards.length - visibleCards.length;
  const isPair = session.participants.length === 2;
  const questionKey =
    firstCard?.step === STEP_BY_DECK.need ? "board.sharedNeedQuestion" : "board.sharedCardQuestion";
  return (
    <View
      className={`rounded-panel border bg-surface p-4 ${isWide ? "flex-row items-center gap-6" : "gap-3"}`}
      style={{ borderColor: applyOpacity(hues.gold.deep, 0.45) }}
    >
      <View className="gap-1">
        <AppText role="heading" variant="overline" style={{ color: hues.gold.light }}>
          {t("board.sharedTitle")}
        </AppText>
        {firstCard && (
          <AppText variant="small" tone="secondary">
            {t(isPair ? "board.sharedByBoth" : "board.sharedBySeveral")}
          </AppText>
        )}
      </View>
      {firstCard && (
        <View className={`flex-row flex-wrap items-center gap-1.5 ${isWide ? "flex-1" : ""}`}>
          {visibleCards.map((sharedCard) => (
            <SharedCardChip key={sharedCard.cardId} sharedCard={sharedCard} hasNames={!isPair} />
          ))}
          {isStatic && hiddenCardCount > 0 && (
            <AppText variant="small" tone="secondary" className="px-2">
              {t("board.moreShared", { count: hiddenCardCount })}
            </AppText>
          )}
          {!isStatic && sharedCards.length > COLLAPSED_CARD_COUNT && (
            <TextButton
              label={
                isExpanded
                  ? t("board.showFewerShared")
                  : t("board.showAllShared", { count: sharedCards.length })
              }
              icon={isExpanded ? "chevron-up" : "chevron-down"}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      )}
      <AppText variant="compactPhrase" className={isWide && firstCard ? "w-1/5" : "shrink"}>
        {t(firstCard ? questionKey : "board.nothingShared")}
      </AppText>
    </View>
  );
}

function SharedCardChip({
  sharedCard,
  hasNames,
}: {
  sharedCard: SharedCard;
  hasNames: boolean;
}): ReactElement {
  const translator = useTranslator();
  const { participants } = useBoard().session;
  const names =
    sharedCard.participants.length === participants.length
      ? translator.t("board.sharedByEveryone")
      : sharedCard.participants.map((participant) => getDistinctName(participant, participants)).join(", ");
  return (
    <View
      accessible
      className="max-w-full flex-row items-center gap-2 rounded-artwork bg-surfaceRaised p-1 pr-3"
    >
      <CardThumbnail cardId={sharedCard.cardId} />
      <View className="shrink">
        <AppText variant="smallStrong">{getSelectionLabel(sharedCard, translator)}</AppText>
        {hasNames && (
          <AppText variant="small" tone="secondary">
            {names}
          </AppText>
        )}
      </View>
    </View>
  );
}
