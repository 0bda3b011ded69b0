import { useIsFocused } from "expo-router";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { type ScrollViewProps, TextInput, type View, type ViewProps } from "react-native";

import { useIsKeyboardVisible } from "@/components/hooks/use-is-keyboard-visible";

/** Points to keep in view around the input, where they fit. `above` has priority. */
interface InputMargins {
  above: number;
  below: number;
}

interface FocusedInputScroll {
  /** For a view that starts at the top of the scroll content and contains the inputs. */
  containerProps: ViewProps & { ref: RefObject<View | null> };
  scrollViewProps: ScrollViewProps;
}

/**
 * Keeps the focused input in view while the keyboard is open.
 * React Native does not scroll on iOS, and on Android only to the input's bottom edge.
 */
export function useFocusedInputScroll(
  margins: InputMargins,
  scrollToOffset: (offset: number) => void,
): FocusedInputScroll {
  const containerRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [focusCount, setFocusCount] = useState(0);

  const scrollToFocusedInput = useEffectEvent(() => {
    if (containerRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      containerRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height - viewportHeight;
        const offsetWithMarginBelow = Math.max(minOffset + margins.below, scrollOffsetRef.current);
        const offsetWithMargins = Math.min(offsetWithMarginBelow, top - margins.above);
        scrollToOffset(Math.max(0, minOffset, offsetWithMargins));
      },
    );
  });
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (isKeyboardVisible && isScreenFocused) scrollToFocusedInput();
  }, [isKeyboardVisible, isScreenFocused, viewportHeight, focusCount]);

  return {
    containerProps: {
      ref: containerRef,
      collapsable: false,
      onFocus: () => setFocusCount((count) => count + 1),
    },
    scrollViewProps: {
      keyboardShouldPersistTaps: "handled",
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onScroll({ nativeEvent }) {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
    },
  };
}
