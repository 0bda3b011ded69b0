import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { getSelectionLabel } from "@/components/card/card-appearance";
import { CardThumbnail } from "@/components/card/card-thumbnail";
import type { Selection } from "@/domain/session";
import { isBlank } from "@/domain/text";
import { useTranslator } from "@/i18n/use-translator";

import { useBoard } from "./board-context";
import { SelectionNote } from "./selection-note";
import { SharedBadge } from "./shared-badge";

/** A selection in the list layout. With a note it takes a whole line. */
export function SelectionChip({ selection }: { selection: Selection }): ReactElement {
  const translator = useTranslator();
  const isShared = useBoard().sharedCardIds.has(selection.cardId);
  return (
    <View
      accessible
      className={`gap-1.5 rounded-artwork bg-surfaceRaised p-1 ${isBlank(selection.note) ? "max-w-full" : "w-full"}`}
    >
      <View className="flex-row items-center gap-2 pr-2">
        <CardThumbnail cardId={selection.cardId} />
        <AppText variant="smallStrong" className="shrink">
          {getSelectionLabel(selection, translator)}
        </AppText>
        {isShared && <SharedBadge />}
      </View>
      <SelectionNote note={selection.note} />
    </View>
  );
}
