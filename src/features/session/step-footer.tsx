import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/button";
import type { AccessibilityAction } from "@/components/card/card-pressable";
import { Notice } from "@/components/notice";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { useIsKeyboardVisible } from "@/components/use-is-keyboard-visible";
import { useLayout } from "@/design-system/layout";
import type { Selection } from "@/domain/session";
import type { Step } from "@/domain/steps";
import { canGoForward } from "@/domain/turns";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

import { SelectionBar } from "./selection-bar";
import type { StepNotice } from "./use-card-selection";

interface StepFooterProps {
  step: Step;
  notice?: StepNotice;
  forwardAction: AccessibilityAction;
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
            <SelectionBar step={step} onRemove={onRemove} />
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
