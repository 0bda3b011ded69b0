import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ChipGroup, type Option } from "@/components/chip-group";
import { useIsKeyboardVisible } from "@/components/hooks/use-is-keyboard-visible";
import { IconButton } from "@/components/icon-button";
import { ContentColumn } from "@/components/screen/content-column";
import { SearchField } from "@/components/search-field";
import type { Card } from "@/content/card";
import { DECK_CONTENTS } from "@/content/cards";
import { useLayout } from "@/design-system/layout";
import { STEP_HUES } from "@/design-system/tokens";
import { type CardStep, DECK_BY_STEP } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";

import { BodyMap } from "./body-map";
import { CustomPhraseButton } from "./custom-phrase-button";
import { SkipToggle } from "./skip-toggle";
import { StepQuestion } from "./step-question";
import { useIsCollective } from "./use-is-collective";

/** Any other filter is the id of a card group. */
export const ALL_FILTER = "all";
export const PINNED_FILTER = "pinned";

interface CardStepControlsProps {
  step: CardStep;
  query: string;
  filter: string;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: string) => void;
  onToggle: (card: Card) => void;
}

/** Everything above a step's grid. On a small phone the chips are collapsed, so that cards show at once. */
export function CardStepControls({
  step,
  query,
  filter,
  onQueryChange,
  onFilterChange,
  onToggle,
}: CardStepControlsProps): ReactElement {
  const { t, language } = useTranslator();
  const { isTablet, isShort, isLargeText } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCollective = useIsCollective();
  const [areChipsRequested, setAreChipsRequested] = useState(false);
  const deck = DECK_BY_STEP[step];
  const { groups, skipCard } = DECK_CONTENTS[deck];
  const areChipsCollapsible = isShort && !isTablet && !isLargeText;
  const areChipsVisible = !areChipsCollapsible || areChipsRequested || filter !== ALL_FILTER;
  const areChipsBesideFigure = deck === "sensation" && !areChipsCollapsible;

  function toggleChips(): void {
    setAreChipsRequested(!areChipsVisible);
    onFilterChange(ALL_FILTER);
  }

  const options: Option<string>[] = [
    { value: ALL_FILTER, label: t("cards.all"), hue: STEP_HUES[step] },
    ...(isCollective ? [] : [{ value: PINNED_FILTER, label: t("cards.pinned"), hue: STEP_HUES[step] }]),
    ...groups.map(({ id, name, hue }) => ({ value: id, label: name[language], hue })),
  ];
  const chips = (
    <ChipGroup label={t("cards.filter")} options={options} value={filter} onChange={onFilterChange} />
  );
  const alternatives = (
    <View className="flex-row flex-wrap gap-x-2">
      {deck === "phrase" && <CustomPhraseButton />}
      <SkipToggle card={skipCard} onToggle={onToggle} />
    </View>
  );

  return (
    <ContentColumn width="wide" className="gap-1 pt-2">
      {deck === "sensation" ? (
        <BodyMap
          filter={filter}
          onFilter={(region) => onFilterChange(region === filter ? ALL_FILTER : region)}
        >
          <StepQuestion step={step} />
          {areChipsBesideFigure && chips}
        </BodyMap>
      ) : (
        <StepQuestion step={step} />
      )}
      <View className="flex-row items-center gap-2 pb-0.5 pt-2">
        <View className="flex-1">
          <SearchField label={t(`deckSearch.${deck}`)} query={query} onChange={onQueryChange} />
        </View>
        {areChipsCollapsible && (
          <IconButton
            label={t("cards.filter")}
            icon={areChipsVisible ? "chevron-up" : "filter"}
            isExpanded={areChipsVisible}
            onPress={toggleChips}
          />
        )}
        {isTablet && alternatives}
      </View>
      {/* On a small phone the keyboard leaves room only for the search and its results. */}
      <View className={isShort && isKeyboardVisible ? "hidden" : "flex"}>
        {areChipsVisible && !areChipsBesideFigure && chips}
        {!isTablet && alternatives}
      </View>
    </ContentColumn>
  );
}
