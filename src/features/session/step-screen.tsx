import { type ReactElement, useMemo } from "react";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { FadeIn } from "@/components/fade-in";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { useLayout } from "@/design-system/layout";
import { STEP_HUES } from "@/design-system/tokens";
import { getPositionKey } from "@/domain/turns";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

import { CardStep } from "./card-step";
import { SituationStep } from "./situation-step";
import { StepFooter, useForwardLabel } from "./step-footer";
import { StepHeader } from "./step-header";
import { useCardSelection } from "./use-card-selection";
import type { SessionNavigation } from "./use-session-navigation";

export function StepScreen({ navigation }: { navigation: SessionNavigation }): ReactElement {
  const { t } = useTranslator();
  const { hasScrollingHeader } = useLayout();
  const step = useDraft((draft) => draft.currentStep) ?? 1;
  const positionKey = useDraft(getPositionKey);
  const { toggleCard, removeCard, notice, textLossQuestion } = useCardSelection(positionKey);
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
      <FadeIn key={positionKey} style={{ flex: 1 }}>
        {step === 1 ? (
          <SituationStep header={scrollingHeader} />
        ) : (
          <CardStep
            step={step}
            header={scrollingHeader}
            forwardAction={forwardAction}
            onToggle={toggleCard}
          />
        )}
      </FadeIn>
      <StepFooter step={step} notice={notice} forwardAction={forwardAction} onRemove={removeCard} />
      {textLossQuestion && (
        <ConfirmDialog
          title={t("session.loseTextTitle")}
          body={t("session.loseTextBody")}
          actions={[{ label: t("common.remove"), variant: "danger", onPress: textLossQuestion.onConfirm }]}
          cancelLabel={t("common.keep")}
          onCancel={textLossQuestion.onCancel}
        />
      )}
    </ScreenFrame>
  );
}
