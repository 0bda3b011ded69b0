import type { ReactElement } from "react";
import { View } from "react-native";

import { Orb } from "@/components/orb/orb";
import { ReadProblemNotice } from "@/components/read-problem-notice";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenTitle } from "@/components/screen-title";
import { useLayout } from "@/design-system/layout";
import { BrandHeader } from "@/features/home/brand-header";
import { DraftBanner } from "@/features/home/draft-banner";
import { PracticeSummary } from "@/features/home/practice-summary";
import { StartButton } from "@/features/home/start-button";
import { Welcome } from "@/features/home/welcome";
import { useTranslator } from "@/i18n/use-translator";
import { useHasDraft, useHistory } from "@/store/stores-provider";

const ORB_DIAMETERS = { short: 130, regular: 210, tablet: 320 };

export default function HomeScreen(): ReactElement {
  const { t } = useTranslator();
  const { isWide, isTablet, sizeClass } = useLayout();
  const hasDraft = useHasDraft();
  const hasSessions = useHistory(({ sessionKeys }) => sessionKeys.length > 0);
  const isEmpty = !hasDraft && !hasSessions;
  const orb = <Orb size={ORB_DIAMETERS[sizeClass]} />;
  const startSection = (
    <>
      {orb}
      <ScreenTitle title={t(hasDraft ? "home.draftTitle" : "home.title")} isCentered />
      <DraftBanner />
      <StartButton label={t("home.start")} />
    </>
  );
  const hasTwoColumns = isWide && (hasSessions || isEmpty);
  const columnClass = hasTwoColumns ? "flex-1 gap-4" : "gap-4";
  return (
    <ScreenFrame>
      <ScreenBody header={<BrandHeader />} width={hasTwoColumns ? "split" : "narrow"} isCentered={isTablet}>
        <ReadProblemNotice />
        <View className={hasTwoColumns ? "flex-row items-center gap-12" : "gap-4"}>
          <View className={columnClass}>{isEmpty ? orb : startSection}</View>
          {isEmpty && (
            <View className={columnClass}>
              <Welcome />
            </View>
          )}
          {hasSessions && (
            <View className={columnClass}>
              <PracticeSummary />
            </View>
          )}
        </View>
      </ScreenBody>
    </ScreenFrame>
  );
}
