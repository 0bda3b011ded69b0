import type { ReactElement } from "react";
import { View } from "react-native";

import { type Layout, useLayout } from "@/design-system/layout";

import { AppText } from "./app-text";
import { useInitialFocus } from "./hooks/accessibility";

interface ScreenTitleProps {
  title: string;
  body?: string;
  isCentered?: boolean;
  isSmall?: boolean;
}

/** The main heading of a screen or step, with one sentence below it. It takes the screen reader's focus. */
export function ScreenTitle({
  title,
  body,
  isCentered = false,
  isSmall = false,
}: ScreenTitleProps): ReactElement {
  const headingRef = useInitialFocus();
  const layout = useLayout();
  const maxWidthClass = layout.isTablet ? "max-w-[460px]" : "max-w-[360px]";
  const alignment = isCentered ? `${maxWidthClass} self-center text-center` : "";
  return (
    <View className="gap-1.5">
      <AppText
        ref={headingRef}
        role="heading"
        variant={getTitleVariant(layout, isSmall)}
        className={isCentered && !layout.isCompact ? `${alignment} px-4` : alignment}
      >
        {title}
      </AppText>
      {body !== undefined && (
        <AppText variant={isSmall ? "small" : "body"} tone="secondary" className={alignment}>
          {body}
        </AppText>
      )}
    </View>
  );
}

function getTitleVariant(
  { isCompact, isShort, isTablet }: Layout,
  isSmall: boolean,
): "display" | "title" | "heading" {
  if (isSmall && isCompact && isShort) return "heading";
  return isCompact || (isSmall && !isTablet) ? "title" : "display";
}
