import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import type { IconName } from "./icon";
import { RowIcon } from "./row-icon";

interface InfoRowProps {
  icon: IconName;
  title?: string;
  body?: string;
}

export function InfoRow({ icon, title, body }: InfoRowProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <RowIcon name={icon} />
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
