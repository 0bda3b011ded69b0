import type { ReactElement } from "react";

import { useTranslator } from "@/i18n/use-translator";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface NoMatchStateProps {
  subject: "cards" | "history";
  onClear: () => void;
}

export function NoMatchState({ subject, onClear }: NoMatchStateProps): ReactElement {
  const { t } = useTranslator();
  return (
    <EmptyState icon="search-outline" title={t(`${subject}.noMatchTitle`)} body={t(`${subject}.noMatchBody`)}>
      <Button label={t("common.clearSearch")} variant="outline" onPress={onClear} />
    </EmptyState>
  );
}
