import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

export function Panel({ className = "", ...props }: ViewProps): ReactElement {
  return <View className={`rounded-panel border border-border bg-surface ${className}`} {...props} />;
}
