import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import type { ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { PULSE_DURATION_MS } from "@/design-system/motion";

const SCALE_AMPLITUDE = 0.04;

/** Animates the scale while the screen is focused, and stays still under reduced motion. */
export function usePulseStyle(): AnimatedStyle<ViewStyle> {
  const cycleCount = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      const timing = { duration: PULSE_DURATION_MS, easing: Easing.linear };
      cycleCount.set(withRepeat(withTiming(cycleCount.get() + 1, timing), -1));
      return () => cancelAnimation(cycleCount);
    }, [cycleCount, isMotionReduced]),
  );
  return useAnimatedStyle(() => ({
    transform: [{ scale: 1 + SCALE_AMPLITUDE * Math.sin(2 * Math.PI * cycleCount.get()) }],
  }));
}
