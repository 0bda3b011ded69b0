import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { CardThumbnail } from "@/components/card/card-thumbnail";
import { Icon } from "@/components/icon";
import { hues } from "@/design-system/tokens";
import type { Selection } from "@/domain/session";
import { isBlank } from "@/domain/text";

import { SelectionNote } from "./selection-note";
import { useSelectionDescription } from "./use-selection-description";

/** A selection in the list layout. With a note it takes a whole line. */
export function SelectionChip({ selection }: { selection: Selection }): ReactElement {
  const { label, isShared, accessibleName } = useSelectionDescription(selection);
  return (
    <View
      accessible
      aria-label={accessibleName}
      className={`gap-1.5 rounded-artwork bg-surfaceRaised p-1 ${isBlank(selection.note) ? "max-w-full" : "w-full"}`}
    >
      <View className="flex-row items-center gap-2 pr-2">
        <CardThumbnail cardId={selection.cardId} />
        <AppText variant="smallStrong" className="shrink">
          {label}
        </AppText>
        {isShared && <Icon name="link" size={15} color={hues.gold.light} />}
      </View>
      <SelectionNote note={selection.note} />
    </View>
  );
}
