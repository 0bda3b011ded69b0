import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/button";
import { useNavigateBack } from "@/components/hooks/use-navigate-back";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { STEP_HUES } from "@/design-system/tokens";
import { HelpLink } from "@/features/crisis-support/help-link";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

/** Frames text entry within a step. The text autosaves, so Done and Back do the same. */
export function TextEntryScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslator();
  const navigateBack = useNavigateBack();
  const hue = useDraft((draft) => STEP_HUES[draft.currentStep]);
  return (
    <ScreenFrame hue={hue}>
      <ScreenBody
        header={
          <ScreenHeader>
            <HelpLink />
          </ScreenHeader>
        }
      >
        {children}
      </ScreenBody>
      <ScreenFooter>
        <Button label={t("common.done")} onPress={navigateBack} />
      </ScreenFooter>
    </ScreenFrame>
  );
}
