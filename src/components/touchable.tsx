import type { ReactElement } from "react";
import type { AccessibilityProps, Role, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { colors, cornerRadii } from "@/design-system/tokens";

interface TouchableProps extends Pick<
  AccessibilityProps,
  "aria-checked" | "aria-selected" | "aria-expanded"
> {
  label: string;
  role?: Role;
  radius?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactElement;
}

/** The base of every button and chip. Paper's own Button and Chip cut their labels to one line. */
export function Touchable({
  label,
  role = "button",
  radius = cornerRadii.pill,
  isDisabled = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={isDisabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[{ borderRadius: radius }, style]}
      {...props}
    />
  );
}
