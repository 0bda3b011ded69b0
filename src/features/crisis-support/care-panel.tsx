import type { ReactElement } from "react";

import { InfoRow } from "@/components/info-row";
import { Panel } from "@/components/panel";
import { useTranslator } from "@/i18n/use-translator";

export function CarePanel(): ReactElement {
  const { t } = useTranslator();
  return (
    <Panel className="gap-4 px-4 py-5">
      <InfoRow icon="heart-outline" title={t("care.selfCareTitle")} body={t("care.disclaimer")} />
      <InfoRow icon="call-outline" title={t("care.crisisTitle")} body={t("care.crisisNotice")} />
      <InfoRow icon="lock-closed-outline" title={t("care.privacyTitle")} body={t("care.privacy")} />
    </Panel>
  );
}
