import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { navigateBack } from "@/components/navigation";
import { useTranslator } from "@/i18n/use-translator";

import { ContentColumn } from "./content-column";

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack = navigateBack, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslator();
  return (
    <ContentColumn width="wide" className="flex-row flex-wrap items-center gap-x-3 py-2">
      <IconButton label={t("common.back")} icon="chevron-back" onPress={onBack} />
      {title !== undefined && (
        <AppText role="heading" variant="bodyStrong" className="shrink">
          {title}
        </AppText>
      )}
      <View className="min-w-[40%] flex-1 flex-row items-center justify-end gap-1.5">{children}</View>
    </ContentColumn>
  );
}
