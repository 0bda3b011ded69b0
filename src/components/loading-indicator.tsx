import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { colors } from "@/design-system/tokens";

import { AppText } from "./app-text";

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} className="items-center gap-3 py-6">
      <ActivityIndicator color={colors.primary} aria-hidden />
      <AppText variant="small" tone="secondary" className="text-center">
        {label}
      </AppText>
    </View>
  );
}
