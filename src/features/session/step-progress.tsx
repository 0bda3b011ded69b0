import { memo, type ReactElement } from "react";
import { View } from "react-native";
import StepIndicator from "react-native-step-indicator";

import { StepBadge } from "@/components/step-badge";
import { colors } from "@/design-system/tokens";
import { type Step, STEPS } from "@/domain/steps";

/** Equal sizes turn off the library's size animation, which ignores reduced motion. */
const INDICATOR_STYLES = {
  stepIndicatorSize: 32,
  currentStepIndicatorSize: 32,
  currentStepStrokeWidth: 0,
  separatorStrokeWidth: 1.5,
  separatorFinishedColor: colors.figure,
  separatorUnFinishedColor: colors.figure,
  stepIndicatorCurrentColor: colors.transparent,
  stepIndicatorFinishedColor: colors.transparent,
  stepIndicatorUnFinishedColor: colors.transparent,
};

/** Hidden from screen readers, which get "Step n of 7" from the header. */
export const StepProgress = memo(function StepProgress({ step }: { step: Step }): ReactElement {
  return (
    <View accessibilityElementsHidden importantForAccessibility="no-hide-descendants" className="-mx-2">
      <StepIndicator
        stepCount={STEPS.length}
        currentPosition={step - 1}
        customStyles={INDICATOR_STYLES}
        renderStepIndicator={({ position }) => {
          const shownStep = STEPS[position] ?? step;
          return (
            <StepBadge step={shownStep} size={24} isMuted={shownStep > step} hasHalo={shownStep === step} />
          );
        }}
      />
    </View>
  );
});
