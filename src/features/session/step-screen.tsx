import { type ReactElement, useMemo } from "react";
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from "react-native-reanimated";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { useLayout } from "@/design-system/layout";
import { FADE_DURATION_MS } from "@/design-system/motion";
import { STEP_HUES } from "@/design-system/tokens";
import { SITUATION_STEP } from "@/domain/steps";
import { getPositionKey } from "@/domain/turns";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

import { CardStep } from "./card-step";
import { SituationStep } from "./situation-step";
import { StepFooter } from "./step-footer";
import { StepHeader } from "./step-header";
import { useCardSelection } from "./use-card-selection";
import { useForwardLabel } from "./use-forward-label";
import type { SessionNavigation } from "./use-session-navigation";

const STEP_ENTERING = FadeIn.duration(FADE_DURATION_MS);
const STEP_EXITING = FadeOut.duration(FADE_DURATION_MS);

const CONFIRMATION_KEYS = {
  remove: { title: "session.removeTextTitle", action: "common.remove" },
  replace: { title: "session.replaceTextTitle", action: "common.replace" },
} as const;

export function StepScreen({ navigation }: { navigation: SessionNavigation }): ReactElement {
  const { t } = useTranslator();
  const { hasScrollingHeader } = useLayout();
  const step = useDraft((draft) => draft.currentStep) ?? SITUATION_STEP;
  const positionKey = useDraft(getPositionKey);
  const { toggleCard, requestSelectionRemoval, notice, removalConfirmation } = useCardSelection(positionKey);
  const forwardLabel = useForwardLabel();

  // These two keep their identity, so that a notice appearing does not render the grid again.
  const header = useMemo(() => <StepHeader step={step} navigation={navigation} />, [step, navigation]);
  const forwardAction = useMemo(
    () => ({ name: "forward", label: forwardLabel, run: navigation.goForward }),
    [forwardLabel, navigation],
  );
  const scrollingHeader = hasScrollingHeader ? header : undefined;

  return (
    <ScreenFrame hue={STEP_HUES[step]}>
      {!hasScrollingHeader && header}
      {/* The key gives every turn a fresh search, filter and scroll position. */}
      <LayoutAnimationConfig skipEntering skipExiting>
        <Animated.View key={positionKey} entering={STEP_ENTERING} exiting={STEP_EXITING} style={{ flex: 1 }}>
          {step === SITUATION_STEP ? (
            <SituationStep header={scrollingHeader} />
          ) : (
            <CardStep
              step={step}
              header={scrollingHeader}
              forwardAction={forwardAction}
              onToggle={toggleCard}
            />
          )}
        </Animated.View>
      </LayoutAnimationConfig>
      <StepFooter
        step={step}
        notice={notice}
        forwardAction={forwardAction}
        onRemove={requestSelectionRemoval}
      />
      {removalConfirmation && (
        <ConfirmDialog
          title={t(CONFIRMATION_KEYS[removalConfirmation.kind].title)}
          body={t("session.removeTextBody")}
          actions={[
            {
              label: t(CONFIRMATION_KEYS[removalConfirmation.kind].action),
              variant: "danger",
              onPress: removalConfirmation.onConfirm,
            },
          ]}
          cancelLabel={t("common.keep")}
          onCancel={removalConfirmation.onCancel}
        />
      )}
    </ScreenFrame>
  );
}
