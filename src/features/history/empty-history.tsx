import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { StartButton } from "@/features/home/start-button";
import { useTranslator } from "@/i18n/use-translator";

interface EmptyHistoryProps {
  isProgress: boolean;
  /** Sessions exist, but none in the chosen mode. */
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyHistory({ isProgress, isFiltered, onClearFilter }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslator();
  return (
    <EmptyState
      icon={isProgress ? "stats-chart-outline" : "trail-sign-outline"}
      title={t(isFiltered ? "history.emptyMode" : "history.empty")}
      body={t(isProgress ? "progress.emptyBody" : "history.emptyBody")}
    >
      {isFiltered ? (
        <Button label={t("history.showAll")} variant="outline" onPress={onClearFilter} />
      ) : (
        <StartButton label={t("home.start")} />
      )}
    </EmptyState>
  );
}
