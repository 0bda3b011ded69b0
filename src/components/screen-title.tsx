import type { ReactElement } from "react";
import { View } from "react-native";

import { useLayout } from "@/design-system/layout";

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
  const { isCompact, isTablet } = useLayout();
  const maxWidthClass = isTablet ? "max-w-[560px]" : "max-w-[360px]";
  const alignment = isCentered ? `${maxWidthClass} self-center text-center` : "";
  return (
    <View className="gap-1.5">
      <AppText
        ref={headingRef}
        role="heading"
        variant={isCompact || (isSmall && !isTablet) ? "title" : "display"}
        className={isCentered ? `${alignment} px-4` : ""}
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
