import type { ReactElement } from "react";
import { View } from "react-native";

import { getSelectionLabel } from "@/components/card/card-appearance";
import { PhraseFace } from "@/components/card/phrase-face";
import type { Selection } from "@/domain/session";
import { useTranslator } from "@/i18n/use-translator";

import { SelectionNote } from "./selection-note";

interface BoardPhraseProps {
  selection: Selection;
  isCompact: boolean;
}

export function BoardPhrase({ selection, isCompact }: BoardPhraseProps): ReactElement {
  const translator = useTranslator();
  return (
    <View className="gap-1.5">
      <PhraseFace
        cardId={selection.cardId}
        text={getSelectionLabel(selection, translator)}
        isCompact={isCompact}
      />
      <SelectionNote note={selection.note} />
    </View>
  );
}
