import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { getSelectionLabel } from "@/components/card/card-appearance";
import { CardThumbnail } from "@/components/card/card-thumbnail";
import { TextButton } from "@/components/text-button";
import { hues } from "@/design-system/tokens";
import { getDistinctName } from "@/domain/participants";
import type { SharedCard } from "@/domain/shared-cards";
import { STEP_BY_DECK } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";

import { useBoard } from "./board-context";

const COLLAPSED_CARD_COUNT = 4;

export function SharedCardsPanel({ sharedCards }: { sharedCards: SharedCard[] }): ReactElement {
  const { t } = useTranslator();
  const { session, isStatic } = useBoard();
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstCard] = sharedCards;
  const visibleCards = isExpanded || isStatic ? sharedCards : sharedCards.slice(0, COLLAPSED_CARD_COUNT);
  const isPair = session.participants.length === 2;
  return (
    <View
      className="gap-2 rounded-panel border bg-surface p-4"
      style={{ borderColor: `${hues.gold.deep}70` }}
    >
      <AppText role="heading" variant="overline" style={{ color: hues.gold.light }}>
        {t("board.sharedTitle")}
      </AppText>
      {firstCard === undefined ? (
        <AppText variant="compactPhrase">{t("board.nothingShared")}</AppText>
      ) : (
        <>
          <AppText variant="small" tone="secondary">
            {t(isPair ? "board.sharedByBoth" : "board.sharedBySeveral")}
          </AppText>
          <View className="flex-row flex-wrap gap-1.5">
            {visibleCards.map((sharedCard) => (
              <SharedCardChip key={sharedCard.cardId} sharedCard={sharedCard} hasNames={!isPair} />
            ))}
          </View>
          {!isStatic && sharedCards.length > COLLAPSED_CARD_COUNT && (
            <View className="-my-2 flex-row">
              <TextButton
                label={
                  isExpanded
                    ? t("board.showFewerShared")
                    : t("board.showAllShared", { count: sharedCards.length })
                }
                icon={isExpanded ? "chevron-up" : "chevron-down"}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            </View>
          )}
          <AppText variant="compactPhrase" className="pt-1">
            {t(
              firstCard.step === STEP_BY_DECK.need ? "board.sharedNeedQuestion" : "board.sharedCardQuestion",
            )}
          </AppText>
        </>
      )}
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
