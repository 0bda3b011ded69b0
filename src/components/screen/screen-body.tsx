import { type ReactElement, type ReactNode, useRef } from "react";
import { ScrollView, View } from "react-native";

import { useLayout } from "@/design-system/layout";

import { ContentColumn, type ContentWidth } from "./content-column";
import { useFocusedInputScroll } from "./use-focused-input-scroll";

/** Room for the rounded top of a footer or tab bar, which overlaps the scrolling content. */
export const CONTENT_BOTTOM_PADDING = 64;
/** Room for a field's label and its error message. */
const INPUT_MARGINS = { above: 40, below: 32 };

export interface ScreenBodyProps {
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
  const { containerProps, scrollViewProps } = useFocusedInputScroll(INPUT_MARGINS, (y) =>
    scrollViewRef.current?.scrollTo({ y }),
  );
  return (
    <>
      {!hasScrollingHeader && header}
      <ScrollView
        ref={scrollViewRef}
        className="flex-1"
        contentContainerClassName="grow"
        indicatorStyle="white"
        {...scrollViewProps}
      >
        <View {...containerProps} className="grow" style={{ paddingBottom: CONTENT_BOTTOM_PADDING }}>
          {hasScrollingHeader && header}
          <ContentColumn width={width} className={`grow gap-4 pt-2 ${isCentered ? "justify-center" : ""}`}>
            {children}
          </ContentColumn>
        </View>
      </ScrollView>
    </>
  );
}
