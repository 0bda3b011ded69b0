import type { ReactElement } from "react";
import { View } from "react-native";

import { type Hue, hues, cornerRadii } from "@/design-system/tokens";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  role: "button" | "radio";
  isChecked?: boolean;
  hue?: Hue;
  onPress: () => void;
}

/** A 40-point pill inside a 48-point touch target; the margin spaces neighbouring chips. */
export function Chip({ label, role, isChecked, hue = "lilac", onPress }: ChipProps): ReactElement {
  return (
    <Touchable
      radius={cornerRadii.panel}
      label={label}
      role={role}
      aria-checked={isChecked}
      style={{ maxWidth: "100%" }}
      onPress={onPress}
    >
      <View
        className="mx-[3px] my-1 min-h-10 min-w-11 items-center justify-center rounded-panel border border-controlBorder/70 px-3 py-1"
        style={isChecked && { backgroundColor: hues[hue].deep, borderColor: hues[hue].deep }}
      >
        <AppText variant="smallStrong" tone={isChecked ? "onPrimary" : "secondary"} className="max-w-full">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
