import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "@/design-system/layout";
import { colors, hues } from "@/design-system/tokens";

import { AppText } from "./app-text";
import { useAnnouncement } from "./hooks/accessibility";
import { Icon } from "./icon";

interface NoticeProps {
  message: string;
  kind?: "error" | "information";
  /** Text buttons. */
  children?: ReactNode;
}

/** A message in response to something that just happened; screen readers announce it. */
export function Notice({ message, kind = "error", children }: NoticeProps): ReactElement {
  useAnnouncement(message);
  const { isTablet } = useLayout();
  const isError = kind === "error";
  return (
    <View
      className={`rounded-field border bg-surfaceRaised px-3 ${isTablet ? "flex-row items-center gap-4" : "flex-col"} ${isError ? "border-danger/50" : "border-border"}`}
    >
      <View accessible role="alert" className={`flex-row gap-2 py-2.5 ${isTablet ? "flex-1" : ""}`}>
        <Icon
          name={isError ? "alert-circle-outline" : "information-circle-outline"}
          color={isError ? colors.danger : hues.gold.light}
        />
        <AppText variant="small" className="flex-1" maxFontSizeMultiplier={1.4}>
          {message}
        </AppText>
      </View>
      {children && (
        <View className={`flex-row justify-end gap-x-1 ${isTablet ? "" : "-mt-3 flex-wrap"}`}>
          {children}
        </View>
      )}
    </View>
  );
}
