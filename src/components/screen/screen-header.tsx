import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { useNavigateBack } from "@/components/hooks/use-navigate-back";
import { IconButton } from "@/components/icon-button";
import { useLayout } from "@/design-system/layout";
import { useTranslator } from "@/i18n/use-translator";

import { ContentColumn } from "./content-column";

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslator();
  const { isCompact, isLargeText } = useLayout();
  const navigateBack = useNavigateBack();
  return (
    <ContentColumn width="wide">
      <View
        className={`flex-row gap-x-2 py-2 ${isCompact ? "-mx-2" : "mx-0"} ${isLargeText && children ? "items-start" : "items-center"}`}
      >
        <IconButton label={t("common.back")} icon="chevron-back" onPress={onBack ?? navigateBack} />
        {title !== undefined && (
          <AppText role="heading" variant="bodyStrong" className="shrink">
            {title}
          </AppText>
        )}
        <View
          className={`flex-1 flex-row items-center justify-end gap-x-1.5 ${isLargeText ? "flex-wrap-reverse" : ""}`}
        >
          {children}
        </View>
      </View>
    </ContentColumn>
  );
}
