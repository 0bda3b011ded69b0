import type { ReactElement } from "react";
import { View } from "react-native";

import { applyOpacity } from "@/design-system/color";
import { colors, hues, STEP_HUES } from "@/design-system/tokens";
import type { Step } from "@/domain/steps";

import { AppText } from "./app-text";

interface StepBadgeProps {
  step: Step;
  size: number;
  isMuted?: boolean;
  hasHalo?: boolean;
}

export function StepBadge({ step, size, isMuted = false, hasHalo = false }: StepBadgeProps): ReactElement {
  const { deep } = hues[STEP_HUES[step]];
  return (
    <View
      className="rounded-pill"
      style={hasHalo && { padding: 4, backgroundColor: applyOpacity(deep, 0.3) }}
    >
      <View
        className="items-center justify-center rounded-pill border"
        style={{
          width: size,
          height: size,
          backgroundColor: isMuted ? colors.surface : deep,
          borderColor: isMuted ? colors.figure : deep,
        }}
      >
        <AppText
          variant={size < 28 ? "caption" : "button"}
          tone={isMuted ? "muted" : "onPrimary"}
          allowFontScaling={false}
        >
          {step}
        </AppText>
      </View>
    </View>
  );
}
