import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "@/design-system/layout";

/** Puts buttons side by side, and on separate lines where their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  // On a tablet every label fits in half of the row, so the buttons get equal widths.
  const { isTablet } = useLayout();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children).map((button, index) => (
        <View key={index} className={isTablet ? "flex-1" : "min-w-[38%] max-w-full grow"}>
          {button}
        </View>
      ))}
    </View>
  );
}
