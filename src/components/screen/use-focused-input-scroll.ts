import { useIsFocused } from "expo-router";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { type ScrollViewProps, TextInput, type View, type ViewProps } from "react-native";

import { useIsKeyboardVisible } from "@/components/hooks/use-is-keyboard-visible";

const MIN_SPACE_ABOVE = 8;

interface FocusedInputScroll {
  /** For a view that starts at the top of the scroll content and contains the inputs. */
  containerProps: ViewProps & { ref: RefObject<View | null> };
  scrollViewProps: ScrollViewProps;
}

/**
 * Keeps the focused input in view while the keyboard is open, with `spaceBelow` points under it where they fit.
 * React Native does not scroll on iOS, and on Android only to the input's bottom edge.
 */
export function useFocusedInputScroll(
  spaceBelow: number,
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
        const minOffset = top + height + spaceBelow - viewportHeight;
        const maxOffset = Math.max(0, top - MIN_SPACE_ABOVE);
        scrollToOffset(Math.min(maxOffset, Math.max(minOffset, scrollOffsetRef.current)));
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
