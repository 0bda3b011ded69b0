import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsKeyboardVisible } from "@/components/hooks/use-is-keyboard-visible";

import { ContentColumn, type ContentWidth } from "./content-column";

const MIN_BOTTOM_PADDING = 12;

interface ScreenFooterProps {
  width?: ContentWidth;
  children: ReactNode;
}

/** Holds the main button, clear of the home indicator and above the keyboard, where it overlaps no content. */
export function ScreenFooter({ width, children }: ScreenFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View
      className={`rounded-t-panel border-t border-border bg-surface pt-3 ${isKeyboardVisible ? "mt-0" : "-mt-6"}`}
      style={{ paddingBottom: isKeyboardVisible ? MIN_BOTTOM_PADDING : bottom + MIN_BOTTOM_PADDING }}
    >
      <ContentColumn width={width} className="gap-2">
        {children}
      </ContentColumn>
    </View>
  );
}
