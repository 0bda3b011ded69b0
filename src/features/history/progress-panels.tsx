import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { useLayout } from "@/design-system/layout";
import type { CompletedSession } from "@/domain/session";
import { STEP_BY_DECK } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";

import { CardRanking } from "./card-ranking";
import { MonthTotals } from "./month-totals";
import { WeekChart } from "./week-chart";

export const ProgressPanels = memo(function ProgressPanels({
  sessions,
}: {
  sessions: CompletedSession[];
}): ReactElement {
  const { t } = useTranslator();
  const { isTablet } = useLayout();
  return (
    <View className="gap-3 px-1.5 pt-2">
      <WeekChart sessions={sessions} />
      <View className={isTablet ? "flex-row gap-3" : "gap-3"}>
        <CardRanking title={t("progress.emotions")} sessions={sessions} step={STEP_BY_DECK.emotion} />
        <CardRanking title={t("progress.needs")} sessions={sessions} step={STEP_BY_DECK.need} />
      </View>
      <MonthTotals sessions={sessions} />
    </View>
  );
});
