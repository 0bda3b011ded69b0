import { memo, type ReactElement, useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Button } from "@/components/button";
import type { AccessibilityAction } from "@/components/card/card-pressable";
import { useIsKeyboardVisible } from "@/components/hooks/use-is-keyboard-visible";
import { Notice } from "@/components/notice";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { SplitFooter } from "@/components/screen/split-layout";
import { useLayout } from "@/design-system/layout";
import { getCurrentSelections } from "@/domain/selections";
import type { Selection } from "@/domain/session";
import { SITUATION_STEP, type Step } from "@/domain/steps";
import { canGoForward, getPositionKey } from "@/domain/turns";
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

interface FooterContentProps extends StepFooterProps {
  selections?: Selection[];
  isStepComplete?: boolean;
}

/** Follows a card tap in a background render, so that the tapped card is painted first. */
export function StepFooter(props: StepFooterProps): ReactElement {
  const positionKey = useDraft(getPositionKey);
  const selections = useDraft(useShallow(getCurrentSelections));
  const isStepComplete = useDraft(canGoForward);
  const currentState = useMemo(
    () => ({ positionKey, selections, isStepComplete }),
    [positionKey, selections, isStepComplete],
  );
  const deferredState = useDeferredValue(currentState);
  // A new turn must never show the previous person's cards.
  const displayedState = deferredState.positionKey === positionKey ? deferredState : currentState;
  return (
    <FooterContent
      {...props}
      selections={displayedState.selections}
      isStepComplete={displayedState.isStepComplete}
    />
  );
}

const FooterContent = memo(function FooterContent({
  step,
  notice,
  selections = [],
  isStepComplete,
  forwardAction,
  onRemove,
}: FooterContentProps): ReactElement {
  const { t } = useTranslator();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isTablet } = useLayout();
  const forwardButton = (
    <Button
      label={forwardAction.label}
      trailingIcon="arrow-forward"
      isDisabled={!isStepComplete}
      onPress={forwardAction.run}
    />
  );
  if (step === SITUATION_STEP) return <SplitFooter>{forwardButton}</SplitFooter>;

  const hasSelectionBar = !isKeyboardVisible;
  const isOneRow = isTablet && hasSelectionBar;
  return (
    <ScreenFooter width={isOneRow ? "wide" : "narrow"}>
      {notice && <Notice kind="information" message={t(`session.notices.${notice}`)} />}
      <View className={isOneRow ? "flex-row items-center justify-between gap-6" : "gap-2"}>
        {hasSelectionBar && (
          <View className={isOneRow ? "flex-1 pt-1" : ""}>
            <SelectionBar step={step} selections={selections} onRemove={onRemove} />
          </View>
        )}
        <View className={isOneRow ? "min-w-[280px]" : ""}>{forwardButton}</View>
      </View>
    </ScreenFooter>
  );
});
