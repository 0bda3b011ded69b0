import type { ReactElement } from "react";
import { View } from "react-native";

import { CardThumbnail } from "./card-thumbnail";

interface ThumbnailStackProps {
  cardIds: (string | undefined)[];
  size: number;
  /** The part of each thumbnail's width that the next one covers. */
  overlap: number;
}

/** Decorative thumbnails, each rotated in proportion to its distance from the centre. */
export function ThumbnailStack({ cardIds, size, overlap }: ThumbnailStackProps): ReactElement {
  return (
    <View aria-hidden className="flex-row justify-center">
      {cardIds.map((cardId, index) => {
        const offset = index - (cardIds.length - 1) / 2;
        return (
          <View
            key={index}
            className="bg-surface p-0.5"
            style={{
              borderRadius: size * 0.3 + 2,
              marginLeft: index === 0 ? 0 : -size * overlap,
              transform: [{ translateY: offset * offset * size * 0.04 }, { rotate: `${offset * 7}deg` }],
            }}
          >
            <CardThumbnail cardId={cardId} size={size} />
          </View>
        );
      })}
    </View>
  );
}
