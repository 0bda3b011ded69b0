import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy";
import { type ReactElement, useState } from "react";

import type { Artwork } from "@/components/card/card-artwork";
import { InfoRow } from "@/components/info-row";
import { Panel } from "@/components/panel";
import { FormBody } from "@/components/screen/form-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ScreenHeader } from "@/components/screen/screen-header";
import { ScreenTitle } from "@/components/screen-title";
import { SUPPORT_REGIONS } from "@/content/support-lines";
import { getDeviceRegionCode } from "@/features/crisis-support/device-region";
import { PhoneNumberPanel } from "@/features/crisis-support/phone-number-panel";
import { RegionPicker } from "@/features/crisis-support/region-picker";
import { useTranslator } from "@/i18n/use-translator";

const ARTWORK: Artwork = { hue: "aqua", deck: "sensation", order: 0, glyph: LifebuoyIcon };

export default function HelpScreen(): ReactElement {
  const { t, language } = useTranslator();
  const [regionCode, setRegionCode] = useState(getDeviceRegionCode);
  const region = SUPPORT_REGIONS.find(({ code }) => code === regionCode);
  return (
    <ScreenFrame hue="aqua">
      {/* The key scrolls back to the numbers, and clears a dialling error, when the region changes. */}
      <FormBody key={regionCode} artwork={ARTWORK} header={<ScreenHeader />}>
        <ScreenTitle title={t("help.title")} body={t("help.notice")} isSmall />
        {region ? (
          <>
            <PhoneNumberPanel
              name={`${t("help.emergency")} · ${region.name[language]}`}
              phoneNumber={region.emergencyNumber}
              isEmergency
            />
            <PhoneNumberPanel
              name={`${t("help.supportLine")} · ${region.name[language]}`}
              hint={t("help.supportLineHint")}
              phoneNumber={region.supportNumber}
            />
          </>
        ) : (
          <Panel className="p-4">
            <InfoRow icon="call-outline" title={t("help.emergency")} body={t("help.unlisted")} />
          </Panel>
        )}
        <RegionPicker regionCode={region?.code} onChange={setRegionCode} />
      </FormBody>
    </ScreenFrame>
  );
}
