import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { colors } from "@/design-system/tokens";

import { getArtwork } from "./card-appearance";
import { GradientFill } from "./gradient-fill";

interface CardThumbnailProps {
  cardId: string | undefined;
  size?: number;
}

export const CardThumbnail = memo(function CardThumbnail({
  cardId,
  size = 38,
}: CardThumbnailProps): ReactElement {
  const { hue, glyph: CardGlyph } = getArtwork(cardId);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <GradientFill hue={hue} />
      <CardGlyph
        weight="duotone"
        color={colors.onPrimary}
        size={Math.round(size * 0.6)}
        style={{ position: "absolute" }}
      />
    </View>
  );
});
