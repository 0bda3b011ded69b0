import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/button";
import type { CardAction } from "@/components/card/card-pressable";
import { Notice } from "@/components/notice";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { useIsKeyboardVisible } from "@/components/use-is-keyboard-visible";
import { useLayout } from "@/design-system/layout";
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
  const hasSelectionBar = step > 1 && !isKeyboardVisible;
  const isOneRow = useLayout().isTablet && hasSelectionBar;
  return (
    <ScreenFooter width={isOneRow ? "wide" : "narrow"}>
      {notice && <Notice kind="information" message={t(`session.${notice}`)} />}
      <View className={isOneRow ? "flex-row items-center justify-between gap-6" : "gap-2"}>
        {hasSelectionBar && (
          <View className={isOneRow ? "max-w-[400px] flex-1 pt-1" : ""}>
            <SelectionBar isPhraseStep={step === 7} onRemove={onRemove} />
          </View>
        )}
        <View className={isOneRow ? "min-w-[280px]" : ""}>
          <Button
            label={forwardAction.label}
            trailingIcon="arrow-forward"
            isDisabled={!isStepComplete}
            onPress={forwardAction.run}
          />
        </View>
      </View>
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
