import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { OrbRing, OrbSphere } from "./orb-drawing";
import { usePulseStyle } from "./use-pulse-style";

/** The ring has no points at the bottom, so the text below can start inside the square. */
const VISIBLE_HEIGHT_RATIO = 0.86;

export function Orb({ size }: { size: number }): ReactElement {
  const pulseStyle = usePulseStyle();
  return (
    <View aria-hidden className="self-center" style={{ width: size, height: size * VISIBLE_HEIGHT_RATIO }}>
      <Animated.View style={[{ width: size, height: size }, pulseStyle]}>
        <OrbSphere size={size} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <OrbRing size={size} />
      </View>
    </View>
  );
}
