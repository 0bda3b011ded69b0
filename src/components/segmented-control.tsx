import type { ReactElement } from "react";
import { View } from "react-native";

import { cornerRadii } from "@/design-system/tokens";

import { AppText } from "./app-text";
import type { OptionGroupProps } from "./chip-group";
import { Touchable } from "./touchable";

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      className="flex-row flex-wrap rounded-panel bg-highlight/[0.07]"
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            radius={cornerRadii.panel}
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChecked}
            style={{ flexGrow: 1 }}
            onPress={() => onChange(option.value)}
          >
            <View
              className={`m-1 min-h-10 items-center justify-center rounded-panel px-3 ${isChecked ? "bg-primary" : "bg-transparent"}`}
            >
              <AppText variant="bodyStrong" tone={isChecked ? "onPrimary" : "secondary"}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
