import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { getArtwork, getSelectionLabel } from "@/components/card/card-appearance";
import { CardArtwork } from "@/components/card/card-artwork";
import { hues } from "@/design-system/tokens";
import type { Selection } from "@/domain/session";
import { useTranslator } from "@/i18n/use-translator";

import { useBoard } from "./board-context";
import { SelectionNote } from "./selection-note";
import { SharedBadge } from "./shared-badge";

/** A selection in the column layout. */
export function SelectionTile({ selection }: { selection: Selection }): ReactElement {
  const translator = useTranslator();
  const isShared = useBoard().sharedCardIds.has(selection.cardId);
  return (
    <View
      accessible
      className="gap-1 rounded-[20px] border border-surfaceRaised bg-surfaceRaised p-[3px] pb-1.5"
      style={isShared && { borderColor: hues.gold.deep }}
    >
      <CardArtwork {...getArtwork(selection.cardId)} height={64} />
      <AppText variant="smallStrong" className="px-1.5">
        {getSelectionLabel(selection, translator)}
      </AppText>
      <SelectionNote note={selection.note} />
      {isShared && (
        <View className="absolute right-2 top-2 rounded-pill bg-onPrimary p-1">
          <SharedBadge />
        </View>
      )}
    </View>
  );
}
