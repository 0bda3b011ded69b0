import { useIsFocused } from "expo-router";
import { type RefObject, useEffect, useRef } from "react";
import { AccessibilityInfo, type Text } from "react-native";

/** A screen reader ignores a focus request for a view that is not laid out yet. */
const FOCUS_DELAY_MS = 150;

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces `message` when it appears or changes, unless its screen is covered by another. */
export function useAnnouncement(message: string | undefined): void {
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (isScreenFocused && message !== undefined) announceMessage(message);
  }, [message, isScreenFocused]);
}

/** Returns a ref for a heading that takes the screen reader's focus when it mounts or its screen returns. */
export function useInitialFocus(): RefObject<Text | null> {
  const headingRef = useRef<Text>(null);
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (!isScreenFocused) return;
    const timeout = setTimeout(() => {
      if (headingRef.current) AccessibilityInfo.sendAccessibilityEvent(headingRef.current, "focus");
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isScreenFocused]);
  return headingRef;
}
