import type { ReactElement } from "react";

import { useTranslator } from "@/i18n/use-translator";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface NoMatchStateProps {
  title: string;
  body: string;
  onClear: () => void;
}

export function NoMatchState({ title, body, onClear }: NoMatchStateProps): ReactElement {
  const { t } = useTranslator();
  return (
    <EmptyState icon="search-outline" title={title} body={body}>
      <Button label={t("common.clearSearch")} variant="outline" onPress={onClear} />
    </EmptyState>
  );
}
