import Constants from "expo-constants";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { LanguagePicker } from "@/components/language-picker";
import { ReadProblemNotice } from "@/components/read-problem-notice";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenTitle } from "@/components/screen-title";
import { SectionLabel } from "@/components/section-label";
import { useLayout } from "@/design-system/layout";
import { CarePanel } from "@/features/crisis-support/care-panel";
import { HelpLink } from "@/features/crisis-support/help-link";
import { DataPanel } from "@/features/settings/data-panel";
import { RemindersPanel } from "@/features/settings/reminders-panel";
import { useTranslator } from "@/i18n/use-translator";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslator();
  const { isWide } = useLayout();
  const columnClass = isWide ? "flex-1 gap-3" : "gap-3";
  return (
    <ScreenFrame>
      <ScreenBody width="wide">
        <View className="-mb-2 flex-row flex-wrap items-center justify-between pt-2">
          <ScreenTitle title={t("tabs.settings")} />
          <HelpLink hasIcon />
        </View>
        <ReadProblemNotice />
        <View className={isWide ? "flex-row gap-6" : "gap-3"}>
          <View className={columnClass}>
            <SectionLabel label={t("settings.language")} />
            <LanguagePicker />
            <SectionLabel label={t("settings.practice")} />
            <RemindersPanel />
          </View>
          <View className={columnClass}>
            <SectionLabel label={t("settings.data")} />
            <DataPanel />
            <SectionLabel label={t("settings.care")} />
            <CarePanel />
          </View>
        </View>
        <AppText variant="small" tone="muted" className="text-center">
          {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
        </AppText>
      </ScreenBody>
    </ScreenFrame>
  );
}
