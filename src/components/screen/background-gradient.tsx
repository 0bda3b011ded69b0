import { memo, type ReactElement, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { FadeInView } from "@/components/fade-in-view";
import { colors, type Hue, hues } from "@/design-system/tokens";

/** Soft light behind a screen's content. A new `hue` fades in over the previous one. */
export const BackgroundGradient = memo(function BackgroundGradient({ hue }: { hue: Hue }): ReactElement {
  const [transition, setTransition] = useState({ from: hue, to: hue });
  if (transition.to !== hue) setTransition({ from: transition.to, to: hue });
  return (
    <View aria-hidden className="absolute left-0 right-0 top-0 h-[460px]">
      <Glow hue={transition.from} />
      {transition.to !== transition.from && (
        <FadeInView key={transition.to} style={StyleSheet.absoluteFill}>
          <Glow hue={transition.to} />
        </FadeInView>
      )}
    </View>
  );
});

function Glow({ hue }: { hue: Hue }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={gradientId} cx="82" cy="0" r="100" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={hues[hue].deep} stopOpacity={0.2} />
          <Stop offset="0.5" stopColor={hues[hue].deep} stopOpacity={0.06} />
          <Stop offset="1" stopColor={hues[hue].deep} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100" height="100" fill={colors.background} />
      <Rect width="100" height="100" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
