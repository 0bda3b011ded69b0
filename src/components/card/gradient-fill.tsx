import { type ReactElement, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { type Hue, hues } from "@/design-system/tokens";

interface GradientFillProps {
  hue: Hue;
  /** A motif drawn over the gradient, in a 160 × 160 box that is cropped to the parent's shape. */
  children?: ReactNode;
}

/** Fills its parent, which must clip it. Without a motif the gradient stretches instead of being cropped. */
export function GradientFill({ hue, children }: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    // Yoga resolves an absolute view's percentage size without the parent's padding, so insets size a wrapper.
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 160 160"
        preserveAspectRatio={children ? "xMidYMid slice" : "none"}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0.15" y1="0.1" x2="0.85" y2="0.9">
            <Stop offset="0" stopColor={hues[hue].light} />
            <Stop offset="1" stopColor={hues[hue].deep} />
          </LinearGradient>
        </Defs>
        <Rect width="160" height="160" fill={`url(#${gradientId})`} />
        {children}
      </Svg>
    </View>
  );
}
