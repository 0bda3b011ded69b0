import { FeatherIcon } from "phosphor-react-native/src/icons/Feather";
import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/button";
import { useNavigateBack } from "@/components/hooks/use-navigate-back";
import { FormBody } from "@/components/screen/form-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { SplitFooter } from "@/components/screen/split-layout";
import { STEP_HUES } from "@/design-system/tokens";
import { HelpLink } from "@/features/crisis-support/help-link";
import { useTranslator } from "@/i18n/use-translator";
import { useDraft } from "@/store/stores-provider";

/** Frames text entry within a step. The text autosaves, so Done and Back do the same. */
export function TextEntryScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslator();
  const navigateBack = useNavigateBack();
  const hue = useDraft((draft) => STEP_HUES[draft.currentStep]) ?? "lilac";
  return (
    <ScreenFrame hue={hue}>
      <FormBody
        artwork={{ hue, deck: "feeling", order: 2, glyph: FeatherIcon }}
        header={
          <ScreenHeader>
            <HelpLink />
          </ScreenHeader>
        }
      >
        {children}
      </FormBody>
      <SplitFooter>
        <Button label={t("common.done")} onPress={navigateBack} />
      </SplitFooter>
    </ScreenFrame>
  );
}
