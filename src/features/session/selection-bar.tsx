import { router } from "expo-router";
import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { getSelectionLabel } from "@/components/card/card-appearance";
import { CardThumbnail } from "@/components/card/card-thumbnail";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { TextButton } from "@/components/text-button";
import { Touchable } from "@/components/touchable";
import { useLayout } from "@/design-system/layout";
import { cornerRadii } from "@/design-system/tokens";
import { getSelectionLimit } from "@/domain/selections";
import type { Selection } from "@/domain/session";
import { type Step, STEP_BY_DECK } from "@/domain/steps";
import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";

const CUSTOM_PHRASE_LINE_COUNT = 2;

interface SelectionBarProps {
  step: Step;
  selections: Selection[];
  onRemove: (selection: Selection) => void;
}

export function SelectionBar({ step, selections, onRemove }: SelectionBarProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { isCompact } = useLayout();
  const [firstSelection] = selections;
  const maxCount = getSelectionLimit(step);
  const isPhraseStep = step === STEP_BY_DECK.phrase;
  const notesIcon = selections.every(({ note }) => isBlank(note)) ? "create-outline" : "create";
  const openNotes = (): void => router.navigate("/session/notes");

  function renderRemainingSpace(): ReactNode {
    if (firstSelection === undefined) {
      return (
        <AppText variant="small" tone="secondary" className="shrink pl-1" maxFontSizeMultiplier={1.4}>
          {t(isPhraseStep ? "session.choosePhrase" : "session.chooseCards")}
        </AppText>
      );
    }
    if (isPhraseStep) {
      return (
        <AppText
          variant="caption"
          tone="secondary"
          className="shrink px-1"
          numberOfLines={firstSelection.cardId === undefined ? CUSTOM_PHRASE_LINE_COUNT : undefined}
          maxFontSizeMultiplier={1.2}
        >
          {getSelectionLabel(firstSelection, translator)}
        </AppText>
      );
    }
    return Array.from({ length: maxCount - selections.length }, (_, index) => <EmptySlot key={index} />);
  }

  return (
    <View className="-mx-1.5 -mt-3">
      {/* Moving by heading takes a screen reader from the question straight here, past the grid. */}
      <View
        accessible
        role="heading"
        aria-label={t("session.selectionCount", { number: selections.length, total: maxCount })}
        className="h-2"
      />
      <View className="min-h-12 flex-row flex-wrap items-center">
        {selections.map((selection) => (
          <SelectedCard key={selection.id} selection={selection} onRemove={onRemove} />
        ))}
        {firstSelection === undefined && <EmptySlot />}
        <View className="flex-1 flex-row items-center overflow-hidden">{renderRemainingSpace()}</View>
        {firstSelection !== undefined &&
          (isCompact ? (
            <IconButton label={t("session.notes")} icon={notesIcon} isFilled={false} onPress={openNotes} />
          ) : (
            <TextButton label={t("session.notes")} icon={notesIcon} onPress={openNotes} />
          ))}
      </View>
    </View>
  );
}

interface SelectedCardProps {
  selection: Selection;
  onRemove: (selection: Selection) => void;
}

const SelectedCard = memo(function SelectedCard({ selection, onRemove }: SelectedCardProps): ReactElement {
  const translator = useTranslator();
  const label = translator.t("session.removeSelection", { card: getSelectionLabel(selection, translator) });
  return (
    <Touchable label={label} radius={cornerRadii.artwork / 2} onPress={() => onRemove(selection)}>
      <View className="h-12 w-12 items-center justify-center">
        <CardThumbnail cardId={selection.cardId} />
        <View className="absolute right-0 top-0 h-[18px] w-[18px] items-center justify-center rounded-pill border border-surface bg-figure">
          <Icon name="close" size={12} />
        </View>
      </View>
    </Touchable>
  );
});

function EmptySlot(): ReactElement {
  return <View className="m-[5px] h-[38px] w-[38px] shrink rounded-xl border border-dashed border-figure" />;
}
