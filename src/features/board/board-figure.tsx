import type { ReactElement } from "react";
import { View } from "react-native";

import { BodyFigure, getBodyRegions } from "@/components/body-figure";
import type { Selection } from "@/domain/session";

const FIGURE_HEIGHT = 96;

/** Renders nothing if no selection belongs to a body region. */
export function BoardFigure({ selections }: { selections: Selection[] }): ReactElement | null {
  const regions = getBodyRegions(selections);
  if (regions.length === 0) return null;
  return (
    <View className="items-center">
      <BodyFigure height={FIGURE_HEIGHT} highlightedRegions={regions} />
    </View>
  );
}
