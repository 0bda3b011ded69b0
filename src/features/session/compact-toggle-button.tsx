import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { useLayout } from "@/design-system/layout";
import { colors, cornerRadii } from "@/design-system/tokens";

interface CompactToggleButtonProps {
  label: string;
  icon: IconName;
  role: "button" | "checkbox" | "radio";
  isActive: boolean;
  onPress: () => void;
}

/** An alternative to choosing from the grid. */
export function CompactToggleButton({
  label,
  icon,
  role,
  isActive,
  onPress,
}: CompactToggleButtonProps): ReactElement {
  // On a tablet it shares a row with the search field, and Yoga would give a growing button the whole row.
  const { isTablet } = useLayout();
  return (
    <Touchable
      radius={cornerRadii.panel}
      label={label}
      role={role}
      aria-checked={role === "button" ? undefined : isActive}
      style={{ flexGrow: isTablet ? 0 : 1, maxWidth: "100%" }}
      onPress={onPress}
    >
      <View
        className={`my-1 min-h-10 flex-row items-center justify-center gap-1.5 rounded-panel border px-3 py-1 ${isActive ? "border-solid border-text bg-surfaceSelected" : "border-dashed border-controlBorder bg-transparent"}`}
      >
        <Icon
          name={isActive ? "checkmark-circle" : icon}
          size={18}
          color={isActive ? colors.text : colors.textSecondary}
        />
        <AppText variant="smallStrong" tone={isActive ? "default" : "secondary"} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
