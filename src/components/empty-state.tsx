import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "@/design-system/layout";
import { colors } from "@/design-system/tokens";

import { AppText } from "./app-text";
import { useAnnouncement } from "./hooks/accessibility";
import { Icon, type IconName } from "./icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
  /** A button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactElement {
  useAnnouncement(title);
  const { sizeClass } = useLayout();
  const isLarge = sizeClass === "tablet";
  return (
    <View
      className={`w-full items-center gap-2 self-center px-2 ${isLarge ? "max-w-[520px] py-20" : "max-w-[360px] py-6"}`}
    >
      {sizeClass !== "short" && (
        <View className="mb-2 rounded-pill bg-primary/5 p-3">
          <View className="rounded-pill bg-primary/10 p-5">
            <Icon name={icon} size={isLarge ? 56 : 32} color={colors.primary} />
          </View>
        </View>
      )}
      <AppText role="heading" variant={isLarge ? "title" : "heading"} className="text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {body}
      </AppText>
      {children && <View className="mt-3 w-[260px] max-w-full">{children}</View>}
    </View>
  );
}
