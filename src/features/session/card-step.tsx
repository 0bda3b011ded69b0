import { memo, type ReactElement, useCallback, useMemo, useState } from "react";

import { CardGrid } from "@/components/card/card-grid";
import type { AccessibilityAction } from "@/components/card/card-pressable";
import type { Card } from "@/content/card";
import { DECK_CONTENTS, searchCards } from "@/content/cards";
import { type CardStep as CardStepNumber, DECK_BY_STEP } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";

import { ALL_FILTER, CardStepControls, PINNED_FILTER } from "./card-step-controls";
import { SelectableCardTile } from "./selectable-card-tile";
import { useTurnPins } from "./use-turn-pins";

interface CardStepProps {
  step: CardStepNumber;
  header?: ReactElement;
  forwardAction: AccessibilityAction;
  onToggle: (card: Card) => void;
}

/** Does not subscribe to the selections: each tile does, so a tap renders one tile. */
export const CardStep = memo(function CardStep({
  step,
  header,
  forwardAction,
  onToggle,
}: CardStepProps): ReactElement {
  const { language } = useTranslator();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState(ALL_FILTER);
  const { cards } = DECK_CONTENTS[DECK_BY_STEP[step]];
  const { pinnedCardIds, setPinned } = useTurnPins();

  const visibleCards = useMemo(() => {
    function matchesFilter({ id, group }: Card): boolean {
      if (filter === PINNED_FILTER) return pinnedCardIds.has(id);
      return filter === ALL_FILTER || group?.id === filter;
    }
    return searchCards(cards.filter(matchesFilter), query, language);
  }, [cards, pinnedCardIds, filter, query, language]);
  const renderCard = useCallback(
    (card: Card) => (
      <SelectableCardTile
        card={card}
        isPinned={pinnedCardIds.has(card.id)}
        forwardAction={forwardAction}
        onToggle={onToggle}
        onPinChange={setPinned}
      />
    ),
    [pinnedCardIds, forwardAction, onToggle, setPinned],
  );

  function changeQuery(text: string): void {
    // A new search covers the whole deck, so that a forgotten filter cannot hide its matches.
    if (query === "") setFilter(ALL_FILTER);
    setQuery(text);
  }

  return (
    <CardGrid
      cards={visibleCards}
      query={query}
      renderCard={renderCard}
      onClearQuery={() => setQuery("")}
      header={
        <>
          {header}
          <CardStepControls
            step={step}
            query={query}
            filter={filter}
            onQueryChange={changeQuery}
            onFilterChange={setFilter}
            onToggle={onToggle}
          />
        </>
      }
    />
  );
});
