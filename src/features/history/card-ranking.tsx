import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { getArtwork, getSelectionLabel } from "@/components/card/card-appearance";
import { CardThumbnail } from "@/components/card/card-thumbnail";
import { Panel } from "@/components/panel";
import { useLayout } from "@/design-system/layout";
import { rankCards } from "@/domain/progress";
import type { CompletedSession } from "@/domain/session";
import type { CardStep } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";

import { TotalRow } from "./total-row";

interface CardRankingProps {
  title: string;
  sessions: CompletedSession[];
  step: CardStep;
}

export function CardRanking({ title, sessions, step }: CardRankingProps): ReactElement {
  const translator = useTranslator();
  const { isTablet, isLargeText } = useLayout();
  const totals = useMemo(() => rankCards(sessions, step), [sessions, step]);
  const maxCount = totals[0]?.selectionCount ?? 1;
  return (
    <Panel className={`gap-3 p-4 ${isTablet ? "flex-1" : ""}`}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {totals.length === 0 && <AppText tone="secondary">{translator.t("progress.noRanking")}</AppText>}
      {totals.map(({ cardId, selectionCount }) => (
        <View key={cardId} className="flex-row items-center gap-3">
          {!isLargeText && <CardThumbnail cardId={cardId} size={34} />}
          <View className="flex-1">
            <TotalRow
              label={getSelectionLabel({ cardId }, translator)}
              count={selectionCount}
              maxCount={maxCount}
              spokenCount={translator.t("progress.timeCount", { count: selectionCount })}
              hue={getArtwork(cardId).hue}
            />
          </View>
        </View>
      ))}
    </Panel>
  );
}
