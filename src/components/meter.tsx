import type { ReactElement } from "react";
import { View } from "react-native";

import { type Hue, hues } from "@/design-system/tokens";

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  hue?: Hue;
}

/** A decorative bar; the number that it stands for is always written beside it. */
export function Meter({ fraction, hue = "lilac" }: MeterProps): ReactElement {
  return (
    <View className="h-1.5 rounded-pill bg-surfaceRaised">
      <View
        className="h-1.5 rounded-pill"
        style={{ width: `${fraction * 100}%`, backgroundColor: hues[hue].deep }}
      />
    </View>
  );
}
