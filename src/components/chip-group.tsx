import type { ReactElement } from "react";
import { View } from "react-native";

import type { Hue } from "@/design-system/tokens";

import { Chip } from "./chip";

export interface Option<Value> {
  value: Value;
  label: string;
  hue?: Hue;
}

export interface OptionGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among chips, which wrap onto as many lines as they need. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="mx-[-3px] flex-row flex-wrap">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          hue={option.hue}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
