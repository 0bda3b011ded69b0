import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { CONTENT_WIDTHS } from "@/design-system/layout";
import { SCREEN_PADDING } from "@/design-system/tokens";

export type ContentWidth = keyof typeof CONTENT_WIDTHS;

interface ContentColumnProps extends ViewProps {
  width?: ContentWidth;
}

/** Pads its content and centres it on screens wider than `width`. */
export function ContentColumn({
  width = "narrow",
  className = "",
  ...props
}: ContentColumnProps): ReactElement {
  return (
    <View
      className={`w-full self-center ${className}`}
      style={{ paddingHorizontal: SCREEN_PADDING, maxWidth: CONTENT_WIDTHS[width] + 2 * SCREEN_PADDING }}
      {...props}
    />
  );
}
