import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors } from "@/design-system/tokens";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const RADIUS = 28;

const APPEARANCES = {
  primary: { className: "border-primary bg-primary", color: colors.onPrimary },
  danger: { className: "border-danger bg-danger", color: colors.onPrimary },
  outline: { className: "border-controlBorder bg-transparent", color: colors.text },
  dangerOutline: { className: "border-controlBorder bg-transparent", color: colors.danger },
  dashed: { className: "border-dashed border-controlBorder bg-transparent", color: colors.text },
  disabled: { className: "border-surfaceSelected bg-surfaceSelected", color: colors.textMuted },
} as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` as the accessible name where the label alone is ambiguous. */
  accessibleName?: string;
  variant?: Exclude<keyof typeof APPEARANCES, "disabled">;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibleName = label,
  variant = "primary",
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  onPress,
}: ButtonProps): ReactElement {
  const { className, color } = APPEARANCES[isDisabled ? "disabled" : variant];
  // The hidden label keeps the button at its size while the spinner shows.
  const contentColor = isBusy ? colors.transparent : color;
  return (
    <Touchable label={accessibleName} radius={RADIUS} isDisabled={isDisabled || isBusy} onPress={onPress}>
      <View
        className={`min-h-14 flex-row items-center justify-center gap-2 border px-4 py-2 ${className}`}
        style={{ borderRadius: RADIUS }}
      >
        {icon && <Icon name={icon} color={contentColor} />}
        <AppText variant="button" className="shrink text-center" style={{ color: contentColor }}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={contentColor} />}
        {isBusy && <ActivityIndicator color={color} style={StyleSheet.absoluteFill} aria-hidden />}
      </View>
    </Touchable>
  );
}
