import type { ReactElement } from "react";
import { View } from "react-native";

import { colors } from "@/design-system/tokens";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  label: string;
  icon: IconName;
  isFilled?: boolean;
  isDisabled?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
}

export function IconButton({
  label,
  icon,
  isFilled = true,
  isDisabled,
  isExpanded,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} isDisabled={isDisabled} aria-expanded={isExpanded} onPress={onPress}>
      <View className={`h-12 w-12 items-center justify-center ${isFilled ? "bg-highlight/[0.07]" : ""}`}>
        <Icon name={icon} size={22} color={isDisabled ? colors.figure : colors.text} />
      </View>
    </Touchable>
  );
}
