import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { getArtwork } from "@/components/card/card-appearance";
import { CardArtwork } from "@/components/card/card-artwork";
import { Icon } from "@/components/icon";
import { hues } from "@/design-system/tokens";
import type { Selection } from "@/domain/session";

import { useBoard } from "./board-context";
import { SelectionNote } from "./selection-note";
import { useSelectionDescription } from "./use-selection-description";

/** Lower in a collective board, so that more than one participant fits on the screen. */
const ARTWORK_HEIGHTS = { individual: 64, collective: 44 };

/** A selection on a tablet. */
export function SelectionTile({ selection }: { selection: Selection }): ReactElement {
  const { label, isShared, accessibleName } = useSelectionDescription(selection);
  const { mode } = useBoard().session;
  return (
    <View
      accessible
      aria-label={accessibleName}
      className="gap-1 rounded-[20px] border border-surfaceRaised bg-surfaceRaised p-[3px] pb-1.5"
      style={isShared && { borderColor: hues.gold.deep }}
    >
      <CardArtwork {...getArtwork(selection.cardId)} height={ARTWORK_HEIGHTS[mode]} />
      <AppText variant="smallStrong" className="px-1.5">
        {label}
      </AppText>
      <SelectionNote note={selection.note} />
      {isShared && (
        <View className="absolute right-2 top-2 rounded-pill bg-onPrimary p-1">
          <Icon name="link" size={15} color={hues.gold.light} />
        </View>
      )}
    </View>
  );
}
