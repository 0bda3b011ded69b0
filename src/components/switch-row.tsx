import type { ReactElement } from "react";
import { View } from "react-native";

import { cornerRadii } from "@/design-system/tokens";

import { AppText } from "./app-text";
import type { IconName } from "./icon";
import { RowIcon } from "./row-icon";
import { Touchable } from "./touchable";

interface SwitchRowProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that the label is part of the touch target. */
export function SwitchRow({ label, icon, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      radius={cornerRadii.field}
      onPress={() => onChange(!isOn)}
    >
      <View className="min-h-14 flex-row items-center gap-3 px-3 py-2">
        <RowIcon name={icon} />
        <AppText variant="bodyStrong" className="flex-1" maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
        <View
          className={`h-8 w-[52px] justify-center rounded-pill border-2 px-0.5 ${isOn ? "items-end border-primary bg-primary" : "items-start border-controlBorder bg-surfaceRaised"}`}
        >
          <View className={`h-6 w-6 rounded-pill ${isOn ? "bg-onPrimary" : "bg-textMuted"}`} />
        </View>
      </View>
    </Touchable>
  );
}
