import { memo, type ReactElement, useCallback, useMemo, useState } from "react";
import { View } from "react-native";

import { CardGrid } from "@/components/card/card-grid";
import type { CardAction } from "@/components/card/card-pressable";
import { usePinnedCards } from "@/components/card/use-pinned-cards";
import { ChipGroup, type Option } from "@/components/chip-group";
import { ContentColumn } from "@/components/screen/content-column";
import { SearchField } from "@/components/search-field";
import type { Card } from "@/content/card";
import { DECK_CONTENTS, searchCards } from "@/content/cards";
import { useLayout } from "@/design-system/layout";
import { STEP_HUES } from "@/design-system/tokens";
import { type CardStep as CardStepNumber, DECK_BY_STEP } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

import { BodyMap } from "./body-map";
import { CustomPhraseButton } from "./custom-phrase-button";
import { SelectableCardTile } from "./selectable-card-tile";
import { SkipToggle } from "./skip-toggle";
import { StepQuestion } from "./step-question";

const ALL_FILTER = "all";
const PINNED_FILTER = "pinned";

interface CardStepProps {
  step: CardStepNumber;
  header?: ReactElement;
  forwardAction: CardAction;
  onToggle: (card: Card) => void;
}

/** Does not subscribe to the selections: each tile does, so a tap renders one tile. */
export const CardStep = memo(function CardStep({
  step,
  header,
  forwardAction,
  onToggle,
}: CardStepProps): ReactElement {
  const { t, language } = useTranslator();
  const { isTablet } = useLayout();
  const isCollective = useDraft(({ mode }) => mode === "collective");
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState(ALL_FILTER);
  const deck = DECK_BY_STEP[step];
  const { groups, cards, skipCard } = DECK_CONTENTS[deck];
  const pinnedCards = usePinnedCards(cards);

  const visibleCards = useMemo(() => {
    const groupCards = filter === ALL_FILTER ? cards : cards.filter(({ group }) => group?.id === filter);
    return searchCards(filter === PINNED_FILTER ? pinnedCards : groupCards, query, language);
  }, [cards, pinnedCards, filter, query, language]);
  const renderCard = useCallback(
    (card: Card) => <SelectableCardTile card={card} forwardAction={forwardAction} onToggle={onToggle} />,
    [forwardAction, onToggle],
  );

  function changeQuery(text: string): void {
    // A new search covers the whole deck, so that a forgotten filter cannot hide its matches.
    if (query === "") setFilter(ALL_FILTER);
    setQuery(text);
  }

  const filterOptions: Option<string>[] = [
    { value: ALL_FILTER, label: t("cards.all"), hue: STEP_HUES[step] },
    ...(isCollective ? [] : [{ value: PINNED_FILTER, label: t("cards.pinned"), hue: STEP_HUES[step] }]),
    ...groups.map(({ id, name, hue }) => ({ value: id, label: name[language], hue })),
  ];
  const filterChips = (
    <ChipGroup label={t("cards.filter")} options={filterOptions} value={filter} onChange={setFilter} />
  );
  const question = <StepQuestion step={step} />;
  const itemClass = isTablet ? "flex-1" : "";

  return (
    <CardGrid
      cards={visibleCards}
      query={query}
      renderCard={renderCard}
      onClearQuery={() => setQuery("")}
      header={
        <>
          {header}
          <ContentColumn width="wide" className="gap-2 pt-2">
            {deck === "sensation" ? (
              <BodyMap
                filter={filter}
                onFilter={(region) => setFilter(region === filter ? ALL_FILTER : region)}
              >
                {question}
                {filterChips}
              </BodyMap>
            ) : (
              question
            )}
            <View className={isTablet ? "flex-row items-center gap-3" : "gap-2"}>
              <View className={itemClass}>
                <SearchField label={t(`deckSearch.${deck}`)} query={query} onChange={changeQuery} />
              </View>
              {isTablet && deck === "phrase" && <CustomPhraseButton />}
              {isTablet && <SkipToggle card={skipCard} onToggle={onToggle} />}
            </View>
            {deck !== "sensation" && filterChips}
            {!isTablet && (
              <View className="-mt-2">
                {deck === "phrase" && <CustomPhraseButton />}
                <SkipToggle card={skipCard} onToggle={onToggle} />
              </View>
            )}
          </ContentColumn>
        </>
      }
    />
  );
});
