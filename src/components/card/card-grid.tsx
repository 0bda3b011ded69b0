import { type ReactElement, useCallback } from "react";

import { EmptyState } from "@/components/empty-state";
import { NoMatchState } from "@/components/no-match-state";
import { ScreenList } from "@/components/screen/screen-list";
import type { Card } from "@/content/card";
import { useLayout } from "@/design-system/layout";
import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";

const MIN_ROW_HEIGHT = 165;

interface CardGridProps {
  cards: Card[];
  header: ReactElement;
  query: string;
  renderCard: (card: Card) => ReactElement;
  onClearQuery: () => void;
}

/** Without a query only the Pinned filter can be empty. */
export function CardGrid({ cards, header, query, renderCard, onClearQuery }: CardGridProps): ReactElement {
  const { t } = useTranslator();
  const { cardColumnCount, phraseColumnCount } = useLayout();
  const hasOnlyPhrases = cards.length > 0 && cards.every(isPhrase);
  const phraseSpan = hasOnlyPhrases ? 1 : Math.min(2, cardColumnCount);
  const getSpan = useCallback((card: Card) => (isPhrase(card) ? phraseSpan : 1), [phraseSpan]);
  return (
    <ScreenList
      items={cards}
      columnCount={hasOnlyPhrases ? phraseColumnCount : cardColumnCount}
      minRowHeight={MIN_ROW_HEIGHT}
      getSpan={getSpan}
      renderItem={renderCard}
      header={header}
      emptyState={
        isBlank(query) ? (
          <EmptyState
            icon="bookmark-outline"
            title={t("cards.emptyPinnedTitle")}
            body={t("cards.emptyPinned")}
          />
        ) : (
          <NoMatchState
            title={t("cards.noMatchTitle")}
            body={t("cards.noMatchBody")}
            onClear={onClearQuery}
          />
        )
      }
    />
  );
}

function isPhrase(card: Card): boolean {
  return card.deck === "phrase";
}
