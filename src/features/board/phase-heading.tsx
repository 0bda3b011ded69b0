import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/app-text";
import { StepBadge } from "@/components/step-badge";
import { hues, STEP_HUES } from "@/design-system/tokens";
import type { Step } from "@/domain/steps";
import { useTranslator } from "@/i18n/use-translator";

interface PhaseHeadingProps {
  step: Step;
  isInColumn?: boolean;
}

export function PhaseHeading({ step, isInColumn = false }: PhaseHeadingProps): ReactElement {
  const { t } = useTranslator();
  const name = t(`phases.${step}`);
  return (
    <View
      accessible
      role="heading"
      aria-label={t("board.phase", { step, name })}
      className={`flex-row items-center ${isInColumn ? "min-h-10 gap-1.5 pl-0.5" : "gap-3"}`}
    >
      <StepBadge step={step} size={isInColumn ? 24 : 30} />
      <AppText
        variant={isInColumn ? "smallStrong" : "bodyStrong"}
        className="flex-1"
        style={{ color: hues[STEP_HUES[step]].light }}
      >
        {name}
      </AppText>
    </View>
  );
}
