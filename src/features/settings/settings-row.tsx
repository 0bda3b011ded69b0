import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { RowIcon } from "@/components/row-icon";
import { Touchable } from "@/components/touchable";
import { colors, cornerRadii } from "@/design-system/tokens";

interface SettingsRowProps {
  label: string;
  icon: IconName;
  hint?: string;
  value?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Set on a row that opens a control below it instead of another screen. */
  isExpanded?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  label,
  icon,
  hint,
  value,
  isDestructive,
  isBusy,
  isExpanded,
  onPress,
}: SettingsRowProps): ReactElement {
  const expansionChevron = isExpanded ? "chevron-up" : "chevron-down";
  const chevron = isExpanded === undefined ? "chevron-forward" : expansionChevron;
  return (
    <Touchable
      label={[label, value, hint].filter(Boolean).join(". ")}
      radius={cornerRadii.field}
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <View className="min-h-14 flex-row items-center gap-3 p-3">
        <RowIcon name={icon} color={isDestructive ? colors.danger : colors.primary} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <AppText variant="bodyStrong" tone={isDestructive ? "danger" : "default"} className="shrink">
              {label}
            </AppText>
            {value !== undefined && (
              <AppText variant="bodyStrong" tone="primary">
                {value}
              </AppText>
            )}
          </View>
          {hint !== undefined && (
            <AppText variant="small" tone="secondary">
              {hint}
            </AppText>
          )}
        </View>
        <View className="w-5 items-center">
          {isBusy ? (
            <ActivityIndicator color={colors.primary} aria-hidden />
          ) : (
            <Icon name={chevron} size={18} color={colors.textMuted} />
          )}
        </View>
      </View>
    </Touchable>
  );
}
