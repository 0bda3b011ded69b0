import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** Wraps chips onto as many lines as they need. The negative margin cancels the outer chips' own. */
export function ChipRow(props: ViewProps): ReactElement {
  return <View collapsable={false} className="mx-[-3px] flex-row flex-wrap" {...props} />;
}
