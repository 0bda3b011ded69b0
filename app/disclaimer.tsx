import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { LanguagePicker } from "@/components/language-picker";
import { Orb } from "@/components/orb/orb";
import { ReadProblemNotice } from "@/components/read-problem-notice";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { SplitBody, SplitFooter } from "@/components/screen/split-layout";
import { ScreenTitle } from "@/components/screen-title";
import { useLayout } from "@/design-system/layout";
import { CarePanel } from "@/features/crisis-support/care-panel";
import { BrandHeader } from "@/features/home/brand-header";
import { useTranslator } from "@/i18n/use-translator";
import { useStores } from "@/store/stores-provider";

const ORB_DIAMETERS = { short: 110, regular: 190, tablet: 320 };

export default function DisclaimerScreen(): ReactElement {
  const { t } = useTranslator();
  const { preferences } = useStores();
  const { sizeClass } = useLayout();
  return (
    <ScreenFrame>
      <SplitBody
        header={<BrandHeader />}
        isCentered
        side={
          <>
            <Orb size={ORB_DIAMETERS[sizeClass]} />
            <ScreenTitle title={t("care.title")} isCentered />
          </>
        }
      >
        <ReadProblemNotice />
        <LanguagePicker />
        <CarePanel />
      </SplitBody>
      <SplitFooter>
        <Button
          label={t("care.acknowledge")}
          onPress={() => preferences.update({ disclaimerAcknowledged: true })}
        />
      </SplitFooter>
    </ScreenFrame>
  );
}
