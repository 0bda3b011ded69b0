import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { useLayout } from "@/design-system/layout";
import { useTranslator } from "@/i18n/use-translator";

/** The chart's x axis. A tablet has room for a date under every bar; a phone labels the two ends. */
export function WeekLabels({ dates }: { dates: string[] }): ReactElement {
  const { t } = useTranslator();
  const { isTablet } = useLayout();
  if (isTablet) {
    return (
      <View className="flex-row px-[26px]">
        {dates.map((date) => (
          <AppText key={date} variant="caption" tone="secondary" className="flex-1 text-center">
            {date}
          </AppText>
        ))}
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 px-4">
      <AppText variant="small" tone="secondary">
        {dates[0]}
      </AppText>
      <AppText variant="small" tone="secondary">
        {t("progress.thisWeek")}
      </AppText>
    </View>
  );
}
