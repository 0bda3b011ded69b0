import type { ReactElement } from "react";

import type { Hue } from "@/design-system/tokens";

import { Chip } from "./chip";
import { ChipRow } from "./chip-row";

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

/** A single choice among chips. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCentered,
}: OptionGroupProps<Value> & { isCentered?: boolean }): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} style={isCentered && { justifyContent: "center" }}>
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
    </ChipRow>
  );
}
