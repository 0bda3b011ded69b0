import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

/** Puts buttons side by side, and on separate lines where their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children).map((button, index) => (
        <View key={index} className="min-w-[38%] max-w-full grow">
          {button}
        </View>
      ))}
    </View>
  );
}
