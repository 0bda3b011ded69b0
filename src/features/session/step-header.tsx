import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { useAnnouncement } from "@/components/hooks/accessibility";
import { useIsKeyboardVisible } from "@/components/hooks/use-is-keyboard-visible";
import { IconButton } from "@/components/icon-button";
import { ContentColumn } from "@/components/screen/content-column";
import { useLayout } from "@/design-system/layout";
import { hues, STEP_HUES } from "@/design-system/tokens";
import { isCardStep, type Step, STEP_BY_DECK } from "@/domain/steps";
import { HelpLink } from "@/features/crisis-support/help-link";
import { useTranslator } from "@/i18n/use-translator";

import { StepProgress } from "./step-progress";
import { TurnBar } from "./turn-bar";
import { useIsCollective } from "./use-is-collective";
import type { SessionNavigation } from "./use-session-navigation";

interface StepHeaderProps {
  step: Step;
  navigation: SessionNavigation;
}

export function StepHeader({ step, navigation }: StepHeaderProps): ReactElement {
  const { t } = useTranslator();
  const { isLargeText, isCompact, isTablet, isShort } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCollective = useIsCollective();
  // A small phone has room for the turn bar or the indicator, not for both.
  const hasIndicatorRow = !isTablet && !(isShort && isCollective);
  // On a small phone the search results need the header's height.
  const isHidden = isKeyboardVisible && isShort && isCardStep(step);
  const phoneHelpClass = isCompact && !isLargeText ? "max-w-[92px]" : "shrink";
  const stepCounter = t("session.stepCounter", { step });
  const phaseName = t(isCompact && step === STEP_BY_DECK.sensation ? "decks.sensation" : `phases.${step}`);
  useAnnouncement(`${stepCounter}: ${phaseName}`);

  const stepLabel = (
    <View accessible>
      <AppText variant="overline" style={{ color: hues[STEP_HUES[step]].deep }}>
        {stepCounter}
      </AppText>
      <AppText variant={isCompact ? "smallStrong" : "bodyStrong"}>{phaseName}</AppText>
    </View>
  );
  return (
    <ContentColumn width="wide" className={`gap-1 pb-1 pt-2 ${isHidden ? "hidden" : "flex"}`}>
      <View className={`flex-row items-center gap-1.5 ${isCompact ? "-mx-2" : "mx-0"}`}>
        <IconButton label={t("common.back")} icon="chevron-back" onPress={navigation.goBack} />
        <View className={isCompact ? "flex-1" : "min-w-[112px] flex-1"}>{!isLargeText && stepLabel}</View>
        {isTablet && (
          <View className="w-[42%]">
            <StepProgress step={step} />
          </View>
        )}
        <View className={isTablet ? "flex-1 items-end" : phoneHelpClass}>
          <HelpLink />
        </View>
        <IconButton label={t("common.close")} icon="close" onPress={navigation.exitToHome} />
      </View>
      {isLargeText && stepLabel}
      {/* On a phone the keyboard leaves no room for more than the first row. */}
      <View className={isKeyboardVisible && !isTablet ? "hidden" : "flex gap-1"}>
        {hasIndicatorRow && <StepProgress step={step} />}
        {isCardStep(step) && <TurnBar />}
      </View>
    </ContentColumn>
  );
}
