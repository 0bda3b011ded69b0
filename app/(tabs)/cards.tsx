import { router } from "expo-router";
import { type ReactElement, useCallback, useMemo, useState } from "react";

import { CardGrid } from "@/components/card/card-grid";
import { CardTile } from "@/components/card/card-tile";
import { usePins } from "@/components/card/use-pins";
import { ChipGroup, type Option } from "@/components/chip-group";
import { ContentColumn } from "@/components/screen/content-column";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenTitle } from "@/components/screen-title";
import { SearchField } from "@/components/search-field";
import type { Card } from "@/content/card";
import { ALL_CARDS, DECK_CONTENTS, searchCards } from "@/content/cards";
import { type Hue, STEP_HUES } from "@/design-system/tokens";
import { type Deck, DECKS, STEP_BY_DECK } from "@/domain/steps";
import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";

type Filter = Deck | "pinned";

export default function CardsScreen(): ReactElement {
  const { t, language } = useTranslator();
  const [filter, setFilter] = useState<Filter>("feeling");
  const [query, setQuery] = useState("");
  const { pinnedCardIds, setPinned } = usePins();
  const isSearching = !isBlank(query);
  const cards = useMemo(() => {
    if (isSearching) return searchCards(ALL_CARDS, query, language);
    return filter === "pinned"
      ? ALL_CARDS.filter(({ id }) => pinnedCardIds.has(id))
      : DECK_CONTENTS[filter].cards;
  }, [isSearching, query, language, filter, pinnedCardIds]);
  const showsDeck = isSearching || filter === "pinned";
  const renderCard = useCallback(
    (card: Card) => (
      <CardTile
        card={card}
        role="button"
        showsDeck={showsDeck}
        isPinned={pinnedCardIds.has(card.id)}
        onPress={openCard}
        onPinChange={setPinned}
      />
    ),
    [pinnedCardIds, setPinned, showsDeck],
  );
  const options: Option<Filter>[] = [
    ...DECKS.map((deck) => ({ value: deck, label: t(`decks.${deck}`), hue: getHue(deck) })),
    { value: "pinned", label: t("cards.pinned") },
  ];
  return (
    <ScreenFrame hue={getHue(filter)}>
      <CardGrid
        cards={cards}
        query={query}
        renderCard={renderCard}
        onClearQuery={() => setQuery("")}
        header={
          <ContentColumn width="wide" className="gap-3 pb-1 pt-5">
            <ScreenTitle title={t("tabs.cards")} />
            <SearchField label={t("cards.search")} query={query} onChange={setQuery} />
            {!isSearching && (
              <ChipGroup label={t("cards.filter")} options={options} value={filter} onChange={setFilter} />
            )}
          </ContentColumn>
        }
      />
    </ScreenFrame>
  );
}

function getHue(filter: Filter): Hue {
  return filter === "pinned" ? "lilac" : STEP_HUES[STEP_BY_DECK[filter]];
}

function openCard({ id }: Card): void {
  router.navigate(`/card/${id}`);
}
