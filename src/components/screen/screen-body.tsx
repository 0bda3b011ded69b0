import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, TextInput, View } from "react-native";

import { useIsKeyboardVisible } from "@/components/hooks/use-is-keyboard-visible";
import { useLayout } from "@/design-system/layout";

import { ContentColumn, type ContentWidth } from "./content-column";

/** Room for the rounded top of a footer or tab bar, which overlaps the scrolling content. */
export const CONTENT_BOTTOM_PADDING = 64;
const FOCUSED_INPUT_MARGIN = 32;

interface ScreenBodyProps {
  /** Fixed above the content; with large text it scrolls away with it. */
  header?: ReactNode;
  width?: ContentWidth;
  isCentered?: boolean;
  children: ReactNode;
}

/** The scrolling part of a screen. When the keyboard shrinks it, the focused input stays in view. */
export function ScreenBody({ header, width, isCentered = false, children }: ScreenBodyProps): ReactElement {
  const { hasScrollingHeader } = useLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (!isKeyboardVisible || contentRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + FOCUSED_INPUT_MARGIN - viewportHeight;
        scrollViewRef.current?.scrollTo({ y: Math.min(top, Math.max(minOffset, scrollOffsetRef.current)) });
      },
    );
  }, [isKeyboardVisible, viewportHeight]);

  return (
    <>
      {!hasScrollingHeader && header}
      <ScrollView
        ref={scrollViewRef}
        className="flex-1"
        contentContainerClassName="grow"
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <View
          ref={contentRef}
          collapsable={false}
          className="grow"
          style={{ paddingBottom: CONTENT_BOTTOM_PADDING }}
        >
          {hasScrollingHeader && header}
          <ContentColumn width={width} className={`grow gap-4 pt-2 ${isCentered ? "justify-center" : ""}`}>
            {children}
          </ContentColumn>
        </View>
      </ScrollView>
    </>
  );
}
