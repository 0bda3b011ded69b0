import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { useLayout } from "@/design-system/layout";
import { colors } from "@/design-system/tokens";

import { getArtwork } from "./card-appearance";
import { GradientFill } from "./gradient-fill";
import { getStarPath } from "./motif";

interface PhraseFaceProps {
  /** Undefined for a custom phrase. */
  cardId: string | undefined;
  text: string;
  description?: string;
  /** For narrow columns: smaller text, with the stars above and below it instead of beside it. */
  isCompact?: boolean;
}

export const PhraseFace = memo(function PhraseFace({
  cardId,
  text,
  description,
  isCompact = false,
}: PhraseFaceProps): ReactElement {
  const { isLargeText } = useLayout();
  const { hue, order } = getArtwork(cardId);
  // The pin icon covers the large star completely and clears the small one.
  const starsPath = getStarPath(17, 17, 7 + (order % 3)) + getStarPath(42 + (order % 4) * 4, 8, 3.5);
  const regularPadding = isLargeText ? "px-3 py-8" : "px-10 py-5";
  const stars = (
    <Svg aria-hidden width={60} height={28}>
      <Path d={starsPath} fill={colors.highlight} fillOpacity={0.7} />
    </Svg>
  );
  return (
    <View
      className={`min-h-24 grow justify-center gap-1 overflow-hidden rounded-field ${isCompact ? "px-2.5 py-6" : regularPadding}`}
    >
      <GradientFill hue={hue} />
      <View className="absolute left-0 top-0">{stars}</View>
      <View className="absolute bottom-0 right-0" style={{ transform: [{ rotate: "180deg" }] }}>
        {stars}
      </View>
      <AppText variant={isCompact ? "compactPhrase" : "phrase"} tone="onPrimary" className="text-center">
        {text}
      </AppText>
      {description !== undefined && (
        <AppText variant="small" tone="onPrimary" className="text-center">
          {description}
        </AppText>
      )}
    </View>
  );
});
