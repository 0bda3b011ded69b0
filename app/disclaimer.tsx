import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { LanguagePicker } from "@/components/language-picker";
import { Orb } from "@/components/orb/orb";
import { ReadProblemNotice } from "@/components/read-problem-notice";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFooter } from "@/components/screen/screen-footer";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenTitle } from "@/components/screen-title";
import { useLayout } from "@/design-system/layout";
import { CarePanel } from "@/features/crisis-support/care-panel";
import { BrandHeader } from "@/features/home/brand-header";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

export default function DisclaimerScreen(): ReactElement {
  const { t } = useTranslator();
  const { preferences } = useStores();
  const { isShort, isTablet } = useLayout();
  return (
    <ScreenFrame>
      <ScreenBody header={<BrandHeader />} isCentered>
        <ReadProblemNotice />
        <Orb size={isShort ? 110 : isTablet ? 260 : 190} />
        <ScreenTitle title={t("care.title")} isCentered />
        <CarePanel />
        <LanguagePicker />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t("care.acknowledge")}
          onPress={() => preferences.update({ disclaimerAcknowledged: true })}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
