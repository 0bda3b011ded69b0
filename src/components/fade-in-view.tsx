import { type ReactElement, type ReactNode, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from "react-native-reanimated";

import { FADE_DURATION_MS } from "@/design-system/motion";

interface FadeInViewProps {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in on mount. Under reduced motion Reanimated skips both the delay and the timing. */
export function FadeInView({ delayMs = 0, style, children }: FadeInViewProps): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withTiming(1, { duration: FADE_DURATION_MS })));
  }, [opacity, delayMs]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
