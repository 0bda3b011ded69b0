import type { ReactElement } from "react";
import { View } from "react-native";

import { colors, cornerRadii } from "@/design-system/tokens";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface TextButtonProps {
  label: string;
  icon?: IconName;
  tone?: "primary" | "danger";
  onPress: () => void;
}

export function TextButton({ label, icon, tone = "primary", onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      radius={cornerRadii.field}
      style={{ flexShrink: 1, maxWidth: "100%" }}
      onPress={onPress}
    >
      <View className="min-h-12 min-w-12 flex-row items-center justify-center gap-1.5 px-1.5">
        {icon && <Icon name={icon} size={18} color={colors[tone]} />}
        <AppText variant="smallStrong" tone={tone} className="shrink text-center" maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
