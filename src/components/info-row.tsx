import type { ReactElement } from "react";
import { View } from "react-native";

import { colors } from "@/design-system/tokens";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

interface InfoRowProps {
  icon: IconName;
  title?: string;
  body?: string;
}

export function InfoRow({ icon, title, body }: InfoRowProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={22} color={colors.primary} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        {body !== undefined && (
          <AppText variant="small" tone="secondary">
            {body}
          </AppText>
        )}
      </View>
    </View>
  );
}
