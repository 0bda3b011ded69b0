import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { useTranslator } from "@/i18n/use-translator";

interface EmptyHistoryProps {
  isProgress: boolean;
  /** Sessions exist, but none in the chosen mode. */
  isFiltered: boolean;
}

export function EmptyHistory({ isProgress, isFiltered }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslator();
  return (
    <EmptyState
      icon={isProgress ? "stats-chart-outline" : "trail-sign-outline"}
      title={t(isFiltered ? "history.emptyMode" : "history.empty")}
      body={t(isProgress ? "progress.emptyBody" : "history.emptyBody")}
    >
      <Button label={t("common.goHome")} variant="outline" onPress={() => router.navigate("/")} />
    </EmptyState>
  );
}
