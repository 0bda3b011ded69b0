import type { Icon as Glyph } from "phosphor-react-native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { colors, type Hue } from "@/design-system/tokens";
import type { Deck } from "@/domain/steps";

import { GradientFill } from "./gradient-fill";
import { Motif } from "./motif";

/** Below this height the disc takes a larger share, so that its glyph stays legible. */
const COMPACT_HEIGHT_THRESHOLD = 70;
const MAX_DISC_SIZE = 124;

export interface Artwork {
  hue: Hue;
  glyph: Glyph;
  deck: Deck;
  order: number;
}

interface CardArtworkProps extends Artwork {
  height: number;
}

export const CardArtwork = memo(function CardArtwork({
  hue,
  glyph: CardGlyph,
  deck,
  order,
  height,
}: CardArtworkProps): ReactElement {
  const discSize = Math.min(
    Math.round(height * (height < COMPACT_HEIGHT_THRESHOLD ? 0.78 : 0.62)),
    MAX_DISC_SIZE,
  );
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-artwork"
      style={{ height }}
    >
      <GradientFill hue={hue}>
        <Motif deck={deck} order={order} />
      </GradientFill>
      <View
        className="items-center justify-center rounded-pill bg-highlight/60"
        style={{ width: discSize, height: discSize }}
      >
        <CardGlyph weight="duotone" color={colors.onPrimary} size={Math.round(discSize * 0.62)} />
      </View>
    </View>
  );
});
