import type { ReactElement } from "react";

import { Button } from "@/components/button";
import type { CardAction } from "@/components/card/card-pressable";
import { Notice } from "@/components/notice";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { useIsKeyboardVisible } from "@/components/use-is-keyboard-visible";
import type { Selection } from "@/domain/session";
import type { Step } from "@/domain/steps";
import { canGoForward, getCurrentParticipantIndex } from "@/domain/turns";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

import { SelectionBar } from "./selection-bar";
import type { StepNotice } from "./use-card-selection";

interface StepFooterProps {
  step: Step;
  notice?: StepNotice;
  forwardAction: CardAction;
  onRemove: (selection: Selection) => void;
}

export function StepFooter({ step, notice, forwardAction, onRemove }: StepFooterProps): ReactElement {
  const { t } = useTranslator();
  const isStepComplete = useDraft(canGoForward);
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScreenFooter>
      {notice && <Notice kind="information" message={t(`session.${notice}`)} />}
      {step > 1 && !isKeyboardVisible && <SelectionBar isPhraseStep={step === 7} onRemove={onRemove} />}
      <Button
        label={forwardAction.label}
        trailingIcon="arrow-forward"
        isDisabled={!isStepComplete}
        onPress={forwardAction.run}
      />
    </ScreenFooter>
  );
}

export function useForwardLabel(): string {
  const { t } = useTranslator();
  const labelKey = useDraft((draft) => {
    if (draft.currentStep === 1) return "next";
    if (getCurrentParticipantIndex(draft) < draft.participants.length - 1) return "nextPerson";
    return draft.currentStep === 7 ? "finish" : "nextStep";
  });
  return t(`session.${labelKey ?? "next"}`);
}
